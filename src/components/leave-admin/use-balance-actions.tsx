import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {leaveBalanceApi} from '../../../contract/leave-balances.ts';
import {leaveRecordApi} from '../../../contract/leave-records.ts';
import {useConfirm, useToast} from '../../context/feedback';
import {useAction} from '../../hooks/use-action';
import {useGo} from '../../navigation/go';
import {useWrite} from '../../store/api';
import {layout} from '../../styles';
import {ActionMenu} from '../action-menu';
import {IconButton} from '../button';
import {useSaveReply} from '../files/use-save-reply';
import {AdjustDialog, type HeldBalance} from './adjust-dialog';
import {AdvanceDialog} from './advance-dialog';
import {GapsDialog} from './gaps-dialog';

const dialogs = {
  adjust: AdjustDialog,
  advance: AdvanceDialog,
  gaps: GapsDialog,
};

interface BalanceActions {
  buttonsFor: (row: HeldBalance) => ReactNode;
  /** To be drawn by the caller. */
  dialog: ReactNode;
}

/** What HR can do with a row of the Balances page. */
export function useBalanceActions(): BalanceActions {
  const {t} = useTranslation();
  const go = useGo();
  const confirm = useConfirm();
  const toast = useToast();
  const [dialog, setDialog] = useState<ReactNode>(null);
  const [saveRegister] = useSaveReply(leaveRecordApi.register);
  const [saveStatement] = useSaveReply(leaveRecordApi.statement);
  const [send] = useWrite(leaveBalanceApi.payOut);
  const [payOut] = useAction(async (row: HeldBalance) => {
    const {membership_id, display_name: name} = row;
    const sure = await confirm({
      title: t('leaveAdmin.papers.payOut'),
      message: t('leaveAdmin.papers.payOutMessage', {name}),
      confirmLabel: t('leaveAdmin.papers.payOut'),
    });
    if (sure) {
      await send({membership_id});
      toast.show(t('leaveAdmin.papers.paidOut', {name}));
    }
  });

  const buttonsFor = (row: HeldBalance): ReactNode => {
    const {membership_id, leave_type_id, year, display_name: name} = row;
    const open = (kind: keyof typeof dialogs) => (): void => {
      const Chosen = dialogs[kind];
      setDialog(<Chosen balance={row} onDismiss={() => setDialog(null)} />);
    };
    const isLeaver = row.leaving_date !== null;
    return (
      <View style={layout.row}>
        <IconButton
          icon="book-open-outline"
          label={t('leaveAdmin.balances.ledgerOf', {name})}
          onPress={() =>
            go.to('LeaveLedger', {membership_id, leave_type_id, year})
          }
        />
        <IconButton
          icon="plus-minus-variant"
          label={t('leaveAdmin.balances.adjustFor', {name})}
          onPress={open('adjust')}
        />
        <ActionMenu
          label={t('leaveAdmin.balances.moreFor', {name})}
          actions={[
            row.active && {
              icon: 'calendar-arrow-left',
              label: t('leaveAdmin.advance.action'),
              onPress: open('advance'),
            },
            {
              icon: 'calendar-remove-outline',
              label: t('leaveAdmin.gaps.action'),
              onPress: open('gaps'),
            },
            {
              icon: 'file-pdf-box',
              label: t('leaveAdmin.papers.pdf'),
              onPress: () => saveRegister({membership_id, format: 'pdf'}),
            },
            {
              icon: 'file-excel-outline',
              label: t('leaveAdmin.papers.xlsx'),
              onPress: () => saveRegister({membership_id, format: 'xlsx'}),
            },
            isLeaver && {
              icon: 'file-sign',
              label: t('leaveAdmin.papers.statement'),
              onPress: () => saveStatement({id: membership_id}),
            },
            isLeaver && {
              icon: 'cash-check',
              label: t('leaveAdmin.papers.payOut'),
              onPress: () => payOut(row),
            },
          ]}
        />
      </View>
    );
  };
  return {buttonsFor, dialog};
}
