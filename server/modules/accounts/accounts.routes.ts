import {accountApi} from '../../../contract/accounts.ts';
import {found} from '../../platform/http/refusal.ts';
import {
  edit,
  read,
  staged,
  write,
  type Route,
} from '../../platform/http/routes.ts';
import {checkHealth} from '../../platform/health.ts';
import {
  changePassword,
  listMemberships,
  describeAccount,
  setLanguage,
} from './accounts.service.ts';
import {
  listSessions,
  redeemSignInCode,
  refreshSession,
  revokeSession,
} from './sessions.ts';

export const accountRoutes: Route[] = [
  read(accountApi.health, checkHealth),
  write(accountApi.startSession, redeemSignInCode),
  write(accountApi.refresh, refreshSession),
  write(accountApi.signOut, tx =>
    revokeSession(tx, {id: tx.caller.session_id}),
  ),
  read(accountApi.me, context =>
    describeAccount(context, context.caller.user_id),
  ),
  edit(accountApi.setLanguage, {
    current: tx => describeAccount(tx, tx.caller.user_id),
    save: setLanguage,
  }),
  staged(accountApi.changePassword, changePassword),
  read(accountApi.memberships, listMemberships),
  read(accountApi.sessions, listSessions),
  read(accountApi.session, async (context, {id}) =>
    found((await listSessions(context, {id, limit: 1})).items[0]),
  ),
  write(accountApi.revokeSession, revokeSession),
];
