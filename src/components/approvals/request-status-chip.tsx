import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {RequestStatus} from '../../../contract/approvals.ts';
import type {Tone} from '../../themes';
import {StatusChip} from '../status-chip';

export const statusLooks: Record<RequestStatus, {tone: Tone; icon: string}> = {
  pending: {tone: 'warning', icon: 'clock-outline'},
  approved: {tone: 'success', icon: 'check'},
  rejected: {tone: 'danger', icon: 'close'},
  cancelled: {tone: 'neutral', icon: 'cancel'},
};

export function RequestStatusChip({
  status,
}: {
  status: RequestStatus;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <StatusChip
      {...statusLooks[status]}
      label={t(`approvals.status.${status}`)}
    />
  );
}
