import {sql, type Expression, type SqlBool} from 'kysely';

/** Whether a column holds this staff number, whatever its leading zeros: "5" finds 0005. */
export function hasStaffNumber(
  column: string,
  typed: string,
): Expression<SqlBool> {
  return sql`ltrim(${sql.ref(column)}, '0') = ${typed.replace(/^0+/, '')}`;
}
