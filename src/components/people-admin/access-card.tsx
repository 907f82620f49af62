import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {memberApi, type Member} from '../../../contract/members.ts';
import {useConfirm, useToast} from '../../context/feedback';
import {useWrite} from '../../store/api';
import {useAccount} from '../../store/session';
import {Button} from '../button';
import {Card} from '../card';
import {Dialog} from '../dialog';
import {useSaveReply} from '../files/use-save-reply';
import {TextBox} from '../form';
import {Muted} from '../text';
import {useAction} from '../../hooks/use-action';
import {RemoveRecord} from './remove-record';

interface Props {
  person: Member;
}

/** A fresh invitation link, or for someone who has joined, a password link. */
function NewLink({person: {id, joined, display_name: name}}: Props): ReactNode {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const [url, setUrl] = useState<string | null>(null);
  const [reset, {busy}] = useWrite(memberApi.resetAccess);
  const label = t(`peopleAdmin.access.${joined ? 'reset' : 'newLink'}`);
  const [issue] = useAction(async () => {
    const message = t(
      `peopleAdmin.access.${joined ? 'resetText' : 'newLinkText'}`,
      {name},
    );
    if (
      await confirm({
        title: label,
        message,
        confirmLabel: label,
        danger: joined,
      })
    ) {
      const reply = await reset({id});
      setUrl(reply.url);
      if (!reply.url) {
        toast.show(t('peopleAdmin.access.resetMailed'));
      }
    }
  });
  const close = (): void => setUrl(null);
  return (
    <>
      <Button busy={busy} onPress={() => issue()}>
        {label}
      </Button>
      {url ? (
        <Dialog
          title={name}
          onDismiss={close}
          actions={<Button onPress={close}>{t('common.done')}</Button>}>
          <Muted variant="bodyMedium">{t('peopleAdmin.access.handOver')}</Muted>
          <TextBox
            label={t('peopleAdmin.access.link')}
            value={url}
            readOnly
            selectTextOnFocus
          />
        </Dialog>
      ) : null}
    </>
  );
}

function Invite({person: {id, email}}: Props): ReactNode {
  const {t} = useTranslation();
  const toast = useToast();
  const canMail = useAccount()?.mail_available && email !== null;
  const [mail] = useWrite(memberApi.mailInvitations);
  const [print, printing] = useSaveReply(memberApi.invitationSheet);
  const [send, sending] = useAction(async () =>
    toast.show(
      t('peopleAdmin.invite.mailed', {count: (await mail({id})).sent}),
    ),
  );
  return (
    <>
      <Button
        mode={canMail ? 'text' : 'contained'}
        icon="qrcode"
        busy={printing}
        onPress={() => print({id})}>
        {t('peopleAdmin.access.print')}
      </Button>
      {canMail && (
        <Button
          mode="contained"
          icon="email-fast-outline"
          busy={sending}
          onPress={() => send()}>
          {t('peopleAdmin.access.mail')}
        </Button>
      )}
    </>
  );
}

/** Whether the person can sign in, and what HR can do about that. */
export function AccessCard({person}: Props): ReactNode {
  const {t} = useTranslation();
  const {active, joined, login} = person;
  const state = active ? (joined ? 'joined' : 'not_joined') : 'inactive';
  return (
    <Card
      title={t(`peopleAdmin.access.${state}.title`)}
      subtitle={t(`peopleAdmin.access.${state}.text`, {login})}
      actions={
        <>
          {!joined && <RemoveRecord person={person} />}
          {active && <NewLink person={person} />}
          {state === 'not_joined' && <Invite person={person} />}
        </>
      }
    />
  );
}
