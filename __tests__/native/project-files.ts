import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {root} from '../../scripts/project.ts';

export const read = path => readFileSync(join(root, path), 'utf8');

export const appSettings = JSON.parse(read('app.json'));

/** The first group of every match. */
export const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);
