import {
  changedMeanwhile,
  mergeEdit,
  type EditEndpoint,
  type FieldValues,
} from '../../../contract/edits.ts';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import {Refusal} from './refusal.ts';

export type ChangesOf<E extends EditEndpoint> = Omit<ParsedInputOf<E>, 'base'>;

/** A record with every field that the endpoint can change. */
export type CurrentOf<E extends EditEndpoint> = Record<
  Exclude<keyof ChangesOf<E>, 'id'>,
  unknown
>;

const changedByAnother = {
  en: 'Someone else changed this meanwhile.',
  tr: 'Bu arada başka biri bu alanı değiştirdi.',
};

function refusalOf(clashes: FieldValues): Refusal {
  return new Refusal(
    409,
    'changed_meanwhile',
    changedMeanwhile,
    Object.fromEntries(
      Object.keys(clashes).map(name => [name, changedByAnother]),
    ),
    clashes,
  );
}

/** What an edit changes in the record as it is now. A clash refuses all of it. */
export async function mergedChanges<E extends EditEndpoint>(
  endpoint: E,
  input: ParsedInputOf<E>,
  loadCurrent: () => Promise<object>,
): Promise<ChangesOf<E>> {
  const given = input as {base?: FieldValues};
  const current = given.base ? await loadCurrent() : {};
  const {changes, clashes} = mergeEdit(endpoint, given, current);
  if (Object.keys(clashes).length > 0) {
    throw refusalOf(clashes);
  }
  return changes as ChangesOf<E>;
}
