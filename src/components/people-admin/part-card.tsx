import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  canBeAssigned,
  hasPages,
  partProblems,
  type BatchPart,
} from '../../../contract/payslip-batches.ts';
import {useLanguage} from '../../context/language';
import {useGo} from '../../navigation/go';
import {useDirectory} from '../../store/session';
import {ActionMenu} from '../action-menu';
import {Button} from '../button';
import {Card} from '../card';
import {Row} from '../rows';
import {Text} from '../text';

interface Props {
  part: BatchPart;
  onAssign: () => void;
}

/** "ocak.pdf, pages 3–4 · Staff no 0042". */
function usePlace({
  file_name: file,
  first_page: from,
  page_count: count,
  numbers,
}: BatchPart): [string, string] {
  const {t} = useTranslation();
  return [
    count > 0
      ? t('peopleAdmin.upload.pages', {file, count, from, to: from + count - 1})
      : file,
    numbers.length > 0
      ? t('peopleAdmin.upload.numbers', {numbers: numbers.join(', ')})
      : '',
  ];
}

export function UnmatchedCard({part, onAssign}: Props): ReactNode {
  const {id, problem} = part;
  const {t} = useTranslation();
  const language = useLanguage();
  const go = useGo();
  const [place, numbers] = usePlace(part);
  return (
    <Card
      title={place}
      subtitle={numbers}
      actions={
        hasPages(problem) && (
          <>
            <Button onPress={() => go.to('AdminPayslipPart', {id})}>
              {t('peopleAdmin.upload.look')}
            </Button>
            {canBeAssigned(problem) && (
              <Button mode="outlined" onPress={onAssign}>
                {t('peopleAdmin.upload.assign')}
              </Button>
            )}
          </>
        )
      }>
      <Text variant="bodyMedium">
        {problem
          ? partProblems[problem][language]
          : t('peopleAdmin.upload.leftOut')}
      </Text>
    </Card>
  );
}

export function MatchedRow({
  part,
  onAssign,
  onLeaveOut,
}: Props & {onLeaveOut: () => void}): ReactNode {
  const {id, membership_id, suggested_id, matched_by, obstacle} = part;
  const {t} = useTranslation();
  const go = useGo();
  const name = useDirectory().nameOf(membership_id ?? suggested_id ?? '');
  const [place, numbers] = usePlace(part);
  const how =
    matched_by === 'hand' || matched_by === 'file_name'
      ? t(`peopleAdmin.upload.by.${matched_by}`)
      : matched_by === 'national_id'
        ? t('payslips.preview.byNationalId')
        : suggested_id
          ? t('payslips.preview.byName')
          : numbers;
  return (
    <Row
      title={name}
      description={[obstacle && t(`payslips.obstacles.${obstacle}`), how, place]
        .filter(Boolean)
        .join(' · ')}
      right={
        <ActionMenu
          label={`${t('common.moreActions')}: ${name}`}
          actions={[
            {
              icon: 'eye-outline',
              label: t('peopleAdmin.upload.look'),
              onPress: () => go.to('AdminPayslipPart', {id}),
            },
            {
              icon: 'account-switch-outline',
              label: t('peopleAdmin.upload.assign'),
              onPress: onAssign,
            },
            {
              icon: 'close',
              label: t('peopleAdmin.upload.leaveOut'),
              onPress: onLeaveOut,
            },
          ]}
        />
      }
    />
  );
}
