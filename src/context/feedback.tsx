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
import {View} from 'react-native';
import {Portal} from 'react-native-paper';
import {Button} from '../components/button';
import {describeError} from '../components/describe-error';
import {Dialog} from '../components/dialog';
import {Coverable} from '../components/layers';
import {Text} from '../components/text';
import {Toast, type ToastContent} from '../components/toast';
import {secondTaps} from '../services/second-tap';
import {layout} from '../styles';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface Feedback {
  confirm: (question: Question) => Promise<boolean>;
  show: (text: string, action?: ToastContent['action']) => void;
  showError: (error: unknown) => void;
  hide: () => void;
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
  const [toast, setToast] = useState<ToastContent & {id: number}>();
  const [clearance, keepClear] = useState(0);
  const feedback = useMemo((): Feedback => {
    let shown = 0;
    const show: Feedback['show'] = (text, action) =>
      setToast({text, action, id: ++shown});
    return {
      show,
      keepClear,
      hide: () => setToast(undefined),
      showError: error => show(describeError(error)),
      confirm: question =>
        new Promise<boolean>(answer => setAsked({...question, answer})).finally(
          () => setAsked(undefined),
        ),
    };
  }, []);
  // Portals are drawn inside the provider, so that dialogs can use it too.
  const page = useMemo(
    () => (
      <Portal.Host>
        <Coverable>{children}</Coverable>
        {asked ? <QuestionDialog {...asked} /> : null}
      </Portal.Host>
    ),
    [children, asked],
  );
  return (
    <FeedbackContext value={feedback}>
      <View
        style={layout.fill}
        onStartShouldSetResponderCapture={secondTaps.shouldCapture}>
        {page}
        <Toast toast={toast} clearance={clearance} />
      </View>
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

export function useToast(): Pick<Feedback, 'show' | 'showError' | 'hide'> {
  return useFeedback();
}
