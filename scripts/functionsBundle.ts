import { buildSync } from 'esbuild';

import { ensurePackages } from './ensurePackages';

/** One file, because Firebase uploads only the functions folder and the schemas live outside it. */
export function bundleFunctions(): void {
  ensurePackages('functions');
  buildSync({
    entryPoints: ['functions/src/index.ts'],
    outfile: 'functions/lib/index.js',
    bundle: true,
    platform: 'node',
    external: ['firebase-admin', 'firebase-functions'],
  });
}
