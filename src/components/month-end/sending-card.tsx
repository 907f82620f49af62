import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  monthAfter,
  monthEndApi,
  type MonthScope,
  type Sending,
} from '../../../contract/month-end.ts';
import {useConfirm} from '../../context/feedback';
import {useAction} from '../../hooks/use-action';
import {useFormat} from '../../hooks/use-format';
import {useRead, useWrite} from '../../store/api';
import {useDirectory} from '../../store/session';
import {Button} from '../button';
import {Card} from '../card';
import {useSaveReply} from '../files/use-save-reply';
import {Loaded} from '../loaded';
import {Notice} from '../notice';
import {Text} from '../text';

const texts = 'approvalsAdmin.monthEnd.sending';

function Standing({
  period,
  sent,
  last_sent,
}: Sending & {period: string}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const {nameOf} = useDirectory();
  const [mark] = useWrite(monthEndApi.markSent);
  const [unmark] = useWrite(monthEndApi.unmarkSent);
  const [save] = useSaveReply(monthEndApi.file);
  const step = sent ? 'reopen' : 'mark';
  const [toggle, busy] = useAction(async () => {
    const sure = await confirm({
      title: t(`${texts}.${step}.title`, {month: format.month(period)}),
      message: t(`${texts}.${step}.message`),
      confirmLabel: t(`${texts}.${step}.confirm`),
      danger: step === 'reopen',
    });
    if (sure && sent) {
      await unmark({period});
    } else if (sure) {
      await mark({period});
      // Something may have changed since an earlier download, and only this file is what was fixed.
      await save({period});
    }
  });
  const button = (
    <Button mode="outlined" busy={busy} onPress={() => toggle()}>
      {t(`${texts}.${step}.action`)}
    </Button>
  );
  if (sent) {
    return (
      <>
        <Notice
          tone="success"
          text={t(`${texts}.sent`, {
            name: nameOf(sent.sent_by),
            at: format.dateTime(sent.sent_at),
          })}
        />
        {period === last_sent ? button : null}
      </>
    );
  }
  const next = last_sent ? monthAfter(last_sent) : period;
  if (period !== next) {
    return (
      <Text variant="bodyMedium">
        {t(`${texts}.inOrder`, {month: format.month(next)})}
      </Text>
    );
  }
  return (
    <>
      <Text variant="bodyMedium">{t(`${texts}.open`)}</Text>
      {`${period}-01` <= format.today() ? button : null}
    </>
  );
}

/** Whether the month went to payroll, and the corrections that go with it. */
export function SendingCard({scope}: {scope: MonthScope}): ReactNode {
  const {t} = useTranslation();
  const read = useRead(monthEndApi.sending, scope);
  return (
    <Card title={t(`${texts}.title`)}>
      <Loaded read={read}>
        {sending => (
          <>
            {sending.corrections > 0 ? (
              <Notice
                tone="info"
                text={t(`${texts}.corrections`, {count: sending.corrections})}
              />
            ) : null}
            <Standing {...sending} period={scope.period} />
          </>
        )}
      </Loaded>
    </Card>
  );
}
