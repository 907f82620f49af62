import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  payslipBatchApi,
  type PayslipBatch,
} from '../../../contract/payslip-batches.ts';
import {useAction} from '../../hooks/use-action';
import {useWrite} from '../../store/api';
import {space} from '../../styles';
import {Button} from '../button';
import {useSaveReply} from '../files/use-save-reply';
import {Text} from '../text';

interface Props {
  batch: PayslipBatch;
}

export function SuggestionsOffer({
  batch: {id, revision, suggested: count},
}: Props): ReactNode {
  const {t} = useTranslation();
  const [send] = useWrite(payslipBatchApi.confirmSuggestions);
  const [confirm, busy] = useAction(async () => {
    await send({id, revision});
  });
  return (
    <View style={styles.offer}>
      <Text variant="bodyMedium">{t('payslips.preview.suggestedText')}</Text>
      <Button
        mode="outlined"
        icon="check-all"
        busy={busy}
        onPress={() => confirm()}>
        {t('payslips.preview.confirm', {count})}
      </Button>
    </View>
  );
}

export function PrintOffer({
  batch: {id, unreachable: count},
}: Props): ReactNode {
  const {t} = useTranslation();
  const [save, busy] = useSaveReply(payslipBatchApi.printout);
  return (
    <View style={styles.offer}>
      <Text variant="bodyMedium">{t('payslips.preview.unreachableText')}</Text>
      <Button
        mode="outlined"
        icon="printer-outline"
        busy={busy}
        onPress={() => save({id})}>
        {t('payslips.preview.print', {count})}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    alignItems: 'flex-start',
  },
});
