import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

export async function withTemporaryFile<Result>(
  contents: string | Buffer,
  work: (file: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(path.join(tmpdir(), 'al-corriente-'));
  const file = path.join(folder, 'file.csv');
  try {
    await writeFile(file, contents);
    return await work(file);
  } finally {
    await rm(folder, {recursive: true});
  }
}
