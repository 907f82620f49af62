import {
  createContext,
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
  const feedback = useMemo((): Feedback => {
    const show: Feedback['show'] = (text, action) =>
      setToast(last => ({text, action, key: (last?.key ?? 0) + 1}));
    return {
      show,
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
          wrapperStyle={styles.aboveBottomBar}
          contentStyle={styles.text}
          style={styles.toast}>
          {toast.text}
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

export function useToast(): Pick<Feedback, 'show' | 'showError'> {
  return useFeedback();
}

const styles = StyleSheet.create({
  aboveBottomBar: {bottom: 76, alignItems: 'center', paddingHorizontal: 8},
  text: {minWidth: 0},
  toast: {width: '100%', maxWidth: 560},
});
