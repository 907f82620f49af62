import {admitMember} from '../../modules/accounts/callers.ts';
import type {Services} from '../context.ts';
import {batches} from '../db/batches.ts';
import {asRefusal} from '../http/errors.ts';
import {languageOf} from '../http/language.ts';
import type {Job} from '../jobs.ts';
import {rooms, type MemberSocket} from './realtime.ts';

function identify(
  services: Services,
  {handshake: {auth}}: MemberSocket,
): ReturnType<typeof admitMember> {
  return admitMember(services, {token: auth.token, orgId: auth.org_id});
}

export function acceptSockets(services: Services): void {
  services.realtime.use((socket, next) => {
    identify(services, socket).then(
      caller => {
        const language = languageOf(socket.handshake.auth.language);
        socket.data = {caller, language};
        next();
      },
      (error: unknown) => next(new Error(asRefusal(error).code)),
    );
  });
  services.realtime.on('connection', socket => {
    const {caller} = socket.data;
    socket.join([
      rooms.organisation(caller.org_id),
      rooms.member(caller.id),
      rooms.user(caller.user_id),
      rooms.session(caller.session_id),
    ]);
    services.modules.forEach(module =>
      module.socketConnected?.(socket, services),
    );
    // A revocation between the handshake and joining the rooms missed it.
    identify(services, socket).catch(() => socket.disconnect(true));
  });
}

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
