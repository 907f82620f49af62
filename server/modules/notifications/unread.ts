import {sql, type SqlBool} from 'kysely';

// Both are spelled as in the partial index, so that both engines use it.
export const notRead = sql<SqlBool>`not read`;

/** What the inbox counts. A row that was only pushed is not in it. */
export const isUnread = sql<SqlBool>`in_app and not read`;
