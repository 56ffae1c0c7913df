#!/usr/bin/env node
// `npx grip-strength`. Metro builds no project that lies inside node_modules, so the launcher runs in a copy beside it.
const { cpSync, readdirSync, rmSync } = require('node:fs');
const { join } = require('node:path');

const source = join(__dirname, '..');
const home = join(source, '../../.grip-strength');

for (const name of readdirSync(source)) {
  // The functions' installed packages stay.
  rmSync(join(home, name === 'functions' ? 'functions/src' : name), { recursive: true, force: true });
  cpSync(join(source, name), join(home, name), { recursive: true, preserveTimestamps: true });
}
process.chdir(home);
require('tsx/cjs');
require(join(home, 'scripts/start'));
