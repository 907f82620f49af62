import {type ReactNode, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {type GestureResponderEvent, StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {InputOf} from '../../../../contract/endpoint.ts';
import {signatureSize, taskLogApi} from '../../../../contract/tasks-log.ts';
import type {Task} from '../../../../contract/tasks.ts';
import {useAppDispatch} from '../../../store';
import {addSignature} from '../../../store/tasks';
import {cornerRadius, layout} from '../../../styles';
import {useAppTheme} from '../../../themes';
import {Button} from '../../button';
import {
  FieldFrame,
  FormDialog,
  TextField,
  useBinding,
  useEndpointForm,
} from '../../form';
import {Muted} from '../../text';

const {width, height, maxLength} = signatureSize;

export function SignatureImage({drawing}: {drawing: string}): ReactNode {
  const {colors} = useAppTheme();
  return (
    <View aria-hidden style={styles.image}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path
          d={drawing}
          fill="none"
          stroke={colors.onSurface}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const within = (value: number, most: number): number =>
  Math.round(Math.min(most, Math.max(0, value)));

interface PadProps {
  value: string | undefined;
  onChange: (drawing: string) => void;
  error: string | undefined;
}

function SignaturePad({value = '', onChange, error}: PadProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const scale = useRef(1);
  // Touches arrive faster than the pad is drawn, so a stroke grows in here.
  const stroke = useRef({path: '', left: 0, top: 0});

  const pointOf = ({nativeEvent}: GestureResponderEvent): string => {
    const x = (nativeEvent.pageX - stroke.current.left) * scale.current;
    const y = (nativeEvent.pageY - stroke.current.top) * scale.current;
    return `${within(x, width)} ${within(y, height)}`;
  };
  const extend = (part: string): void => {
    const {path} = stroke.current;
    if (!path.endsWith(part) && path.length + part.length <= maxLength) {
      stroke.current.path += part;
      onChange(stroke.current.path);
    }
  };
  const begin = (event: GestureResponderEvent): boolean => {
    const {pageX, pageY, locationX, locationY} = event.nativeEvent;
    const [left, top] = [pageX - locationX, pageY - locationY];
    stroke.current = {path: value, left, top};
    extend(`M${pointOf(event)}L${pointOf(event)}`);
    // On Android, this keeps the dialog from scrolling under the finger.
    return true;
  };

  return (
    <FieldFrame error={error}>
      <View
        role="img"
        aria-label={t('tasks.signature.pad')}
        style={[styles.pad, {borderColor: colors.outline}]}
        onLayout={event =>
          (scale.current = width / event.nativeEvent.layout.width)
        }
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={begin}
        onResponderMove={event => extend(`L${pointOf(event)}`)}>
        <SignatureImage drawing={value} />
      </View>
      <View style={layout.row}>
        <Muted style={layout.fill}>{t('tasks.signature.hint')}</Muted>
        <Button compact disabled={!value} onPress={() => onChange('')}>
          {t('common.clear')}
        </Button>
      </View>
    </FieldFrame>
  );
}

interface Props {
  task: Task;
  onSigned: () => void;
  onDismiss: () => void;
}

export function SignatureDialog({task, onSigned, onDismiss}: Props): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const form = useEndpointForm(taskLogApi.sign, {
    task_id: task.id,
    signer_name: '',
    drawing: '',
  });
  const {control} = form;
  const pad = useBinding<InputOf<typeof taskLogApi.sign>, string>({
    control,
    name: 'drawing',
  });
  return (
    <FormDialog
      {...{form, onDismiss}}
      title={t('tasks.signature.title')}
      onSubmit={values => {
        dispatch(addSignature(task, taskLogApi.sign.input.parse(values)));
        onSigned();
      }}>
      <TextField
        control={control}
        name="signer_name"
        autoCapitalize="words"
        label={t('tasks.signature.name')}
      />
      <SignaturePad {...pad} />
    </FormDialog>
  );
}

/** A browser would otherwise scroll the page, or select text, while one signs. */
const noPanning = {touchAction: 'none', userSelect: 'none'} as object;

const styles = StyleSheet.create({
  image: {width: '100%', aspectRatio: width / height, pointerEvents: 'none'},
  pad: {borderWidth: 1, borderRadius: cornerRadius, ...noPanning},
});
