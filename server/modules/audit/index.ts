import {auditApi} from '../../../contract/audit.ts';
import {read} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {listAuditEntries} from './audit.queries.ts';

export const auditModule: Module = {
  routes: [read(auditApi.list, listAuditEntries)],
};
