import {sql, type SqlBool} from 'kysely';

/** Spelled as in the partial index, so that both engines use it. */
export const isUnread = sql<SqlBool>`in_app and not read`;
