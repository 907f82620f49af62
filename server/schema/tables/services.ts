import type {
  inventoryApi,
  jobPostingApi,
  meetingApi,
  serviceRequestApi,
} from '../../../contract/services.ts';
import type {RowOf} from './resources.ts';

export type GatheringRow = RowOf<typeof meetingApi> & {organiser_id: string};

export interface ServicesTables {
  trainings: GatheringRow;
  meetings: GatheringRow;
  service_requests: RowOf<typeof serviceRequestApi> & {requester_id: string};
  job_postings: RowOf<typeof jobPostingApi>;
  inventory_items: RowOf<typeof inventoryApi>;
}
