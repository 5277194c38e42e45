import type {InlineConfig} from 'vite';

// Libraries ship their browser builds as .web.js files.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const mainFields = ['browser', 'main', 'module'];

export function viteConfig(apiUrl = ''): InlineConfig {
  return {
    configFile: false,
    root: __dirname,
    logLevel: 'warn',
    define: {__DEV__: 'false', global: 'globalThis'},
    resolve: {
      alias: {'react-native': 'react-native-web'},
      extensions,
      mainFields,
    },
    optimizeDeps: {rolldownOptions: {resolve: {extensions, mainFields}}},
    server: {
      host: '127.0.0.1',
      proxy: {
        '/api/': {target: apiUrl, rewrite: path => path.replace(/^\/api/, '')},
      },
    },
  };
}
