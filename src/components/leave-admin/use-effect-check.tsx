import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {InputOf} from '../../../contract/endpoint.ts';
import {
  leaveEffectApi,
  type LeaveEffect,
} from '../../../contract/leave-effects.ts';
import {ApiError, useWrite} from '../../store/api';
import {EffectDialog, type Question} from './effect-dialog';

type Change = InputOf<typeof leaveEffectApi.preview>;

interface EffectCheck {
  /** Shows whose balance would change, if anyone's, and says whether to go on. */
  agrees: (change: Change, question?: Question) => Promise<boolean>;
  /** The same inside a form: going back throws, which keeps the form open. */
  check: (change: Change, question?: Question) => Promise<LeaveEffect>;
  /** To be drawn by the caller. */
  dialog: ReactNode;
}

export function useEffectCheck(): EffectCheck {
  const {t} = useTranslation();
  const [preview] = useWrite(leaveEffectApi.preview);
  const [dialog, setDialog] = useState<ReactNode>(null);

  const ask = async (
    change: Change,
    question: Question = {},
  ): Promise<LeaveEffect | undefined> => {
    const effect = await preview(change);
    const {changes, recounted} = effect;
    if (changes.length + recounted === 0 && !question.warning?.(effect)) {
      return effect;
    }
    const yes = await new Promise<boolean>(answer =>
      setDialog(<EffectDialog {...question} effect={effect} answer={answer} />),
    );
    setDialog(null);
    return yes ? effect : undefined;
  };

  return {
    dialog,
    agrees: async (...given) => Boolean(await ask(...given)),
    async check(...given) {
      const effect = await ask(...given);
      if (!effect) {
        const message = t('leaveAdmin.effect.notSaved');
        throw new ApiError('cancelled', {code: 'cancelled', message});
      }
      return effect;
    },
  };
}
