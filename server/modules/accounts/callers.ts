import {id} from '../../../contract/fields.ts';
import {rolesAllow, type Access} from '../../../contract/roles.ts';
import {
  transact,
  type AccountCaller,
  type Caller,
  type Credentials,
  type Services,
  type Writing,
} from '../../platform/context.ts';
import {forbidden, Refusal, unauthorised} from '../../platform/http/refusal.ts';
import {digest} from '../../platform/secrets.ts';
import {findIdentity, type Identity} from './callers.queries.ts';
import {sharedIdleSince} from './sessions.ts';

// A shared computer's idle time is measured by it, so there it is more exact.
const lastSeenPrecisionMs = {own: 5 * 60_000, shared: 10_000};

function noteSeen(services: Services, sessionId: string): void {
  transact(services, ({db}) =>
    db
      .updateTable('sessions')
      .set({last_seen: new Date().toISOString()})
      .where('id', '=', sessionId)
      .execute(),
  ).catch(err => services.log.warn({err}, 'Could not note a session as seen'));
}

async function identify(
  services: Services,
  {token, orgId}: Credentials,
): Promise<Identity> {
  if (typeof token !== 'string') {
    throw unauthorised();
  }
  const [row] = await findIdentity(services.database.db, 'access token', {
    key: digest(token),
    now: new Date().toISOString(),
    orgId: id.safeParse(orgId).data ?? '',
  });
  if (!row || (row.shared_computer && row.last_seen <= sharedIdleSince())) {
    throw unauthorised();
  }
  const precisionMs =
    lastSeenPrecisionMs[row.shared_computer ? 'shared' : 'own'];
  if (Date.parse(row.last_seen) < Date.now() - precisionMs) {
    noteSeen(services, row.session_id);
  }
  return row;
}

function isMember(row: Identity): row is Identity & Caller {
  return row.id !== null;
}

function asMember(row: Identity): Caller & AccountCaller {
  if (!isMember(row)) {
    throw new Refusal(403, 'not_a_member', {
      en: 'You are not a member of this organisation.',
      tr: 'Bu kurumun üyesi değilsiniz.',
    });
  }
  return row;
}

/** Gives the caller that an endpoint's access asks for, or refuses. */
function callerWith(access: Access, row: Identity): Caller | AccountCaller {
  if (access === 'account' || access === 'operator') {
    const {user_id, session_id, is_operator} = row;
    if (access === 'operator' && !is_operator) {
      throw forbidden();
    }
    return {user_id, session_id, is_operator};
  }
  const caller = asMember(row);
  if (!rolesAllow(access, caller.roles)) {
    throw forbidden();
  }
  return caller;
}

export async function admitMember(
  services: Services,
  credentials: Credentials,
): Promise<Caller & AccountCaller> {
  return asMember(await identify(services, credentials));
}

export async function admit(
  services: Services,
  access: Access,
  credentials: Credentials,
): Promise<Caller | AccountCaller | undefined> {
  return access === 'public'
    ? undefined
    : callerWith(access, await identify(services, credentials));
}

/** Goes by the session, because a socket outlasts the token that opened it. */
export async function readmit<Who extends Caller | AccountCaller>(
  {db}: Writing,
  access: Access,
  caller: Who,
): Promise<Who> {
  const [row] = await findIdentity(db, 'session', {
    now: new Date().toISOString(),
    key: caller.session_id ?? '',
    orgId: 'org_id' in caller ? caller.org_id : '',
  });
  if (!row) {
    throw unauthorised();
  }
  return callerWith(access, row) as Who;
}
