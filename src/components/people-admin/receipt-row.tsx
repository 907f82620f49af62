import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  payslipApi,
  stateOfReceipt,
  type Receipt,
} from '../../../contract/payslips.ts';
import {useConfirm, useToast} from '../../context/feedback';
import {ApiError} from '../../services/api-error';
import {localFiles, type LocalFile} from '../../services/local-file';
import {pickFiles} from '../../services/pickers';
import {useWrite} from '../../store/api';
import {useAppTheme} from '../../themes';
import {ActionMenu, type Actions} from '../action-menu';
import {Icon} from '../icon';
import {useReceiptText} from '../payslips/use-receipt-text';
import {Row} from '../rows';
import {useAction} from '../../hooks/use-action';
import {useFormat} from '../../hooks/use-format';

/** Size and content are left to the server, which says what is wrong. */
const onePdf = {multiple: false, types: ['.pdf'], maxBytes: Infinity};

export function useReceiptActions(
  period: string,
): (receipt: Receipt) => Actions {
  const {t} = useTranslation();
  const month = useFormat().month(period);
  const confirm = useConfirm();
  const toast = useToast();
  const [publish] = useWrite(payslipApi.publish);
  const [remove] = useWrite(payslipApi.withdraw);

  /** Asks once more if the file names another month. */
  async function publishChecked(
    receipt: Receipt,
    file: LocalFile,
    strict = true,
  ): Promise<void> {
    const {membership_id, display_name: title} = receipt;
    try {
      await publish({membership_id, period, strict}, {files: [file]});
      toast.show(t('peopleAdmin.upload.published', {count: 1}));
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'other_month')) {
        throw error;
      }
      const confirmLabel = t('peopleAdmin.month.publishAnyway');
      if (
        await confirm({
          title,
          message: error.message,
          confirmLabel,
          danger: true,
        })
      ) {
        await publishChecked(receipt, file, false);
      }
    }
  }

  const [upload] = useAction(async (receipt: Receipt) => {
    const {display_name: name, payslip_id} = receipt;
    const picked = await pickFiles('files', onePdf);
    if (picked.outcome !== 'picked') {
      return;
    }
    const [file] = picked.files;
    if (!file) {
      return toast.show(
        t('files.refused.empty', {name: picked.refused[0]?.name ?? ''}),
      );
    }
    try {
      const message = t(
        `peopleAdmin.month.${payslip_id ? 'replaceText' : 'uploadText'}`,
        {file: file.name, name, month},
      );
      if (
        await confirm({
          title: name,
          message,
          confirmLabel: t('peopleAdmin.upload.publishNow'),
        })
      ) {
        await publishChecked(receipt, file);
      }
    } finally {
      await localFiles.remove(file);
    }
  });

  const label = t('peopleAdmin.month.withdraw');
  const [withdraw] = useAction(async (id: string, name: string) => {
    const message = t('peopleAdmin.month.withdrawText', {name, month});
    if (
      await confirm({title: name, message, confirmLabel: label, danger: true})
    ) {
      await remove({id});
    }
  });

  return receipt => {
    const {payslip_id: id, display_name} = receipt;
    return [
      {
        icon: 'file-upload-outline',
        label: t(`peopleAdmin.month.${id ? 'replace' : 'upload'}`),
        onPress: () => upload(receipt),
      },
      id !== null && {
        icon: 'undo-variant',
        label,
        danger: true,
        onPress: () => withdraw(id, display_name),
      },
    ];
  };
}

const looks = {
  acknowledged: {icon: 'check-circle', tone: 'success'},
  objected: {icon: 'comment-alert-outline', tone: 'danger'},
  opened: {icon: 'email-open-outline', tone: 'info'},
  unopened: {icon: 'email-outline', tone: 'info'},
  missing: {icon: 'file-hidden', tone: 'warning'},
} as const;

export function ReceiptRow({
  receipt,
  actions,
}: {
  receipt: Receipt;
  actions: Actions;
}): ReactNode {
  const {display_name, staff_no, payslip_id, corrected, obstacle} = receipt;
  const {t} = useTranslation();
  const {tones} = useAppTheme();
  const receiptText = useReceiptText();
  const state = payslip_id ? stateOfReceipt(receipt) : 'missing';
  const description = payslip_id
    ? receiptText(receipt, [
        staff_no,
        obstacle && t(`payslips.obstacles.${obstacle}`),
        corrected && t('payslips.corrected'),
      ])
    : [staff_no, t('payslips.states.missing')].filter(Boolean).join(' · ');
  return (
    <Row
      left={
        <Icon
          source={looks[state].icon}
          size={24}
          color={tones[looks[state].tone].text}
        />
      }
      title={display_name}
      description={description}
      right={
        <ActionMenu
          actions={actions}
          label={`${t('common.moreActions')}: ${display_name}`}
        />
      }
    />
  );
}
