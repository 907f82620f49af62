import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../styles';
import {Button} from '../button';
import {Dialog} from '../dialog';
import {Notice} from '../notice';
import type {EndpointForm, Save} from './use-endpoint-form';
import {useFormDraft} from './use-form-draft';
import {useConfirmDiscard} from './use-leave-guard';

interface Props<Values extends FieldValues> {
  form: EndpointForm<Values>;
  /** Whatever it throws is shown, and the input is kept. */
  onSubmit: Save<Values>;
  submitLabel?: string;
  disabled?: boolean;
  children: ReactNode;
}

function SubmitButton<Values extends FieldValues>({
  form,
  onSubmit,
  submitLabel,
  disabled,
}: Props<Values>): ReactNode {
  const {t} = useTranslation();
  return (
    <Button
      mode="contained"
      busy={form.formState.isSubmitting}
      disabled={disabled}
      onPress={() => form.submit(onSubmit)}>
      {submitLabel ?? t('common.save')}
    </Button>
  );
}

function Fields<Values extends FieldValues>({
  form,
  children,
}: Props<Values>): ReactNode {
  return (
    <View style={styles.form}>
      {children}
      {form.refusal ? <Notice tone="danger" text={form.refusal} /> : null}
    </View>
  );
}

/** Fields, then the reason for a refusal, then the button. */
export function Form<Values extends FieldValues>(
  props: Props<Values>,
): ReactNode {
  useFormDraft(props.form);
  return (
    <View style={styles.form}>
      <Fields {...props} />
      <SubmitButton {...props} />
    </View>
  );
}

/** A short form in a dialog, which closes once `onSubmit` has succeeded. */
export function FormDialog<Values extends FieldValues>(
  props: Props<Values> & {title: string; onDismiss: () => void},
): ReactNode {
  const {form, title, onSubmit, onDismiss} = props;
  const {t} = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const dismiss = async (): Promise<void> => {
    if (!form.formState.isDirty || (await confirmDiscard())) {
      form.reset();
      onDismiss();
    }
  };
  const saveAndClose: Save<Values> = async (values, began) => {
    await onSubmit(values, began);
    onDismiss();
  };
  return (
    <Dialog
      title={title}
      onDismiss={dismiss}
      actions={
        <>
          <Button onPress={dismiss}>{t('common.cancel')}</Button>
          <SubmitButton {...props} onSubmit={saveAndClose} />
        </>
      }>
      <Fields {...props} />
    </Dialog>
  );
}

const styles = StyleSheet.create({form: {gap: space.lg}});
