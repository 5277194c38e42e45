import {createReadStream} from 'node:fs';

const CHUNK_BYTES = 64 * 1024;

function explain(
  {code, message}: NodeJS.ErrnoException,
  file: string,
  encoding: string,
): string {
  switch (code) {
    case 'ENOENT':
      return `There is no file "${file}".`;
    case 'EISDIR':
      return `"${file}" is a folder, not a file.`;
    case 'ERR_ENCODING_NOT_SUPPORTED':
      return `--encoding "${encoding}" is not known. Use utf-8, windows-1252 or utf-16le.`;
    case 'ERR_ENCODING_INVALID_ENCODED_DATA':
      return `The file is not ${encoding} text. Save it as "CSV UTF-8", or name its encoding: Excel's plain CSV needs --encoding windows-1252, and its Unicode text utf-16le.`;
    default:
      return `"${file}" cannot be read (${message}).`;
  }
}

export async function* decodeFile(
  file: string,
  encoding: string,
): AsyncGenerator<string, undefined> {
  try {
    const decoder = new TextDecoder(encoding, {fatal: true});
    const chunks = createReadStream(file, {highWaterMark: CHUNK_BYTES});
    for await (const bytes of chunks) {
      yield decoder.decode(bytes, {stream: true});
    }
    yield decoder.decode();
  } catch (error) {
    throw new Error(explain(error as NodeJS.ErrnoException, file, encoding));
  }
}
