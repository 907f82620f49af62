import {useFocusEffect} from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Portal, Snackbar, Text} from 'react-native-paper';
import {Button} from '../components/button';
import {describeError} from '../components/describe-error';
import {Dialog} from '../components/dialog';
import {useKeyboardHeight} from '../components/use-keyboard-height';
import {useAppTheme} from '../themes';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface Toast {
  text: string;
  action?: {label: string; onPress: () => void};
}

interface Feedback {
  confirm: (question: Question) => Promise<boolean>;
  show: (text: string, action?: Toast['action']) => void;
  showError: (error: unknown) => void;
  /** How much of the screen's lower edge a toast must leave uncovered. */
  keepClear: (height: number) => void;
}

type Asked = Question & {answer: (yes: boolean) => void};

const FeedbackContext = createContext<Feedback | undefined>(undefined);

function QuestionDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  answer,
}: Asked): ReactNode {
  const {t} = useTranslation();
  return (
    <Dialog
      title={title}
      onDismiss={() => answer(false)}
      actions={
        <>
          <Button onPress={() => answer(false)}>
            {cancelLabel ?? t('common.cancel')}
          </Button>
          <Button mode="contained" danger={danger} onPress={() => answer(true)}>
            {confirmLabel}
          </Button>
        </>
      }>
      {message ? <Text variant="bodyMedium">{message}</Text> : null}
    </Dialog>
  );
}

export function FeedbackProvider({children}: {children: ReactNode}): ReactNode {
  const [asked, setAsked] = useState<Asked>();
  const [toast, setToast] = useState<Toast & {key: number}>();
  const [clearance, keepClear] = useState(0);
  const keyboard = useKeyboardHeight();
  const {colors} = useAppTheme();
  const feedback = useMemo((): Feedback => {
    const show: Feedback['show'] = (text, action) =>
      setToast(last => ({text, action, key: (last?.key ?? 0) + 1}));
    return {
      show,
      keepClear,
      showError: error => show(describeError(error)),
      confirm: question =>
        new Promise<boolean>(answer => setAsked({...question, answer})).finally(
          () => setAsked(undefined),
        ),
    };
  }, []);
  return (
    <FeedbackContext value={feedback}>
      {/* Portals are drawn here, so that their content can ask and tell too. */}
      <Portal.Host>
        {children}
        {asked ? <QuestionDialog {...asked} /> : null}
      </Portal.Host>
      {toast ? (
        <Snackbar
          key={toast.key}
          visible
          duration={toast.action ? 8000 : 5000}
          action={toast.action}
          onDismiss={() => setToast(now => (now === toast ? undefined : now))}
          wrapperStyle={[styles.wrapper, {bottom: clearance + keyboard}]}
          contentStyle={styles.text}
          style={styles.toast}>
          <Text variant="bodyMedium" style={{color: colors.inverseOnSurface}}>
            {toast.text}
          </Text>
        </Snackbar>
      ) : null}
    </FeedbackContext>
  );
}

function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) {
    throw new Error('FeedbackProvider is missing');
  }
  return feedback;
}

export function useConfirm(): Feedback['confirm'] {
  return useFeedback().confirm;
}

/** Keeps toasts above the buttons of the screen that is showing. */
export function useToastClearance(height: number): void {
  const {keepClear} = useFeedback();
  useFocusEffect(useCallback(() => keepClear(height), [keepClear, height]));
}

export function useToast(): Pick<Feedback, 'show' | 'showError'> {
  return useFeedback();
}

const styles = StyleSheet.create({
  wrapper: {alignItems: 'center', paddingHorizontal: 8},
  text: {minWidth: 0},
  toast: {width: '100%', maxWidth: 560},
});
