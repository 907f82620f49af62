import {joinedPath} from '../../../contract/accounts.ts';
import {organisationApi} from '../../../contract/organisations.ts';
import {write} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {hostForm, hostPage} from '../../platform/pages/hosted-form.ts';
import {describeAccount} from '../accounts/accounts.service.ts';
import {invitePage} from './invite.page.ts';
import {createOrganisation} from './new-organisation.ts';
import {setUpPage} from './set-up.page.ts';
import {signInJoiner} from './sign-in-after-joining.ts';

/** The ways in which an account becomes a member: set-up, founding and invitation. */
export const joiningModule: Module = {
  routes: [
    write(organisationApi.create, async (tx, input) =>
      createOrganisation(
        tx,
        await describeAccount(tx, tx.caller.user_id),
        input,
      ),
    ),
  ],
  pages(app, services) {
    hostForm(app, services, invitePage);
    hostPage(app, services, joinedPath, signInJoiner);
    hostForm(app, services, setUpPage);
  },
};
