import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/button';
import {Card} from '../../components/card';
import {List} from '../../components/list';
import {Notice} from '../../components/notice';
import {PendingMark} from '../../components/pending-mark';
import {Screen} from '../../components/screen';
import {Text} from '../../components/text';
import {useAction} from '../../hooks/use-action';
import {ResendButtons} from '../../components/unsent/resend-buttons';
import {useConfirm} from '../../context/feedback';
import {fileSharing} from '../../services/share-file';
import {useAppDispatch, useAppSelector} from '../../store';
import {discardWithMessageParts} from '../../store/messages';
import {
  problemOf,
  selectRefused,
  selectUnsent,
  type OutboxEntry,
} from '../../store/outbox';
import {useMemberships} from '../../store/session';

function EntryCard({entry}: {entry: OutboxEntry}): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const memberships = useMemberships();
  const organisation = memberships.find(each => each.org_id === entry.orgId);
  const {text, file} = entry;
  const problem = problemOf(entry);
  // A photo from the camera exists nowhere else.
  const [saveCopy] = useAction(async () => file && fileSharing.save(file));
  const confirmDiscard = async (): Promise<void> => {
    const sure = await confirm({
      title: t('account.notSent.discardTitle'),
      message: t('account.notSent.discardMessage'),
      confirmLabel: t('common.discard'),
      danger: true,
    });
    if (sure) {
      dispatch(discardWithMessageParts(entry));
    }
  };
  return (
    <Card
      title={entry.label}
      subtitle={memberships.length > 1 ? organisation?.org_name : undefined}
      at={entry.createdAt}
      right={<PendingMark state={problem ? 'failed' : 'pending'} />}
      actions={
        problem && (
          <>
            {file ? (
              <Button onPress={() => saveCopy()}>{t('files.save')}</Button>
            ) : null}
            <Button danger onPress={confirmDiscard}>
              {t('common.discard')}
            </Button>
            <ResendButtons entry={entry} />
          </>
        )
      }>
      {text || problem ? (
        <>
          {text ? (
            <Text selectable variant="bodyMedium">
              {text}
            </Text>
          ) : null}
          {problem ? <Notice tone="danger" text={problem} /> : null}
        </>
      ) : null}
    </Card>
  );
}

export default function NotSent(): ReactNode {
  const {t} = useTranslation();
  const refused = useAppSelector(selectRefused);
  const waiting = useAppSelector(selectUnsent).filter(entry => !entry.refusal);
  return (
    <Screen scroll={false}>
      <List
        items={[...refused, ...waiting]}
        keyOf={entry => entry.id}
        sectionOf={entry =>
          t(entry.refusal ? 'account.notSent.refused' : 'common.sync.pending')
        }
        renderItem={entry => <EntryCard entry={entry} />}
        empty={{icon: 'cloud-check-outline', title: t('account.notSent.empty')}}
      />
    </Screen>
  );
}
