import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {notASignature, payslipApi} from '../../../contract/payslips.ts';
import {useToast} from '../../context/feedback';
import {useLanguage} from '../../context/language';
import {useAction} from '../../hooks/use-action';
import {useWrite} from '../../store/api';
import {Button} from '../button';
import {Muted} from '../text';

export function ReminderBar({
  period,
  waiting,
}: {
  period: string;
  waiting: number;
}): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  const toast = useToast();
  const [send] = useWrite(payslipApi.remind);
  const [remind, busy] = useAction(async () => {
    const {reminded: count} = await send({period});
    toast.show(
      count > 0
        ? t('payslips.month.reminded', {count})
        : t('payslips.month.nobodyReminded'),
    );
  });
  return (
    <>
      {waiting > 0 && (
        <Button
          mode="contained"
          icon="bell-ring-outline"
          busy={busy}
          onPress={() => remind()}>
          {t('payslips.month.remind')}
        </Button>
      )}
      <Muted>{notASignature[language]}</Muted>
    </>
  );
}
