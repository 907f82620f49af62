import {id} from '../../../contract/fields.ts';
import {rolesAllow, type Access} from '../../../contract/roles.ts';
import {
  transact,
  type AccountCaller,
  type Caller,
  type Credentials,
  type Services,
} from '../../platform/context.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import {forbidden, Refusal, unauthorised} from '../../platform/http/refusal.ts';
import {digest} from '../../platform/secrets.ts';

const lastSeenPrecisionMs = 5 * 60_000;

// Asked on every request and never cached, so that revoking is immediate.
const findCaller = prepared(
  (db, param: Params<{hash: string; orgId: string}>) =>
    db
      .selectFrom('session_tokens as t')
      .innerJoin('sessions as s', 's.id', 't.session_id')
      .innerJoin('users as u', 'u.id', 's.user_id')
      .leftJoin('memberships as m', join =>
        join
          .onRef('m.user_id', '=', 's.user_id')
          .on('m.org_id', '=', param('orgId'))
          .on('m.active', '=', true),
      )
      .leftJoin('organisations as o', 'o.id', 'm.org_id')
      .select(['t.expires_at', 't.session_id', 's.user_id', 's.last_seen'])
      .select(['u.is_operator', 'm.id', 'm.org_id', 'm.display_name'])
      .select(['m.roles', 'm.manager_id', 'o.time_zone'])
      .where('t.access_hash', '=', param('hash')),
);

type CallerRow = Awaited<ReturnType<typeof findCaller>>[number];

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
): Promise<CallerRow> {
  if (typeof token !== 'string') {
    throw unauthorised();
  }
  const [row] = await findCaller(services.database.db, {
    hash: digest(token),
    orgId: id.safeParse(orgId).data ?? '',
  });
  if (!row || Date.parse(row.expires_at) < Date.now()) {
    throw unauthorised();
  }
  if (Date.parse(row.last_seen) < Date.now() - lastSeenPrecisionMs) {
    noteSeen(services, row.session_id);
  }
  return row;
}

function isMember(row: CallerRow): row is CallerRow & Caller {
  return row.id !== null;
}

export async function admitMember(
  services: Services,
  credentials: Credentials,
): Promise<Caller & AccountCaller> {
  const row = await identify(services, credentials);
  if (!isMember(row)) {
    throw new Refusal(403, 'not_a_member', {
      en: 'You are not a member of this organisation.',
      tr: 'Bu kurumun üyesi değilsiniz.',
    });
  }
  return row;
}

/** Gives the caller that an endpoint's access asks for, or refuses. */
export async function admit(
  services: Services,
  access: Access,
  credentials: Credentials,
): Promise<Caller | AccountCaller | undefined> {
  if (access === 'public') {
    return undefined;
  }
  if (access === 'account' || access === 'operator') {
    const {user_id, session_id, is_operator} = await identify(
      services,
      credentials,
    );
    if (access === 'operator' && !is_operator) {
      throw forbidden();
    }
    return {user_id, session_id, is_operator};
  }
  const caller = await admitMember(services, credentials);
  if (!rolesAllow(access, caller.roles)) {
    throw forbidden();
  }
  return caller;
}
