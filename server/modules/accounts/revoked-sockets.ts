import {batches} from '../../platform/db/batches.ts';
import type {Job} from '../../platform/jobs.ts';

/** For a revocation that this node missed, while the database was away. */
export const closeRevokedSockets: Job = {
  name: 'close revoked sockets',
  everyMs: 30_000,
  async run({database, realtime}) {
    for (const sockets of batches([...realtime.sockets.sockets.values()])) {
      const rows = await database.db
        .selectFrom('sessions as s')
        .innerJoin('memberships as m', 'm.user_id', 's.user_id')
        .select(['s.id as session_id', 'm.id'])
        .where(
          's.id',
          'in',
          sockets.map(({data}) => data.caller.session_id),
        )
        .where('m.active', '=', true)
        .execute();
      const valid = new Set(rows.map(row => row.session_id + row.id));
      sockets
        .filter(({data: {caller}}) => !valid.has(caller.session_id + caller.id))
        .forEach(socket => socket.disconnect(true));
    }
  },
};
