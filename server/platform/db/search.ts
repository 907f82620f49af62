import {sql, type Expression, type SqlBool} from 'kysely';
import {searchWords} from '../../../contract/text.ts';

/** Whether a column written with `fold` holds every word of the query. */
export function holdsWords(column: string, query = ''): Expression<SqlBool> {
  const conditions = searchWords(query).map(word => {
    const pattern = `%${word.replace(/[!%_]/g, '!$&')}%`;
    return sql`${sql.ref(column)} like ${pattern} escape '!'`;
  });
  return sql`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}
