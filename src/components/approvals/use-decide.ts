import {useTranslation} from 'react-i18next';
import {
  approvalApi,
  progressOf,
  type Verdict,
} from '../../../contract/approvals.ts';
import {useToast} from '../../context/feedback';
import {useWrite} from '../../store/api';
import {useOnline} from '../../store/connection';
import {useAction} from '../../hooks/use-action';

/** Decisions are never queued. Gives a check that says so when it fails. */
export function useConnectionCheck(): () => boolean {
  const {t} = useTranslation();
  const toast = useToast();
  const online = useOnline();
  return () => {
    if (!online) {
      toast.show(t('approvals.needsConnection'));
    }
    return online;
  };
}

/** Sends a decision on a step, and shows how it went. */
export function useDecide(
  onDecided?: () => void,
): [decide: (id: string, verdict: Verdict) => Promise<void>, busy: boolean] {
  const {t} = useTranslation();
  const toast = useToast();
  const isConnected = useConnectionCheck();
  const [send] = useWrite(approvalApi.decide);
  return useAction(async (id: string, verdict: Verdict) => {
    if (isConnected()) {
      const {
        status,
        steps,
        requester_name: name,
      } = await send({id, ...verdict});
      const outcome = status === 'pending' ? 'passedOn' : verdict.decision;
      toast.show(t(`approvals.done.${outcome}`, {name, ...progressOf(steps)}));
      onDecided?.();
    }
  });
}
