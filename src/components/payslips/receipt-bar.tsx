import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import * as z from 'zod';
import {requiredText} from '../../../contract/fields.ts';
import {
  notASignature,
  payslipApi,
  payslipLimits,
  receiptWording,
  type Payslip,
} from '../../../contract/payslips.ts';
import {useLanguage} from '../../context/language';
import {useAction} from '../../hooks/use-action';
import {useFormat} from '../../hooks/use-format';
import {useWrite} from '../../store/api';
import {layout} from '../../styles';
import {Button} from '../button';
import {Dialog} from '../dialog';
import {FormDialog, TextField, useEndpointForm} from '../form';
import {Notice} from '../notice';
import {Muted, Text} from '../text';

interface Props {
  payslip: Payslip;
}

const objectionForm = z.object({
  objection: requiredText(payslipLimits.objectionLength),
});

function ObjectionDialog({
  payslip: {id},
  onDismiss,
}: Props & {onDismiss: () => void}): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  const [acknowledge] = useWrite(payslipApi.acknowledge);
  const form = useEndpointForm(objectionForm, {objection: ''});
  return (
    <FormDialog
      form={form}
      title={t('payslips.receipt.objectTitle')}
      submitLabel={t('payslips.receipt.send')}
      onDismiss={onDismiss}
      onSubmit={async ({objection}) => {
        await acknowledge({id, objection});
      }}>
      <Text variant="bodyMedium">{receiptWording[language]}</Text>
      <TextField
        control={form.control}
        name="objection"
        label={t('payslips.receipt.objection')}
        multiline
      />
      <Muted variant="bodyMedium">{t('payslips.receipt.objectHint')}</Muted>
    </FormDialog>
  );
}

function Question({payslip}: Props): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  const [objecting, setObjecting] = useState(false);
  const [send] = useWrite(payslipApi.acknowledge);
  const [acknowledge, busy] = useAction(async () => {
    await send({id: payslip.id});
  });
  return (
    <>
      {payslip.corrected && (
        <Notice tone="warning" text={t('payslips.receipt.correction')} />
      )}
      <Text variant="bodyMedium">{receiptWording[language]}</Text>
      <View style={layout.row}>
        <Button
          mode="outlined"
          compact
          style={layout.fill}
          onPress={() => setObjecting(true)}>
          {t('payslips.receipt.object')}
        </Button>
        <Button
          mode="contained"
          compact
          style={layout.fill}
          busy={busy}
          onPress={() => acknowledge()}>
          {t('payslips.receipt.acknowledge')}
        </Button>
      </View>
      {objecting && (
        <ObjectionDialog
          payslip={payslip}
          onDismiss={() => setObjecting(false)}
        />
      )}
    </>
  );
}

function Given({
  at,
  objection,
}: {
  at: string;
  objection: string | null;
}): ReactNode {
  const {t} = useTranslation();
  const when = useFormat().inline.dateTime(at);
  const [reading, setReading] = useState(false);
  const close = (): void => setReading(false);
  if (!objection) {
    return (
      <Notice tone="success" text={t('payslips.states.acknowledged', {when})} />
    );
  }
  return (
    <>
      <Notice
        tone="info"
        text={t('payslips.states.objected', {when})}
        action={{
          label: t('payslips.receipt.read'),
          onPress: () => setReading(true),
        }}
      />
      {reading && (
        <Dialog
          title={t('payslips.receipt.objection')}
          onDismiss={close}
          actions={<Button onPress={close}>{t('common.close')}</Button>}>
          <Text>{objection}</Text>
        </Dialog>
      )}
    </>
  );
}

/** Under an open payslip: asks its owner to acknowledge it, and then shows that they have. */
export function ReceiptBar({payslip}: Props): ReactNode {
  const {acknowledged_at, objection} = payslip;
  const language = useLanguage();
  return (
    <>
      {acknowledged_at ? (
        <Given at={acknowledged_at} objection={objection} />
      ) : (
        <Question payslip={payslip} />
      )}
      <Muted>{notASignature[language]}</Muted>
    </>
  );
}
