import {approvalApi} from '../../../contract/approvals.ts';
import {screen} from '../../navigation/screen-route';
import {useRead} from '../../store/api';

export function usePendingCount(): number {
  return useRead(approvalApi.count, {}).data?.count ?? 0;
}

export const approvalsRoutes = {
  Approvals: screen({
    path: 'approvals',
    load: () => import('./approval-list'),
    tab: {
      order: 4,
      icon: 'check-decagram-outline',
      activeIcon: 'check-decagram',
    },
  }),
  ApprovalHistory: screen({
    path: 'approvals/history',
    load: () => import('./approval-history'),
  }),
  Substitutes: screen({
    path: 'approvals/substitutes',
    load: () => import('./substitutes'),
  }),
  ApprovalDetail: screen({
    path: 'approvals/:id',
    load: () => import('./approval-detail'),
    everyday: true,
  }),
};
