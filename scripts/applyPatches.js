/** Applies `patches/`. A server-only install has neither patch-package nor the patched libraries. */

const { execSync } = require('node:child_process');
const { existsSync } = require('node:fs');

if (existsSync('node_modules/patch-package')) {
  execSync('patch-package --error-on-fail', { stdio: 'inherit' });
}
