import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const FOLDER = join(__dirname, '../../../shared');

/** Recordings and captures made by other people are not part of the project. Tests on them skip without them. */
export const hasOutsideData = existsSync(join(FOLDER, 'recordings/expected.json'));

export const outsideFile = (name) => readFileSync(join(FOLDER, name), 'utf8');
