import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {viteConfig} from '../../dev/preview/viteConfig';
import {
  createSampleTemplate,
  dropSampleTemplate,
} from '../../dev/testing/sampleTemplate';

/** Builds the preview and the sample database once, for every test to use. */
export default async function globalSetup() {
  await createSampleTemplate();
  const outDir = await mkdtemp(path.join(tmpdir(), 'al-corriente-preview-'));
  const {build} = await import('vite');
  await build({
    ...viteConfig(),
    // Its warnings are about the libraries' own files.
    logLevel: 'error',
    build: {
      outDir,
      rolldownOptions: {
        input: path.join(__dirname, '../../dev/preview/phone.html'),
      },
    },
  });
  process.env.PREVIEW_BUILD = outDir;

  return async () => {
    await rm(outDir, {recursive: true});
    await dropSampleTemplate();
  };
}
