import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './button';
import {describeError} from './describe-error';
import {Dialog} from './dialog';
import {TextBox} from './form/text-field';
import {useConfirmDiscard} from './form/use-leave-guard';
import {Text} from './text';

interface Props {
  title: string;
  message?: string;
  label?: string;
  confirmLabel: string;
  danger?: boolean;
  /** The dialog closes when this succeeds, and shows what it throws. */
  onConfirm: (reason: string) => unknown;
  onDismiss: () => void;
}

/** Asks for a reason, and cannot be confirmed without one. */
export function ReasonDialog({
  title,
  message,
  label,
  confirmLabel,
  danger,
  onConfirm,
  onDismiss,
}: Props): ReactNode {
  const {t} = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const [typed, setTyped] = useState('');
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();
  const reason = typed.trim();
  const confirm = async (): Promise<void> => {
    setBusy(true);
    try {
      await onConfirm(reason);
      onDismiss();
    } catch (thrown) {
      setError(describeError(thrown));
      setBusy(false);
    }
  };
  const dismiss = async (): Promise<void> => {
    if (!reason || (await confirmDiscard())) {
      onDismiss();
    }
  };
  return (
    <Dialog
      title={title}
      onDismiss={dismiss}
      actions={
        <>
          <Button onPress={dismiss}>{t('common.cancel')}</Button>
          <Button
            mode="contained"
            danger={danger}
            busy={busy}
            disabled={!reason}
            onPress={confirm}>
            {confirmLabel}
          </Button>
        </>
      }>
      {message ? <Text variant="bodyMedium">{message}</Text> : null}
      <TextBox
        autoFocus
        multiline
        label={label ?? t('common.reason')}
        // No `value`: it reaches a phone's dialog a render late, which moves the
        // cursor and repeats letters.
        onChangeText={setTyped}
        error={error}
      />
    </Dialog>
  );
}
