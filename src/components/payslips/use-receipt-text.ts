import {useTranslation} from 'react-i18next';
import {stateOfReceipt} from '../../../contract/payslips.ts';
import {useFormat} from '../../hooks/use-format';

type Times = Parameters<typeof stateOfReceipt>[0];

/** "Acknowledged today 09:30", with any objection on a line of its own. */
export function useReceiptText(): (
  receipt: Times,
  before?: (string | false | null)[],
) => string {
  const {t} = useTranslation();
  const format = useFormat();
  return (receipt, before = []) => {
    const at = receipt.acknowledged_at ?? receipt.opened_at;
    const state = t(`payslips.states.${stateOfReceipt(receipt)}`, {
      when: at && format.inline.dateTime(at),
    });
    const line = [...before, state].filter(Boolean).join(' · ');
    return receipt.objection ? `${line}\n“${receipt.objection}”` : line;
  };
}
