import type {Organisation} from '../../../contract/organisations.ts';

export type OrganisationRow = Organisation & {
  privacy_notice: string;
  created_at: string;
};

export interface OrganisationsTables {
  organisations: OrganisationRow;
}
