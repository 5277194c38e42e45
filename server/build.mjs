import {readFileSync} from 'node:fs';
import {build} from 'esbuild';

const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: ['src/main.ts', 'src/admin.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  // The contract is TypeScript source, so it alone goes into the bundle.
  external: Object.keys(dependencies).filter(
    name => name !== '@al-corriente/contract',
  ),
  logLevel: 'info',
});
