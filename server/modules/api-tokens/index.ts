import {apiTokenApi} from '../../../contract/api-tokens.ts';
import {read, write} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {membershipsOf} from '../accounts/users.queries.ts';
import {deleteTokensOf} from './api-tokens.queries.ts';
import {createToken, listTokens, revokeToken} from './api-tokens.service.ts';

/** Bearer tokens with which a program acts as one member. */
export const apiTokensModule: Module = {
  routes: [
    read(apiTokenApi.list, listTokens),
    write(apiTokenApi.create, createToken),
    write(apiTokenApi.revoke, revokeToken),
  ],
  accessReset: (tx, memberId) => deleteTokensOf(tx, [memberId]),
  async passwordReset(tx, userId) {
    const memberships = await membershipsOf(tx, userId);
    await deleteTokensOf(
      tx,
      memberships.map(({id}) => id),
    );
  },
  membersChanged: (tx, _orgId, revisions) =>
    deleteTokensOf(
      tx,
      revisions
        .filter(
          ({before, after}) =>
            before?.user_id && !(after.active && after.user_id),
        )
        .map(({after}) => after.id),
    ),
};
