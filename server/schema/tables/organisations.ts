import type {Organisation} from '../../../contract/organisations.ts';

export type OrganisationRow = Organisation & {created_at: string};

export interface OrganisationsTables {
  organisations: OrganisationRow;
}
