import {organisationApi} from '../../../contract/organisations.ts';
import {edit, read} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {loadOrganisation, publishedNotices} from './organisations.queries.ts';
import {
  presentOrganisation,
  updateOrganisation,
} from './organisations.service.ts';

export const organisationsModule: Module = {
  routes: [
    read(organisationApi.get, async context =>
      presentOrganisation(
        await loadOrganisation(context, context.caller.org_id),
      ),
    ),
    read(organisationApi.privacyNotices, async context => ({
      items: await publishedNotices(context),
    })),
    edit(organisationApi.update, {
      current: tx => loadOrganisation(tx, tx.caller.org_id),
      save: updateOrganisation,
    }),
  ],
};
