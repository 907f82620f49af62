import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {deletionApi, type DeletionRequest} from '../../../contract/deletion.ts';
import {Button} from '../../components/button';
import {Card} from '../../components/card';
import {List} from '../../components/list';
import {Screen} from '../../components/screen';
import {StatusChip} from '../../components/status-chip';
import {useAction} from '../../hooks/use-action';
import {useConfirm} from '../../context/feedback';
import {useReadPages, useWrite} from '../../store/api';
import {useDirectory, useMembership} from '../../store/session';

const looks = {
  pending: {tone: 'warning', icon: 'clock-outline'},
  done: {tone: 'success', icon: 'check'},
} as const;

function RequestCard({request}: {request: DeletionRequest}): ReactNode {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {id, status, membership_id} = request;
  const name = useDirectory().nameOf(membership_id);
  const isMine = useMembership().id === membership_id;
  const [send] = useWrite(deletionApi.complete);
  const [complete] = useAction(async () => {
    const sure = await confirm({
      title: t('settings.deletion.completeTitle', {name}),
      message: t('settings.deletion.completeMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (sure) {
      await send({id});
    }
  });
  return (
    <Card
      title={name}
      at={request.created_at}
      right={
        <StatusChip
          {...looks[status]}
          label={t(`settings.deletion.status.${status}`)}
        />
      }
      actions={
        status === 'pending' &&
        !isMine && (
          <Button danger mode="outlined" onPress={() => complete()}>
            {t('settings.deletion.complete')}
          </Button>
        )
      }
    />
  );
}

export default function DeletionRequests(): ReactNode {
  const {t} = useTranslation();
  const read = useReadPages(deletionApi.list, {});
  return (
    <Screen scroll={false}>
      <List
        items={read.items}
        read={read}
        keyOf={request => request.id}
        renderItem={request => <RequestCard request={request} />}
        empty={{
          icon: 'account-remove-outline',
          title: t('settings.deletion.none'),
          hint: t('settings.deletion.noneHint'),
        }}
      />
    </Screen>
  );
}
