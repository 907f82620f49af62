import {type FieldValues, type UseFormReturn, useWatch} from 'react-hook-form';
import {useDraft} from '../../hooks/use-draft';

/** Brings what was typed back after the app was killed. `Form` does this itself. */
export function useFormDraft<Values extends FieldValues>({
  control,
  formState,
  reset,
}: UseFormReturn<Values>): void {
  const values = useWatch({control}) as Values;
  const began = formState.defaultValues as Values;
  useDraft(
    // A screen may show different forms in turn.
    `form ${Object.keys(began).join()}`,
    formState.isDirty ? {began, values} : undefined,
    draft => {
      // An edit still starts from the old record, so that a clash is noticed.
      reset(draft.began);
      reset(draft.values, {keepDefaultValues: true});
    },
  );
}
