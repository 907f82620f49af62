import {preparedByShape, type Params} from '../../platform/db/prepared.ts';

interface Lookup {
  /** A session's id, or the hash of an access token. */
  key: string;
  orgId: string;
  now: string;
}

/** Asked on every request and never cached, so that revoking is immediate. */
export const findIdentity = preparedByShape(
  (db, by: 'session' | 'access token', param: Params<Lookup>) =>
    db
      .selectFrom('sessions as s')
      .innerJoin('users as u', 'u.id', 's.user_id')
      .leftJoin('memberships as m', join =>
        join
          .onRef('m.user_id', '=', 's.user_id')
          .on('m.org_id', '=', param('orgId'))
          .on('m.active', '=', true),
      )
      .leftJoin('organisations as o', 'o.id', 'm.org_id')
      .select([
        's.id as session_id',
        's.user_id',
        's.last_seen',
        's.shared_computer',
      ])
      .select(['u.is_operator', 'm.id', 'm.org_id', 'm.display_name'])
      .select(['m.roles', 'm.manager_id', 'o.time_zone'])
      .where(
        's.id',
        '=',
        by === 'session'
          ? param('key')
          : db
              .selectFrom('session_tokens')
              .select('session_id')
              .where('access_hash', '=', param('key'))
              .where('expires_at', '>', param('now')),
      ),
);

/** A session's user, with their membership if they have one in the organisation. */
export type Identity = Awaited<ReturnType<typeof findIdentity>>[number];
