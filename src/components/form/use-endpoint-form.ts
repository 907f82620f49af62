import {useRef, useState} from 'react';
import {
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import type {Language} from '../../../contract/language.ts';
import {checkInput, type FieldProblems} from '../../../contract/validation.ts';
import {useLanguage} from '../../context/language';
import {toApiError} from '../../store/api';
import {describeError} from '../describe-error';
import {settleBlanks} from './blanks';
import {useLeaveGuard} from './use-leave-guard';

/** `began` is what the form held when it opened or was last saved: an edit's `base`. */
export type Save<Values> = (values: Values, began: Values) => unknown;

export type EndpointForm<Values extends FieldValues> = UseFormReturn<Values> & {
  /** Validates, runs `save`, and shows whatever it throws. */
  submit: (save: Save<Values>) => Promise<void>;
  /** Why the last attempt failed, for the place above the button. */
  refusal: string | undefined;
};

function resolverFor<Values extends FieldValues>(
  schema: z.ZodType,
  language: Language,
  fieldNames: Set<string>,
): Resolver<Values> {
  return (typed, _context, {names = []}) => {
    names.forEach(name => fieldNames.add(name));
    const values = settleBlanks(schema, typed);
    const checked = checkInput(schema, values, language);
    if (checked.ok) {
      return {values, errors: {}};
    }
    const errors: FieldErrors<Values> = {};
    for (const [name, message] of Object.entries(checked.fields)) {
      set(errors, name || 'whole', {type: 'rule', message});
    }
    return {values: {}, errors};
  };
}

/** A form that checks its input as the server will, with the same messages. */
export function useEndpointForm<Values extends FieldValues>(
  source: z.ZodType<unknown, Values> | {input: z.ZodType<unknown, Values>},
  defaults: NoInfer<DefaultValues<Values>>,
): EndpointForm<Values> {
  const schema = 'safeParse' in source ? source : source.input;
  const {t} = useTranslation();
  const language = useLanguage();
  const [refusal, setRefusal] = useState<string>();
  const saving = useRef(false);
  // The fields on the screen. The form names them to its resolver at each submit.
  const [fieldNames] = useState(() => new Set<string>());
  const form = useForm<Values>({
    defaultValues: defaults,
    resolver: resolverFor(schema, language, fieldNames),
  });
  useLeaveGuard(form.formState.isDirty, saving);

  // A problem with a field that the screen does not show is spelt out.
  const summarise = (problems: FieldProblems): string =>
    Object.entries(problems)
      .filter(([name]) => !fieldNames.has(name))
      .map(([, message]) => message)
      .join(' ') || t('common.form.checkFields');

  const showRefusal = (error: unknown): void => {
    const problems = Object.entries(toApiError(error).fields);
    const shown = problems.filter(([name]) => fieldNames.has(name));
    for (const [name, message] of shown) {
      form.setError(name as Path<Values>, {type: 'server', message});
    }
    const allShown = shown.length > 0 && shown.length === problems.length;
    setRefusal(allShown ? t('common.form.checkFields') : describeError(error));
  };

  const submit: EndpointForm<Values>['submit'] = async save => {
    if (saving.current) {
      return;
    }
    saving.current = true;
    setRefusal(undefined);
    try {
      await form.handleSubmit(
        async values => {
          const began = form.formState.defaultValues as Values;
          await save(values, settleBlanks(schema, began));
          form.reset(form.getValues());
        },
        () => {
          const values = settleBlanks(schema, form.getValues());
          const checked = checkInput(schema, values, language);
          setRefusal(summarise(checked.ok ? {} : checked.fields));
        },
      )();
    } catch (error) {
      showRefusal(error);
    } finally {
      saving.current = false;
    }
  };

  const isCorrected =
    refusal === t('common.form.checkFields') &&
    Object.keys(form.formState.errors).length === 0;
  return {...form, submit, refusal: isCorrected ? undefined : refusal};
}
