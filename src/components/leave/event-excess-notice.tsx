import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {EventExcess} from '../../../contract/approvals.ts';
import {useFormat} from '../../hooks/use-format';
import {Notice} from '../notice';

export function EventExcessNotice({
  excess,
}: {
  excess: EventExcess | null;
}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  return excess ? (
    <Notice
      tone="warning"
      text={t('leave.eventExcess', {
        days: format.days(excess.days),
        limit: format.days(excess.limit),
      })}
    />
  ) : null;
}
