import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {memberApi, type SetUp} from '../../../contract/members.ts';
import {Button} from '../../components/button';
import {Card} from '../../components/card';
import {EmptyState} from '../../components/empty-state';
import {useSaveReply} from '../../components/files/use-save-reply';
import {Loaded} from '../../components/loaded';
import {Notice} from '../../components/notice';
import {Screen} from '../../components/screen';
import {MailProblemsNotice} from '../../components/settings/mail-problems-notice';
import {Muted} from '../../components/text';
import {useAction} from '../../hooks/use-action';
import {useConfirm, useToast} from '../../context/feedback';
import {useGo} from '../../navigation/go';
import {useRead, useWrite} from '../../store/api';
import {useAccount} from '../../store/session';

function ByMail({count}: {count: number}): ReactNode {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const available = useAccount()?.mail_available;
  const [mail, {busy}] = useWrite(memberApi.mailInvitations);
  const label = t('peopleAdmin.invite.mailAll', {count});
  const [send] = useAction(async () => {
    if (
      await confirm({
        title: label,
        message: t('peopleAdmin.invite.mailText'),
        confirmLabel: t('common.send'),
      })
    ) {
      toast.show(
        t('peopleAdmin.invite.mailed', {count: (await mail({})).sent}),
      );
    }
  });
  return (
    <Card
      title={t('peopleAdmin.invite.byMail')}
      actions={
        available && (
          <Button
            mode="contained"
            icon="email-fast-outline"
            busy={busy}
            onPress={() => send()}>
            {label}
          </Button>
        )
      }>
      <Muted variant="bodyMedium">
        {t(`peopleAdmin.invite.${available ? 'mailText' : 'noMail'}`)}
      </Muted>
    </Card>
  );
}

function OnPaper({not_joined, not_joined_without_email}: SetUp): ReactNode {
  const {t} = useTranslation();
  const [save, busy] = useSaveReply(memberApi.invitationSheet);
  const isMixed =
    not_joined_without_email > 0 && not_joined_without_email < not_joined;
  return (
    <Card
      title={t('peopleAdmin.invite.onPaper')}
      actions={
        <>
          {isMixed && (
            <Button disabled={busy} onPress={() => save({without_email: true})}>
              {t('peopleAdmin.invite.printWithoutEmail', {
                count: not_joined_without_email,
              })}
            </Button>
          )}
          <Button
            mode="contained"
            icon="qrcode"
            busy={busy}
            onPress={() => save({})}>
            {t('peopleAdmin.invite.printAll', {count: not_joined})}
          </Button>
        </>
      }>
      <Muted variant="bodyMedium">{t('peopleAdmin.invite.paperText')}</Muted>
    </Card>
  );
}

export default function Invitations(): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const read = useRead(memberApi.setUp, {});
  return (
    <Screen read={read}>
      <MailProblemsNotice />
      <Loaded read={read}>
        {state => {
          const withEmail = state.not_joined - state.not_joined_without_email;
          return state.not_joined === 0 ? (
            <EmptyState
              icon="account-check-outline"
              title={t('peopleAdmin.people.empty.not_joined')}
              action={{
                label: t('peopleAdmin.screens.AdminPeopleImport.title'),
                onPress: () => go.to('AdminPeopleImport'),
              }}
            />
          ) : (
            <>
              <Notice
                tone="info"
                text={t('peopleAdmin.invite.waiting', {
                  count: state.not_joined,
                  total: state.people,
                })}
              />
              {withEmail > 0 && <ByMail count={withEmail} />}
              <OnPaper {...state} />
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
