import type {DeletionRequest} from '../../../contract/deletion.ts';

export interface DeletionTables {
  deletion_requests: DeletionRequest & {org_id: string};
}
