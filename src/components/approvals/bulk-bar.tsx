import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  approvalApi,
  maxDecisionsAtOnce,
  type PendingApproval,
  type Verdict,
} from '../../../contract/approvals.ts';
import {useToast} from '../../context/feedback';
import {useWrite} from '../../store/api';
import {layout} from '../../styles';
import {Button} from '../button';
import {Dialog} from '../dialog';
import {Notice} from '../notice';
import {ReasonDialog} from '../reason-dialog';
import {Text} from '../text';
import {useAction} from '../../hooks/use-action';
import {useConnectionCheck} from './use-decide';

interface Props {
  items: PendingApproval[];
  chosenIds: string[];
  onChoose: (ids: string[]) => void;
  onClose: () => void;
}

/** Decides the chosen steps together, and names each one that was refused. */
export function BulkBar({
  items,
  chosenIds,
  onChoose,
  onClose,
}: Props): ReactNode {
  const {t} = useTranslation();
  const toast = useToast();
  const isConnected = useConnectionCheck();
  const [send] = useWrite(approvalApi.decideMany);
  const [rejecting, setRejecting] = useState(false);
  const [refusals, setRefusals] = useState<string[]>([]);
  const chosen = items.filter(item => chosenIds.includes(item.id));
  const count = chosen.length;

  const decideAll = async (verdict: Verdict): Promise<void> => {
    const {results} = await send({...verdict, ids: chosen.map(({id}) => id)});
    const refused = results.flatMap(({refusal}, index) =>
      refusal ? `${chosen[index]?.requester_name}: ${refusal.message}` : [],
    );
    setRefusals(refused);
    const outcomes = (['approved', 'rejected', 'pending'] as const).flatMap(
      status => {
        const those = results.filter(result => result.status === status);
        return those.length > 0
          ? t(`approvals.bulk.${status}`, {count: those.length})
          : [];
      },
    );
    if (outcomes.length > 0) {
      toast.show(outcomes.join(' '));
    }
    if (refused.length === 0) {
      onClose();
    }
  };
  const [approve, busy] = useAction(
    () => isConnected() && decideAll({decision: 'approved'}),
  );
  const chooseAll = (): void =>
    onChoose(items.slice(0, maxDecisionsAtOnce).map(({id}) => id));

  return (
    <>
      <View style={layout.wrap}>
        <Text variant="titleSmall" style={layout.fill}>
          {t('approvals.bulk.chosen', {count})}
        </Text>
        <Button compact onPress={chooseAll}>
          {t('approvals.bulk.all')}
        </Button>
        <Button compact onPress={onClose}>
          {t('common.cancel')}
        </Button>
      </View>
      <View style={layout.row}>
        <Button
          danger
          mode="outlined"
          style={layout.fill}
          disabled={count === 0 || busy}
          onPress={() => setRejecting(isConnected())}>
          {t('approvals.reject')}
        </Button>
        <Button
          mode="contained"
          style={layout.fill}
          disabled={count === 0}
          busy={busy}
          onPress={() => approve()}>
          {t('approvals.approve')}
        </Button>
      </View>
      {rejecting ? (
        <ReasonDialog
          danger
          title={t('approvals.bulk.rejectTitle', {count})}
          confirmLabel={t('approvals.reject')}
          onConfirm={reason => decideAll({decision: 'rejected', reason})}
          onDismiss={() => setRejecting(false)}
        />
      ) : null}
      {refusals.length > 0 ? (
        <Dialog
          title={t('approvals.bulk.refused', {count: refusals.length})}
          onDismiss={onClose}
          actions={<Button onPress={onClose}>{t('common.close')}</Button>}>
          {refusals.map((text, index) => (
            <Notice key={index} tone="warning" text={text} />
          ))}
        </Dialog>
      ) : null}
    </>
  );
}
