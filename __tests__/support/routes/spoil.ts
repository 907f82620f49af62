import {randomUUID} from 'node:crypto';
import {
  awkwardFiles,
  awkwardTexts,
  awkwardValues,
  forgedCursors,
  wrongTypes,
} from './bad-values.ts';
import {placesIn, valueAt, withValue} from './places.ts';

function asText(value: unknown) {
  if (Array.isArray(value)) {
    return value.map(asText).join();
  }
  const isPlain = typeof value !== 'object';
  return (isPlain ? String(value ?? '') : JSON.stringify(value)).toWellFormed();
}

/** What an address, a form or JSON can carry of an input. */
export function asSent({method, path, upload}, input: object) {
  const hasJson = !upload && method !== 'GET' && method !== 'DELETE';
  const fields = Object.entries(input).map(([name, value]) =>
    path.includes(`:${name}`)
      ? [name, asText(value) || '-']
      : [name, hasJson ? value : asText(value) || undefined],
  );
  return JSON.parse(JSON.stringify(Object.fromEntries(fields)));
}

const spoil = (path: string[], value: unknown) => ({
  what: `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 40)}`,
  apply: request => ({
    ...request,
    input: withValue(request.input, path, value),
  }),
});

function valuesFor(
  path: string[],
  takes: (value: unknown) => boolean,
  strayId: string,
) {
  if (path[0] === 'cursor') {
    return forgedCursors;
  }
  const longest = [20_000, 10_000, 5000, 2000, 1000, 500, 200, 120, 40]
    .map(length => '한'.repeat(length))
    .find(takes);
  const ids = [randomUUID().toUpperCase(), strayId];
  const particular = longest ? [longest] : [...awkwardValues, ...ids];
  return [...wrongTypes, ...awkwardTexts, ...particular];
}

let turn = 0;

/**
 * Spoilt inputs that pass the contract reach the route, so all are sent. The
 * rest all end in one function, and each field sends a few of them in turn.
 */
export function spoiltInputs(endpoint, {input, files}, strayId: string) {
  const paths = [
    ...Object.keys(endpoint.input.shape).map(name => [name]),
    ...placesIn(input).flatMap(([path]) => (path.length > 1 ? [path] : [])),
  ];
  const [passing, failing] = [[], []];
  for (const path of paths) {
    const takes = value =>
      endpoint.input.safeParse(asSent(endpoint, withValue(input, path, value)))
        .success;
    for (const value of valuesFor(path, takes, strayId)) {
      if (!takes(value)) {
        failing.push(...(turn++ % 13 === 0 ? [spoil(path, value)] : []));
      } else if (value !== valueAt(input, path)) {
        passing.push(spoil(path, value));
      }
    }
  }
  for (const file of files ? awkwardFiles : []) {
    const apply = request => ({...request, files: [file]});
    passing.push({what: file.name.slice(-12), apply});
  }
  return {passing, failing};
}
