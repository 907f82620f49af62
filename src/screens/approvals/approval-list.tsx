import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  approvalApi,
  maxDecisionsAtOnce,
  subjectTypes,
} from '../../../contract/approvals.ts';
import {BulkBar} from '../../components/approvals/bulk-bar';
import {PendingApprovalRow} from '../../components/approvals/pending-approval-row';
import {SubstitutionNotices} from '../../components/approvals/substitution-notices';
import {List} from '../../components/list';
import {Screen} from '../../components/screen';
import {useGo} from '../../navigation/go';
import {useReadAhead, useReadPages} from '../../store/api';

/** A queue is worked from the top, so these open without waiting for the server. */
const fetchedAhead = 5;

function DetailAhead({id}: {id: string}): ReactNode {
  useReadAhead(approvalApi.get, {id});
  return null;
}

export default function ApprovalList(): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const read = useReadPages(approvalApi.pending, {limit: maxDecisionsAtOnce});
  const items = useMemo(
    () =>
      subjectTypes.flatMap(type =>
        read.items.filter(item => item.subject_type === type),
      ),
    [read.items],
  );
  const [chosenIds, setChosenIds] = useState<string[]>();
  const isChoosing = chosenIds !== undefined;
  const toggle = (id: string): void =>
    setChosenIds((ids = []) =>
      ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id],
    );
  return (
    <Screen
      scroll={false}
      actions={[
        items.length > 1 &&
          !isChoosing && {
            icon: 'checkbox-multiple-marked-outline',
            label: t('approvals.bulk.start'),
            onPress: () => setChosenIds([]),
          },
      ]}
      menu={[
        {
          icon: 'history',
          label: t('approvals.screens.ApprovalHistory.title'),
          onPress: () => go.to('ApprovalHistory'),
        },
        {
          icon: 'account-switch-outline',
          label: t('approvals.screens.Substitutes.title'),
          onPress: () => go.to('Substitutes'),
        },
      ]}
      footer={
        isChoosing && (
          <BulkBar
            items={items}
            chosenIds={chosenIds}
            onChoose={setChosenIds}
            onClose={() => setChosenIds(undefined)}
          />
        )
      }>
      <List
        read={read}
        items={items}
        keyOf={item => item.id}
        sectionOf={item => t(`approvals.types.${item.subject_type}`)}
        header={<SubstitutionNotices />}
        empty={{
          icon: 'check-decagram-outline',
          title: t('approvals.empty'),
          hint: t('approvals.emptyHint'),
        }}
        renderItem={item => (
          <PendingApprovalRow
            approval={item}
            selection={
              chosenIds && {
                checked: chosenIds.includes(item.id),
                toggle: () => toggle(item.id),
              }
            }
          />
        )}
      />
      {items.slice(0, fetchedAhead).map(item => (
        <DetailAhead key={item.id} id={item.subject_id} />
      ))}
    </Screen>
  );
}
