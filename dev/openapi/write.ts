import {writeFile} from 'node:fs/promises';
import {format, resolveConfig} from 'prettier';
import {describeApi, OPENAPI_FILE} from './describeApi';

async function main(): Promise<void> {
  const json = JSON.stringify(await describeApi());
  const style = await resolveConfig(OPENAPI_FILE);
  await writeFile(OPENAPI_FILE, await format(json, {...style, parser: 'json'}));
}

main();
