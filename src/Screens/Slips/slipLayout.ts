import {BARCODE_MODULES} from '../../lib/barcode';
import {wrapText} from '../../lib/wrapText';

/** The drawing's own units. It is scaled to the phone, so it is the same picture everywhere. */
export const SLIP_WIDTH = 358;
export const SLIP_MARGIN = 16;
export const HEAD_HEIGHT = 60;
export const LINE_HEIGHT = 20;

const MIN_MODULE_PIXELS = 3;
// Android's usual pixel ratios go in eighths, so a multiple of this is a whole number of pixels.
const WIDTH_STEP = 8;

export type SlipPart =
  | {kind: 'amount'; label: string; cents: number}
  | {kind: 'barcode'; digits: string}
  | {kind: 'rule'}
  | {kind: 'row'; label: string[]; value: string[]}
  | {kind: 'note'; text: string};

/** SVG text does not wrap, so the longer side is broken to fit beside the shorter. */
export function slipRow(label: string, value: string): SlipPart {
  function wrapBeside(text: string, other: string): string[] {
    const isCapitals =
      text === text.toUpperCase() && text !== text.toLowerCase();
    const perRow = isCapitals ? 32 : 40;
    return wrapText(text, Math.max(perRow / 2, perRow - other.length));
  }
  return {
    kind: 'row',
    label: wrapBeside(label, value),
    value: wrapBeside(value, label),
  };
}

function heightOf(part: SlipPart): number {
  if (part.kind === 'row') {
    return Math.max(part.label.length, part.value.length) * LINE_HEIGHT + 8;
  }
  return {amount: 76, barcode: 112, rule: 16, note: 30}[part.kind];
}

export function stackParts(parts: SlipPart[]): {
  placed: {part: SlipPart; y: number}[];
  height: number;
} {
  let bottom = HEAD_HEIGHT;
  const placed = parts.map(part => {
    const y = bottom;
    bottom += heightOf(part);
    return {part, y};
  });
  return {placed, height: bottom + 12};
}

export interface SlipSize {
  /** In the phone's points. Wider than what is available when that would make the bars too thin. */
  width: number;
  /** In the drawing's units, and both on whole pixels. */
  barcodeX: number;
  moduleWidth: number;
}

export function sizeSlip(availableWidth: number, pixelRatio: number): SlipSize {
  const narrowest = (BARCODE_MODULES * MIN_MODULE_PIXELS) / pixelRatio;
  const width =
    WIDTH_STEP *
    Math.max(
      Math.floor(availableWidth / WIDTH_STEP),
      Math.ceil(narrowest / WIDTH_STEP),
    );
  const pixels = Math.round(width * pixelRatio);
  const modulePixels = Math.floor(pixels / BARCODE_MODULES);
  const unitsPerPixel = SLIP_WIDTH / pixels;
  return {
    width,
    barcodeX:
      Math.floor((pixels - modulePixels * BARCODE_MODULES) / 2) * unitsPerPixel,
    moduleWidth: modulePixels * unitsPerPixel,
  };
}
