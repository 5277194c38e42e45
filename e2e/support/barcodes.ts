import {readFileSync} from 'node:fs';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';

// Left alone, the decoder would download its own binary.
prepareZXingModule({
  overrides: {
    wasmBinary: new Uint8Array(
      readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')),
    ).buffer,
  },
});

/** Reads an image with ZXing, which shares no code with the app's encoder. */
export async function decodeBarcodes(image: Uint8Array): Promise<string[]> {
  const barcodes = await readBarcodes(image, {formats: ['Code128']});
  return barcodes.map(barcode => barcode.text);
}
