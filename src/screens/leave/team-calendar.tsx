import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {weekdayOf} from '../../../contract/dates.ts';
import {
  calendarScopes,
  leaveCalendarApi,
  type CalendarEntry,
} from '../../../contract/leave-calendar.ts';
import {RequestStatusChip} from '../../components/approvals/request-status-chip';
import {Avatar} from '../../components/avatar';
import {CalendarLink} from '../../components/leave/calendar-link';
import {useSpanText} from '../../components/leave/use-span-text';
import {List} from '../../components/list';
import {MonthGrid, type DayMarks} from '../../components/month-grid';
import {Notice} from '../../components/notice';
import {Row} from '../../components/rows';
import {Screen} from '../../components/screen';
import {Tabs} from '../../components/tabs';
import {SectionTitle} from '../../components/text';
import {useFormat} from '../../hooks/use-format';
import {useLanguage} from '../../context/language';
import {useGo} from '../../navigation/go';
import {useRead} from '../../store/api';
import {useDirectory} from '../../store/session';
import {layout} from '../../styles';
import {useAppTheme} from '../../themes';

function AwayRow({entry}: {entry: CalendarEntry}): ReactNode {
  const go = useGo();
  const language = useLanguage();
  const spanText = useSpanText();
  const name = useDirectory().nameOf(entry.membership_id);
  const {request} = entry;
  return (
    <Row
      left={<Avatar name={name} />}
      title={name}
      description={[spanText(entry), request?.type_names[language]]
        .filter(Boolean)
        .join(' · ')}
      right={
        request?.pending ? <RequestStatusChip status="pending" /> : undefined
      }
      onPress={
        request ? () => go.to('LeaveDetail', {id: request.id}) : undefined
      }
    />
  );
}

export default function TeamCalendar(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const {colors, tones} = useAppTheme();
  const [period, setPeriod] = useState(format.today().slice(0, 7));
  const [day, setDay] = useState<string>();
  const [scope, setScope] = useState<(typeof calendarScopes)[number]>('team');
  const [showsLink, setShowsLink] = useState(false);
  const read = useRead(leaveCalendarApi.month, {period, scope});
  const {entries = [], holidays = [], work_days} = read.data ?? {};

  const awayOn = (date: string): CalendarEntry[] =>
    entries.filter(({start, end}) => start <= date && date <= end);
  const holidayOn = (date?: string): string | undefined =>
    holidays.find(holiday => holiday.date === date)?.names[language];
  const marksOf = (date: string): DayMarks => {
    const away = awayOn(date);
    const count = new Set(away.map(entry => entry.membership_id)).size;
    return {
      dots: away.map(({request}) =>
        request?.pending ? tones.warning.text : colors.primary,
      ),
      label: [holidayOn(date), count > 0 && t('leave.calendar.away', {count})]
        .filter(Boolean)
        .join(', '),
      shaded:
        Boolean(holidayOn(date)) ||
        work_days?.includes(weekdayOf(date)) === false,
    };
  };
  const holiday = holidayOn(day);

  return (
    <Screen
      scroll={false}
      actions={[
        {
          icon: 'calendar-sync-outline',
          label: t('leave.link.title'),
          onPress: () => setShowsLink(true),
        },
      ]}
      top={
        <Tabs
          value={scope}
          onChange={setScope}
          options={calendarScopes.map(value => ({
            value,
            label: t(`leave.calendar.${value}`),
          }))}
        />
      }>
      <List
        rows
        read={read}
        items={day ? awayOn(day) : entries}
        keyOf={entry => `${entry.membership_id} ${entry.start} ${entry.half}`}
        renderItem={entry => <AwayRow entry={entry} />}
        header={
          <View style={layout.stack}>
            <MonthGrid
              month={period}
              onMonthChange={next => {
                setPeriod(next);
                setDay(undefined);
              }}
              selected={day}
              onSelect={date => setDay(date === day ? undefined : date)}
              marksOf={marksOf}
            />
            <SectionTitle
              title={
                day ? format.longDate(day) : t('leave.calendar.wholeMonth')
              }
            />
            {holiday ? (
              <Notice tone="success" icon="flag-outline" text={holiday} />
            ) : null}
          </View>
        }
        empty={{
          icon: 'account-check-outline',
          title: t('leave.calendar.nobody'),
        }}
      />
      {showsLink && <CalendarLink onDismiss={() => setShowsLink(false)} />}
    </Screen>
  );
}
