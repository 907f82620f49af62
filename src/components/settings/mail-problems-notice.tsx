import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {mailProblemApi} from '../../../contract/mail.ts';
import {useGo} from '../../navigation/go';
import {useRead} from '../../store/api';
import {Notice} from '../notice';

/** For a screen that sends e-mail. It draws nothing while all is well. */
export function MailProblemsNotice(): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const latest = useRead(mailProblemApi.list, {limit: 1}).data?.items[0];
  return latest ? (
    <Notice
      tone="danger"
      text={t('mail.notice', {reason: latest.last_error})}
      action={{
        label: t('mail.show'),
        onPress: () => go.to('AdminMailProblems'),
      }}
    />
  ) : null;
}
