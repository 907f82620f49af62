import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, Linking, Platform, StyleSheet} from 'react-native';
import {
  secondFactorApi,
  type SecondFactorKey,
} from '../../../contract/second-factor.ts';
import {useToast} from '../../context/feedback';
import {useWrite} from '../../store/api';
import {layout} from '../../styles';
import {Button} from '../button';
import {FormDialog, TextField, useEndpointForm} from '../form';
import {Text} from '../text';

const codeInput = {
  name: 'code',
  autoComplete: 'one-time-code',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

interface TurnOnProps {
  offered: SecondFactorKey;
  hasPassword: boolean;
  onTurnedOn: (recoveryCodes: string[]) => void;
  onDismiss: () => void;
}

export function TurnOnDialog({
  offered: {secret, uri, qr_code},
  hasPassword,
  onTurnedOn,
  onDismiss,
}: TurnOnProps): ReactNode {
  const {t} = useTranslation();
  const toast = useToast();
  const [turnOn] = useWrite(secondFactorApi.turnOn);
  const form = useEndpointForm(secondFactorApi.turnOn, {
    secret,
    code: '',
    password: '',
  });
  const openApp = (): void =>
    void Linking.openURL(uri).catch(() =>
      toast.show(t('security.factor.noApp')),
    );
  return (
    <FormDialog
      form={form}
      title={t('security.factor.setUp')}
      submitLabel={t('security.factor.turnOn')}
      onDismiss={onDismiss}
      onSubmit={async values =>
        onTurnedOn((await turnOn(values)).recovery_codes)
      }>
      <Text variant="bodyMedium">{t('security.factor.scan')}</Text>
      <Image
        source={{uri: qr_code}}
        accessibilityLabel={t('security.factor.qrCode')}
        style={styles.qrCode}
      />
      <Text selectable variant="bodyMedium" style={layout.centredText}>
        {secret.replace(/(.{4})(?=.)/g, '$1 ')}
      </Text>
      {Platform.OS === 'web' ? null : (
        <Button icon="open-in-new" onPress={openApp}>
          {t('security.factor.openApp')}
        </Button>
      )}
      <TextField
        {...codeInput}
        control={form.control}
        inputMode="numeric"
        label={t('security.factor.code')}
      />
      {hasPassword ? (
        <TextField
          secureTextEntry
          control={form.control}
          name="password"
          autoCapitalize="none"
          autoComplete="current-password"
          label={t('settings.password.current')}
        />
      ) : null}
    </FormDialog>
  );
}

interface CodeProps {
  action: string;
  onSubmit: (input: {code: string}) => Promise<unknown>;
  onDismiss: () => void;
}

/** Asks for a code before something about the second factor is changed. */
export function CodeDialog({
  action,
  onSubmit,
  onDismiss,
}: CodeProps): ReactNode {
  const {t} = useTranslation();
  const form = useEndpointForm(secondFactorApi.turnOff, {code: ''});
  return (
    <FormDialog
      form={form}
      title={action}
      submitLabel={action}
      onDismiss={onDismiss}
      onSubmit={onSubmit}>
      <TextField
        {...codeInput}
        control={form.control}
        label={t('security.factor.code')}
        hint={t('security.factor.codeHint')}
      />
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  qrCode: {width: 200, height: 200, alignSelf: 'center'},
});
