import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {LeaveDetail} from '../../../contract/leave.ts';
import {useLanguage} from '../../context/language';
import {useDirectory} from '../../store/session';
import {Notice} from '../notice';
import {Fact} from '../rows';
import {useFormat} from '../../hooks/use-format';
import {EventExcessNotice} from './event-excess-notice';
import {useAmountText} from './use-amount-text';
import {useChangeText} from './use-change-text';
import {useLengthText} from './use-length-text';
import {useSpanText} from './use-span-text';

/** What is asked for, with the balance and the team's absences around it. */
export function LeaveFacts({leave}: {leave: LeaveDetail}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const spanText = useSpanText();
  const lengthText = useLengthText();
  const changeText = useChangeText();
  const amount = useAmountText();
  const unit = leave.from_time ? 'hours' : 'days';
  const change = leave.asked_change;
  const {nameOf} = useDirectory();
  const isLive = leave.status === 'pending' || leave.status === 'approved';
  const advance = Math.max(0, ...leave.balances.map(year => year.advance));
  const teamAway = leave.team_away.map(entry => {
    const line = `${nameOf(entry.membership_id)}: ${spanText(entry)}`;
    return entry.request?.pending ? t('leave.notYetApproved', {line}) : line;
  });
  return (
    <>
      {change && (
        <Notice
          tone="warning"
          text={`${changeText(change)}: ${change.reason}`}
        />
      )}
      <EventExcessNotice excess={leave.event_excess} />
      <Fact label={t('leave.type')}>{leave.type_names[language]}</Fact>
      <Fact label={t('leave.dates')}>{spanText(leave)}</Fact>
      <Fact label={t('leave.length')}>{lengthText(leave)}</Fact>
      <Fact label={t('leave.workedDates.ticked')}>
        {leave.start < leave.end &&
          leave.worked_dates
            ?.filter(date => leave.start <= date && date <= leave.end)
            .map(format.date)
            .join(', ')}
      </Fact>
      <Fact label={t('leave.note')}>{leave.note}</Fact>
      <Fact
        label={t(leave.collective_id ? 'leave.collectiveBy' : 'leave.filedBy')}>
        {(leave.collective_id || leave.filed_by !== leave.membership_id) &&
          nameOf(leave.filed_by)}
      </Fact>
      {leave.balances.map(({year, remaining}) => (
        <Fact key={year} label={t('leave.balance.inYear', {year})}>
          {t(isLive ? 'leave.balance.leftAfterThis' : 'leave.balance.left', {
            days: amount(remaining, unit),
          })}
        </Fact>
      ))}
      <Fact label={t('leave.ledger.advance')}>
        {isLive && advance > 0 && amount(advance, unit)}
      </Fact>
      <Fact label={t('leave.teamAway')}>
        {isLive && (teamAway.join('\n') || t('leave.nobodyElse'))}
      </Fact>
    </>
  );
}
