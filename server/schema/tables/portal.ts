import type {
  ideaApi,
  portalItemApi,
  surveyApi,
} from '../../../contract/portal.ts';
import type {RowOf} from './resources.ts';

export interface PortalTables {
  portal_items: RowOf<typeof portalItemApi> & {published_at: string};
  ideas: RowOf<typeof ideaApi> & {author_id: string};
  surveys: RowOf<typeof surveyApi> & {
    response_count: number;
    /** The running totals, which nobody may see while the survey is open. */
    tally: number[][];
  };
  survey_responses: {
    survey_id: string;
    membership_id: string;
    org_id: string;
    answers: number[];
  };
}
