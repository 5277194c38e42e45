import {FINANCE_AUTHORITY} from '@al-corriente/contract/vehicleTax';
import {amountInWords} from '../lib/amountInWords';
import {BARCODE_MODULES, barcodePath} from '../lib/barcode';
import {formatDay, formatTime} from '../lib/dates';
import {formatTotal} from '../lib/money';
import {groupReference} from '../lib/references';
import {wrapText} from '../lib/wrapText';
import {html, type Html} from './html';

/** A piece of paper. A PDF's page is sized before it is laid out, so each piece says how tall it can get. */
export interface Block {
  content: Html;
  heightMm: number;
}

export const PRINTABLE_MM = 72;
const MODULE_MM = 0.375;
const LINE_HEIGHT = 1.35;
// Of the font's size. Generous, since a page that is too short would spill onto another.
const CHARACTER_WIDTH = 0.66;

const textStyles = {
  small: {sizeMm: 2.7, weight: 400},
  plain: {sizeMm: 3.1, weight: 400},
  strong: {sizeMm: 3.5, weight: 700},
  title: {sizeMm: 4.5, weight: 700},
  amount: {sizeMm: 6, weight: 700},
  huge: {sizeMm: 22, weight: 700},
};

function heightOf(
  text: string,
  sizeMm: number,
  widthMm = PRINTABLE_MM,
): number {
  const charactersPerLine = Math.floor(widthMm / (sizeMm * CHARACTER_WIDTH));
  return wrapText(text, charactersPerLine).length * sizeMm * LINE_HEIGHT;
}

export function centred(
  text: string,
  style: keyof typeof textStyles = 'plain',
): Block {
  const {sizeMm, weight} = textStyles[style];
  return {
    content: html`<p style="font-size: ${sizeMm}mm; font-weight: ${weight}">
      ${text}
    </p>`,
    heightMm: heightOf(text, sizeMm),
  };
}

export function row(label: string, value: string): Block {
  const {sizeMm} = textStyles.plain;
  // The longer side wraps in what the shorter one leaves.
  const [shorter, longer] =
    label.length < value.length ? [label, value] : [value, label];
  const widthLeftMm = Math.max(
    PRINTABLE_MM / 2,
    PRINTABLE_MM - (shorter.length + 1) * sizeMm * CHARACTER_WIDTH,
  );
  return {
    content: html`<div class="row"><span>${label}</span><b>${value}</b></div>`,
    heightMm: heightOf(longer, sizeMm, widthLeftMm) + 0.8,
  };
}

export const rule: Block = {content: html`<hr />`, heightMm: 4.3};

export function blank(heightMm: number): Block {
  return {content: html`<div style="height: ${heightMm}mm"></div>`, heightMm};
}

/** Blocks that a page break must not part. */
export function together(...blocks: Block[]): Block {
  return {
    content: html`<div class="together">
      ${blocks.map(block => block.content)}
    </div>`,
    heightMm: totalHeightMm(blocks),
  };
}

export function totalHeightMm(blocks: Block[]): number {
  return blocks.reduce((total, block) => total + block.heightMm, 0);
}

export function letterhead(centreName: string, title: string): Block {
  return together(
    centred(FINANCE_AUTHORITY.toUpperCase(), 'strong'),
    centred(centreName),
    rule,
    centred(title, 'title'),
  );
}

export function amount(cents: number): Block {
  return together(
    centred(formatTotal(cents), 'amount'),
    centred(amountInWords(cents), 'small'),
  );
}

export function barcode(reference: string): Block {
  // A share of the page rather than millimetres, which iOS scales when it makes a PDF.
  const widthPercent = (100 * BARCODE_MODULES * MODULE_MM) / PRINTABLE_MM;
  return {
    content: html`<svg
        style="width: ${widthPercent}%"
        viewBox="0 0 ${BARCODE_MODULES} 1"
        preserveAspectRatio="none">
        <path d="${barcodePath(reference)}" shape-rendering="crispEdges" />
      </svg>
      <p class="digits">${groupReference(reference)}</p>`,
    heightMm: 23,
  };
}

export const signatureLine: Block = {
  content: html`<div class="signature"></div>`,
  heightMm: 16.3,
};

/** 7 ene 2027 10:42 */
export function paperTime(instant: string): string {
  return `${formatDay(instant, 'es')} ${formatTime(instant)}`;
}

export const blockStyles = html`<style>
  body {
    font:
      ${textStyles.plain.sizeMm}mm / ${LINE_HEIGHT} Roboto,
      Helvetica,
      Arial,
      sans-serif;
  }
  p {
    margin: 0;
    text-align: center;
    overflow-wrap: anywhere;
  }
  hr {
    margin: 2mm 0;
    border: 0;
    border-top: 0.3mm dashed #000;
  }
  svg {
    display: block;
    height: 14mm;
    margin: 2mm auto 1mm;
  }
  .row {
    display: flex;
    justify-content: space-between;
    gap: 2mm;
    padding: 0.4mm 0;
    break-inside: avoid;
  }
  .row > * {
    max-width: 75%;
    overflow-wrap: break-word;
  }
  .row b {
    font-weight: 500;
    text-align: right;
  }
  .digits {
    font:
      700 4.2mm Menlo,
      monospace;
  }
  .signature {
    height: 16mm;
    margin: 0 6mm;
    border-bottom: 0.3mm solid #000;
  }
  .together {
    break-inside: avoid;
  }
</style>`;
