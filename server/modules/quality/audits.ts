import {qualityAuditApi} from '../../../contract/quality.ts';
import {serveResource} from '../resources/resource-service.ts';

export const qualityAudits = serveResource(qualityAuditApi, 'quality_audits', {
  sortKey: row => row.date,
});
