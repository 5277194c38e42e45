import JsBarcode from 'jsbarcode';

const QUIET_ZONE_MODULES = 10;

/** The 145 modules of 20 digits in Code 128 set C, and a quiet zone on each side. */
export const BARCODE_MODULES = 145 + 2 * QUIET_ZONE_MODULES;

/** The bars as one SVG path, in a box BARCODE_MODULES wide and 1 high. */
export function barcodePath(reference: string): string {
  const barcode: {encodings: {data: string}[]} = {encodings: []};
  JsBarcode(barcode, reference, {format: 'CODE128C'});
  const modules = barcode.encodings.map(encoding => encoding.data).join('');
  return [...modules.matchAll(/1+/g)]
    .map(
      bar =>
        `M${QUIET_ZONE_MODULES + bar.index} 0h${bar[0].length}v1h-${bar[0].length}z`,
    )
    .join('');
}
