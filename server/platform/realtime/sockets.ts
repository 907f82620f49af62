import type {Services} from '../context.ts';
import {asRefusal} from '../http/errors.ts';
import {languageOf} from '../http/language.ts';
import {rooms, type MemberSocket} from './realtime.ts';

function identify(
  services: Services,
  {handshake: {auth}}: MemberSocket,
): ReturnType<Services['admitMember']> {
  return services.admitMember(services, {
    token: auth.token,
    orgId: auth.org_id,
  });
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
