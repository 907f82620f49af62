import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {mailProblemApi, type MailProblem} from '../../../contract/mail.ts';
import {Button} from '../../components/button';
import {Card} from '../../components/card';
import {List} from '../../components/list';
import {Notice} from '../../components/notice';
import {Screen} from '../../components/screen';
import {StatusChip} from '../../components/status-chip';
import {Text} from '../../components/text';
import {useConfirm, useToast} from '../../context/feedback';
import {useAction} from '../../hooks/use-action';
import {useFormat} from '../../hooks/use-format';
import {useReadPages, useWrite} from '../../store/api';
import {useAccount} from '../../store/session';

function ProblemCard({problem}: {problem: MailProblem}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const [send] = useWrite(mailProblemApi.discard);
  const {id, recipient, purpose, queued_at, last_error, failed_at} = problem;
  const [discard] = useAction(async () => {
    const sure = await confirm({
      title: t('mail.discardTitle'),
      message: t('mail.discardMessage', {recipient}),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (sure) {
      await send({id});
    }
  });
  return (
    <Card
      title={recipient}
      subtitle={`${t(`mail.purposes.${purpose}`)} · ${format.dateTime(queued_at)}`}
      right={
        <StatusChip
          tone={failed_at ? 'danger' : 'warning'}
          label={t(failed_at ? 'mail.failed' : 'mail.waiting')}
        />
      }
      actions={<Button onPress={() => discard()}>{t('common.remove')}</Button>}>
      <Text selectable variant="bodyMedium">
        {last_error}
      </Text>
    </Card>
  );
}

export default function MailProblems(): ReactNode {
  const {t} = useTranslation();
  const toast = useToast();
  const {mail_available} = useAccount();
  const read = useReadPages(mailProblemApi.list, {});
  const [send] = useWrite(mailProblemApi.retry);
  const [retry] = useAction(async () => {
    await send({});
    toast.show(t('mail.retrying'));
  });
  return (
    <Screen scroll={false}>
      <List
        items={read.items}
        read={read}
        keyOf={({id}) => id}
        renderItem={problem => <ProblemCard problem={problem} />}
        header={
          read.items.length > 0 && (
            <Notice
              tone="info"
              text={t('mail.advice')}
              action={{label: t('mail.retry'), onPress: () => retry()}}
            />
          )
        }
        empty={{
          icon: 'email-check-outline',
          title: t('mail.none'),
          hint: t(
            mail_available ? 'mail.noneHint' : 'peopleAdmin.invite.noMail',
          ),
        }}
      />
    </Screen>
  );
}
