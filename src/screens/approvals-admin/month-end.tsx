import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {addMonths} from '../../../contract/dates.ts';
import type {InputOf} from '../../../contract/endpoint.ts';
import {monthEndApi, monthEndSheets} from '../../../contract/month-end.ts';
import {Button, IconButton} from '../../components/button';
import {Card} from '../../components/card';
import {useSaveReply} from '../../components/files/use-save-reply';
import {Loaded} from '../../components/loaded';
import {Notice} from '../../components/notice';
import {Fact} from '../../components/rows';
import {Screen} from '../../components/screen';
import {Text} from '../../components/text';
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
  const read = useRead(monthEndApi.overview, {period});
  return (
    <Screen read={read}>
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
            </Card>
            {pending > 0 ? (
              <Notice
                tone="warning"
                text={t('approvalsAdmin.monthEnd.pending', {count: pending})}
              />
            ) : null}
            <ExportButton
              period={period}
              format="xlsx"
              label={t('approvalsAdmin.monthEnd.xlsx')}
            />
            <View style={[layout.wrap, layout.centred]}>
              {monthEndSheets.map(sheet => (
                <ExportButton
                  key={sheet}
                  period={period}
                  format="csv"
                  sheet={sheet}
                  label={t(`approvalsAdmin.monthEnd.csv.${sheet}`)}
                />
              ))}
            </View>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
