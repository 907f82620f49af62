import type {ValuesOf} from '../../../contract/resources.ts';

/** The columns of every resource's table. */
export interface Stored {
  id: string;
  org_id: string;
  created_at: string;
  sort_key: string;
}

export type RowOf<Api> = Stored & ValuesOf<Api>;

export interface ResourcesTables {
  /** Who sees each record of the resources that are not open to everyone. */
  resource_viewers: {
    record_id: string;
    /** A membership's id, a role, or "everyone". */
    viewer: string;
    org_id: string;
    resource: string;
    /** A copy of the record's, so that a page is found here alone. */
    sort_key: string;
  };
}
