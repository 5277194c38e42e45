const {execSync} = require('node:child_process');
const {existsSync} = require('node:fs');

// npm also runs this after the server's own install, which has nothing to patch.
if (existsSync('node_modules/react-native')) {
  execSync('patch-package --error-on-fail --error-on-warn', {stdio: 'inherit'});
}
