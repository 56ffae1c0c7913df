const { execSync } = require('node:child_process');
const { existsSync, statSync } = require('node:fs');
const { join } = require('node:path');

/** @param {string} folder */
exports.ensurePackages = function ensurePackages(folder) {
  const lock = join(folder, 'package-lock.json');
  const changedAt = (file) => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  if (changedAt(join(folder, 'node_modules/.package-lock.json')) > changedAt(lock)) return;
  // Standard output is kept for the command's own result.
  execSync(`npm ${existsSync(lock) ? 'ci' : 'install'} --include=dev --no-audit --no-fund --loglevel=error`, {
    cwd: folder,
    stdio: ['ignore', 2, 2],
  });
};
