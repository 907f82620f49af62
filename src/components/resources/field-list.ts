import type {FieldKind, ResourceView, Words} from './view';

interface NamedField extends FieldKind<unknown> {
  name: string;
  label: string;
}

/** A declaration's fields in order. Its type has matched each kind to its value. */
export function fieldsOf(
  {api, fields}: ResourceView,
  {language}: Words,
): NamedField[] {
  return Object.entries(fields as Record<string, FieldKind<unknown>>).map(
    ([name, kind]) => ({
      ...kind,
      name,
      label: api.labels[name]?.[language] ?? name,
    }),
  );
}
