import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  payslipBatchApi,
  type BatchPart,
  type PayslipBatch,
} from '../../../contract/payslip-batches.ts';
import {useConfirm} from '../../context/feedback';
import {ApiError} from '../../services/api-error';
import {useEdit} from '../../hooks/use-edit';
import {useReadPages, useWrite} from '../../store/api';
import {space} from '../../styles';
import {List} from '../list';
import {Notice} from '../notice';
import {Row} from '../rows';
import {Tabs} from '../tabs';
import {useAction} from '../../hooks/use-action';
import {OwnerDialog} from './owner-dialog';
import {MatchedRow, UnmatchedCard} from './part-card';
import {PrintOffer, SuggestionsOffer} from './preview-offers';

interface Props {
  batch: PayslipBatch;
}

const tabs = [
  'matched',
  'unreachable',
  'suggested',
  'unmatched',
  'missing',
] as const;

type Tab = (typeof tabs)[number];

const filters = {
  matched: {matched: true, unreachable: false},
  unreachable: {unreachable: true},
  suggested: {suggested: true},
  unmatched: {matched: false, suggested: false},
};

const idOf = ({id}: BatchPart): string => id;

function ContinueOffer({batch: {id, continuable: count}}: Props): ReactNode {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [send] = useWrite(payslipBatchApi.continuePages);
  const label = t('peopleAdmin.upload.join');
  const [onPress] = useAction(async () => {
    if (
      await confirm({
        title: label,
        message: t('peopleAdmin.upload.joinText'),
        confirmLabel: label,
      })
    ) {
      await send({id});
    }
  });
  return (
    <Notice
      tone="info"
      text={t('peopleAdmin.upload.continuable', {count})}
      action={{label, onPress}}
    />
  );
}

/** Gives pages to a person, and asks first if that adds them to a payslip. */
function useAssignPart(): (
  part: BatchPart,
  membership_id: string | null,
) => Promise<void> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const send = useEdit(payslipBatchApi.assign);
  return async (part, membership_id) => {
    const {id} = part;
    try {
      await send({id, membership_id}, part);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'already_has_pages')) {
        throw error;
      }
      const isSure = await confirm({
        title: t('peopleAdmin.upload.mergeTitle'),
        message: error.message,
        confirmLabel: t('peopleAdmin.upload.merge'),
        danger: true,
      });
      if (isSure) {
        await send({id, membership_id, merge: true}, part);
      }
    }
  };
}

function Parts({
  batch,
  group,
}: Props & {group: keyof typeof filters}): ReactNode {
  const {t} = useTranslation();
  const read = useReadPages(payslipBatchApi.parts, {
    id: batch.id,
    ...filters[group],
  });
  const matched = group !== 'unmatched';
  const [choosingFor, setChoosingFor] = useState<BatchPart>();
  const assignPart = useAssignPart();
  const [assign] = useAction(
    async (part: BatchPart, membership_id: string | null) => {
      setChoosingFor(undefined);
      await assignPart(part, membership_id);
    },
  );
  return (
    <>
      {group === 'suggested' && <SuggestionsOffer batch={batch} />}
      {group === 'unreachable' && <PrintOffer batch={batch} />}
      <List
        rows={matched}
        read={read}
        items={read.items}
        keyOf={idOf}
        header={
          !matched && batch.continuable > 0 && <ContinueOffer batch={batch} />
        }
        empty={
          matched && batch.matched + batch.suggested > 0
            ? {
                icon: 'account-search-outline',
                title: t('peopleAdmin.month.nobody'),
              }
            : matched
              ? {
                  icon: 'file-question-outline',
                  title: t('peopleAdmin.upload.empty.matched'),
                  hint: t('peopleAdmin.upload.checkNumbers'),
                }
              : {
                  icon: 'check-all',
                  title: t('peopleAdmin.upload.empty.unmatched'),
                }
        }
        renderItem={part => {
          const props = {part, onAssign: () => setChoosingFor(part)};
          return matched ? (
            <MatchedRow {...props} onLeaveOut={() => assign(part, null)} />
          ) : (
            <UnmatchedCard {...props} />
          );
        }}
      />
      {choosingFor ? (
        <OwnerDialog
          onChoose={owner => assign(choosingFor, owner)}
          onDismiss={() => setChoosingFor(undefined)}
        />
      ) : null}
    </>
  );
}

function Missing({batch: {id}}: Props): ReactNode {
  const {t} = useTranslation();
  const read = useReadPages(payslipBatchApi.missing, {id});
  return (
    <List
      rows
      read={read}
      items={read.items}
      keyOf={person => person.membership_id}
      empty={{icon: 'check-all', title: t('peopleAdmin.upload.empty.missing')}}
      renderItem={({display_name, staff_no}) => (
        <Row
          title={display_name}
          description={
            staff_no
              ? t('peopleAdmin.upload.numbers', {numbers: staff_no})
              : t('peopleAdmin.upload.noStaffNo')
          }
        />
      )}
    />
  );
}

/** Who would get what. It opens on whatever needs a decision. */
export function UploadPreview({batch}: Props): ReactNode {
  const {t} = useTranslation();
  const {suggested, unreachable, missing} = batch;
  const counts = {
    matched: batch.matched - unreachable,
    unreachable,
    suggested,
    unmatched: batch.unmatched - suggested,
    missing,
  };
  const firstToCheck = (
    ['suggested', 'unmatched', 'unreachable'] as const
  ).find(value => counts[value] > 0);
  const [chosen, setTab] = useState<Tab>();
  const shown = tabs.filter(
    value =>
      counts[value] > 0 || (value !== 'suggested' && value !== 'unreachable'),
  );
  const tab =
    shown.find(value => value === chosen) ?? firstToCheck ?? 'matched';
  const options = shown.map(value => ({
    value,
    label: `${t(`payslips.preview.tabs.${value}`)} ${counts[value]}`,
  }));
  return (
    <>
      <View style={styles.tabs}>
        <Tabs options={options} value={tab} onChange={setTab} />
      </View>
      {tab === 'missing' ? (
        <Missing batch={batch} />
      ) : (
        <Parts key={tab} batch={batch} group={tab} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: {paddingHorizontal: space.lg, paddingVertical: space.sm},
});
