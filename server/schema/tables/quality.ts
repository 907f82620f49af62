import type {
  correctiveActionApi,
  DocumentRevision,
  qualityAuditApi,
  qualityDocumentApi,
} from '../../../contract/quality.ts';
import type {RowOf} from './resources.ts';

export interface QualityTables {
  quality_documents: RowOf<typeof qualityDocumentApi> & {revision: number};
  quality_revisions: DocumentRevision & {
    org_id: string;
    document_id: string;
    pdf_path: string;
  };
  corrective_actions: RowOf<typeof correctiveActionApi> & {author_id: string};
  quality_audits: RowOf<typeof qualityAuditApi>;
}
