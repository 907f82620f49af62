import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {accountApi, type Session} from '../../../contract/accounts.ts';
import {useSignOut} from '../../components/account/use-sign-out';
import {Button} from '../../components/button';
import {Card} from '../../components/card';
import {List} from '../../components/list';
import {Screen} from '../../components/screen';
import {StatusChip} from '../../components/status-chip';
import {useAction} from '../../hooks/use-action';
import {useFormat} from '../../hooks/use-format';
import {useConfirm, useToast} from '../../context/feedback';
import {useReadPages, useWrite} from '../../store/api';

function SessionCard({session}: {session: Session}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const signOutHere = useSignOut();
  const [revoke] = useWrite(accountApi.revokeSession);
  const {id, current, device_name: name} = session;
  const [signOutThere] = useAction(async () => {
    const sure = await confirm({
      title: t('settings.sessions.confirm', {name}),
      message: t('settings.sessions.effect'),
      confirmLabel: t('settings.sessions.end'),
    });
    if (sure) {
      await revoke({id});
      toast.show(t('settings.sessions.ended', {name}));
    }
  });
  return (
    <Card
      title={name}
      subtitle={t('settings.sessions.lastSeen', {
        when: format.ago(session.last_seen),
      })}
      right={
        current && (
          <StatusChip
            tone="success"
            icon="check"
            label={t('settings.sessions.current')}
          />
        )
      }
      actions={
        <Button
          icon="logout"
          onPress={current ? signOutHere : () => signOutThere()}>
          {t(current ? 'account.signOut.action' : 'settings.sessions.end')}
        </Button>
      }
    />
  );
}

export default function Sessions(): ReactNode {
  const {t} = useTranslation();
  const read = useReadPages(accountApi.sessions, {});
  return (
    <Screen scroll={false}>
      <List
        items={read.items}
        read={read}
        keyOf={session => session.id}
        renderItem={session => <SessionCard session={session} />}
        empty={{icon: 'devices', title: t('common.none')}}
      />
    </Screen>
  );
}
