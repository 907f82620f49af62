import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  collectiveLeaveApi,
  type CollectiveLeave,
} from '../../../contract/collective-leave.ts';
import {RequestStatusChip} from '../../components/approvals/request-status-chip';
import {Button} from '../../components/button';
import {Card} from '../../components/card';
import {List} from '../../components/list';
import {ReasonDialog} from '../../components/reason-dialog';
import {Screen} from '../../components/screen';
import {Text} from '../../components/text';
import {useToast} from '../../context/feedback';
import {useLanguage} from '../../context/language';
import {useFormat} from '../../hooks/use-format';
import {useGo} from '../../navigation/go';
import {useReadPages, useWrite} from '../../store/api';
import {useDirectory} from '../../store/session';

export default function CollectiveLeaveList(): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const toast = useToast();
  const format = useFormat();
  const language = useLanguage();
  const {nameOf} = useDirectory();
  const read = useReadPages(collectiveLeaveApi.list, {});
  const [undo] = useWrite(collectiveLeaveApi.undo);
  const [undoing, setUndoing] = useState<CollectiveLeave>();
  const add = {
    label: t('collectiveLeave.add'),
    onPress: () => go.to('CollectiveLeaveForm'),
  };
  return (
    <Screen
      scroll={false}
      fab={read.items.length > 0 && {icon: 'plus', ...add}}>
      <List
        read={read}
        items={read.items}
        keyOf={leave => leave.id}
        empty={{
          icon: 'account-multiple-minus-outline',
          title: t('collectiveLeave.empty'),
          action: add,
        }}
        renderItem={leave => (
          <Card
            title={format.range(leave.start, leave.end)}
            subtitle={`${nameOf(leave.created_by)} · ${format.dateTime(leave.created_at)}`}
            right={
              <RequestStatusChip
                status={leave.undone_at ? 'cancelled' : 'approved'}
              />
            }
            actions={
              !leave.undone_at && (
                <Button danger onPress={() => setUndoing(leave)}>
                  {t('collectiveLeave.undo')}
                </Button>
              )
            }>
            <Text variant="bodyMedium">
              {[
                leave.type_names[language],
                t('collectiveLeave.size', {count: leave.people}),
                leave.note,
              ]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </Card>
        )}
      />
      {undoing && (
        <ReasonDialog
          danger
          title={t('collectiveLeave.undo')}
          message={t('collectiveLeave.undoMessage', {
            dates: format.range(undoing.start, undoing.end),
          })}
          confirmLabel={t('collectiveLeave.undo')}
          onConfirm={async reason => {
            const {people} = await undo({id: undoing.id, reason});
            toast.show(t('collectiveLeave.undone', {count: people}));
          }}
          onDismiss={() => setUndoing(undefined)}
        />
      )}
    </Screen>
  );
}
