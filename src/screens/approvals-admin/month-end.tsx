import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {addMonths} from '../../../contract/dates.ts';
import type {WorkplaceFilter} from '../../../contract/departments.ts';
import type {InputOf} from '../../../contract/endpoint.ts';
import {monthEndApi, monthEndSheets} from '../../../contract/month-end.ts';
import {Button, IconButton} from '../../components/button';
import {Card} from '../../components/card';
import {useSaveReply} from '../../components/files/use-save-reply';
import {Loaded} from '../../components/loaded';
import {PendingRequests} from '../../components/month-end/pending-requests';
import {SendingCard} from '../../components/month-end/sending-card';
import {Fact} from '../../components/rows';
import {Screen} from '../../components/screen';
import {Muted, Text} from '../../components/text';
import {WorkplaceBar} from '../../components/workplace/workplace-filter';
import {useFormat} from '../../hooks/use-format';
import {useRead} from '../../store/api';
import {layout} from '../../styles';

/** Until this day of a month, payroll is still closing the one before. */
const closingDay = 15;

function ExportButton({
  label,
  ...input
}: InputOf<typeof monthEndApi.file> & {label: string}): ReactNode {
  const [save, busy] = useSaveReply(monthEndApi.file);
  return (
    <Button
      icon="download-outline"
      mode={input.format === 'xlsx' ? 'contained' : 'outlined'}
      busy={busy}
      onPress={() => save(input)}>
      {label}
    </Button>
  );
}

export default function MonthEnd(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const today = format.today();
  const [offset, setOffset] = useState(
    Number(today.slice(8)) <= closingDay ? -1 : 0,
  );
  const period = addMonths(today, offset).slice(0, 7);
  const [workplace, setWorkplace] = useState<WorkplaceFilter>({});
  const scope = {...workplace, period};
  const read = useRead(monthEndApi.overview, scope);
  return (
    <Screen
      read={read}
      top={<WorkplaceBar value={workplace} onChange={setWorkplace} />}>
      <View style={layout.row}>
        <IconButton
          repeatable
          icon="chevron-left"
          label={t('common.previousMonth')}
          onPress={() => setOffset(offset - 1)}
        />
        <Text variant="titleLarge" style={[layout.fill, layout.centredText]}>
          {format.month(period)}
        </Text>
        <IconButton
          repeatable
          icon="chevron-right"
          label={t('common.nextMonth')}
          onPress={() => setOffset(offset + 1)}
        />
      </View>
      <Loaded read={read}>
        {({leave_days, overtime_minutes, pending}) => (
          <>
            <Card title={t('approvalsAdmin.monthEnd.approved')}>
              <Fact label={t('approvals.types.leave')}>
                {format.days(leave_days)}
              </Fact>
              <Fact label={t('approvals.types.overtime')}>
                {format.minutes(overtime_minutes)}
              </Fact>
              <Muted>{t('approvalsAdmin.monthEnd.notAttendance')}</Muted>
            </Card>
            {pending > 0 ? (
              <PendingRequests scope={scope} count={pending} />
            ) : null}
            <ExportButton
              {...scope}
              format="xlsx"
              label={t('approvalsAdmin.monthEnd.xlsx')}
            />
            <View style={[layout.wrap, layout.centred]}>
              {monthEndSheets.map(sheet => (
                <ExportButton
                  key={sheet}
                  {...scope}
                  format="csv"
                  sheet={sheet}
                  label={t(`approvalsAdmin.monthEnd.csv.${sheet}`)}
                />
              ))}
            </View>
            <SendingCard scope={scope} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
