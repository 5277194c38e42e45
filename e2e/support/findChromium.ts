import {existsSync} from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const onPath = PATH.split(path.delimiter).flatMap(folder =>
    NAMES.map(name => path.join(folder, name)),
  );
  const chromium = (CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath).find(existsSync);
  if (!chromium) {
    console.error(
      'The browser tests need Chromium, and it was not found.\nInstall it, or set CHROMIUM_PATH to its executable.',
    );
    process.exit(1);
  }
  return chromium;
}
