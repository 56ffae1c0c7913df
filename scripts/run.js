// Runs one of the project's TypeScript commands, after installing the packages if they are missing or outdated.
// It is plain JavaScript because on a fresh clone there is nothing yet to run TypeScript with.
const { join } = require('node:path');

const { ensurePackages } = require('./ensurePackages');

const root = join(__dirname, '..');
const [command] = process.argv.splice(2, 1);
ensurePackages(root);
require('tsx/cjs');
require(join(root, command));
