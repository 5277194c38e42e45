import {BARCODE_MODULES} from '../../lib/barcode';
import {sizeSlip, SLIP_WIDTH} from './slipLayout';

const phones = [
  [286, 1],
  [326, 1.5],
  [326, 2],
  [377, 2.625],
  [356, 3],
];

function inPixels(availableWidth: number, pixelRatio: number) {
  const {width, moduleWidth, barcodeX} = sizeSlip(availableWidth, pixelRatio);
  const image = width * pixelRatio;
  return {
    image,
    module: (moduleWidth * image) / SLIP_WIDTH,
    start: (barcodeX * image) / SLIP_WIDTH,
  };
}

it.each(phones)(
  'puts every bar on whole pixels at %d points and ratio %d',
  (width, ratio) => {
    const {module, start} = inPixels(width, ratio);

    expect(module).toBeCloseTo(Math.round(module), 6);
    expect(start).toBeCloseTo(Math.round(start), 6);
  },
);

it.each(phones)(
  'fits modules of 3 pixels or more, with quiet zones, at %d points and ratio %d',
  (width, ratio) => {
    const {module, image} = inPixels(width, ratio);

    expect(Math.round(module)).toBeGreaterThanOrEqual(3);
    expect(Math.round(module) * BARCODE_MODULES).toBeLessThanOrEqual(image);
  },
);
