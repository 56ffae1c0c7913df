import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { analyse } from './analysis';
import { main } from './processes';
import { decodeText, readSamples } from './samplesCsv';

const MAX_BYTES = 50e6;

main((args) => {
  const {
    positionals: [name, ...more],
    values: { test },
  } = parseArgs({ args, allowPositionals: true, options: { test: { type: 'string' } } });
  if (!name || more.length > 0 || (test !== undefined && test.toLowerCase() !== 'criticalforce'))
    throw new Error('Usage: analyse FILE [--test criticalForce]');
  const file = resolve(process.env.INIT_CWD ?? '', name);
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`There is no file ${name}.`);
  if (stats.size > MAX_BYTES) throw new Error('The file is over the 50 MB limit.');
  console.log(
    JSON.stringify(analyse(readSamples(decodeText(readFileSync(file))), test !== undefined), null, 2),
  );
});
