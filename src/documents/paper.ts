import type {Paper} from '../device/Device';
import {blockStyles, PRINTABLE_MM, totalHeightMm, type Block} from './blocks';
import {html} from './html';

const POINTS_PER_MM = 72 / 25.4;
const ROLL_POINTS = 227;
const LETTER_HEIGHT_POINTS = 792;
const MARGIN_MM = 4;
// iOS lays a millimetre out about 7% longer than Android does.
const HEIGHT_ALLOWANCE = 1.07;

/** Who prints, where and when. */
export interface Issuer {
  centreName: string;
  clerkName: string;
  printedAt: string;
}

/** Each copy starts a page. No page is taller than Letter, so an office printer shrinks and cuts nothing. */
export function composePaper(name: string, ...copies: Block[][]): Paper {
  const tallestMm = Math.max(...copies.map(totalHeightMm)) + 2 * MARGIN_MM;
  const neededPoints = Math.ceil(tallestMm * HEIGHT_ALLOWANCE * POINTS_PER_MM);
  const printablePercent = (100 * PRINTABLE_MM * POINTS_PER_MM) / ROLL_POINTS;
  const page = html`<!doctype html>
    <html lang="es-MX">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${name}</title>
      <style>
        @page {
          margin: ${MARGIN_MM}mm 0;
        }
        body {
          width: ${printablePercent}%;
          margin: 0 auto;
          color: #000;
          background: #fff;
        }
        section + section {
          break-before: page;
        }
      </style>
      ${blockStyles}
      ${copies.map(blocks => html`<section>${blocks.map(block => block.content)}</section>`)}
    </html>`;
  return {
    name,
    html: page.markup,
    widthPoints: ROLL_POINTS,
    // A page wider than it is tall would be turned on its side.
    heightPoints: Math.min(
      LETTER_HEIGHT_POINTS,
      Math.max(ROLL_POINTS + 1, neededPoints),
    ),
  };
}
