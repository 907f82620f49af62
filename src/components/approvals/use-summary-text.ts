import {useTranslation} from 'react-i18next';
import type {Summary} from '../../../contract/approvals.ts';
import {useLanguage} from '../../context/language';
import {useChangeText} from '../leave/use-change-text';
import {useLengthText} from '../leave/use-length-text';
import {useSpanText} from '../leave/use-span-text';
import {useFormat} from '../../hooks/use-format';

interface SummaryText {
  what: string;
  /** Empty for a task. */
  when: string;
}

export function useSummaryText(): (summary: Summary) => SummaryText {
  const format = useFormat();
  const language = useLanguage();
  const spanText = useSpanText();
  const lengthText = useLengthText();
  const changeText = useChangeText();
  const {t} = useTranslation();
  return summary => {
    switch (summary.type) {
      case 'leave':
        return {
          what: [
            summary.change && changeText(summary.change),
            summary.leave_type_name[language],
            lengthText(summary),
          ]
            .filter(Boolean)
            .join(' · '),
          when: spanText(summary),
        };
      case 'overtime':
        return {
          what: `${t('approvals.types.overtime')} · ${format.minutes(summary.minutes)}`,
          when: `${format.day(summary.date)} ${summary.start}–${summary.end}`,
        };
      case 'vehicle':
        return {
          what: `${summary.vehicle_name} · ${summary.destination}`,
          when: format.timeRange(summary.from_at, summary.to_at),
        };
      case 'task':
        return {
          what: `${t('approvals.types.task')} · ${summary.title}`,
          when: '',
        };
    }
  };
}
