import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {accountApi, newPassword} from '../../../contract/accounts.ts';
import {saying} from '../../../contract/fields.ts';
import {useToast} from '../../context/feedback';
import {useWrite} from '../../store/api';
import {FormDialog, TextField, useEndpointForm} from '../form';

const typedTwice = accountApi.changePassword.input
  .extend({repeated: newPassword})
  .refine(
    ({password, repeated}) => password === repeated,
    saying(
      {en: 'The two passwords differ.', tr: 'Parolalar birbiriyle eşleşmiyor.'},
      'repeated',
    ),
  );

export function PasswordDialog({
  onDismiss,
}: {
  onDismiss: () => void;
}): ReactNode {
  const {t} = useTranslation();
  const toast = useToast();
  const [change] = useWrite(accountApi.changePassword);
  const form = useEndpointForm(typedTwice, {
    current_password: '',
    password: '',
    repeated: '',
  });
  const secret = {
    control: form.control,
    secureTextEntry: true,
    autoCapitalize: 'none',
    autoComplete: 'new-password',
  } as const;
  return (
    <FormDialog
      form={form}
      title={t('settings.password.change')}
      onDismiss={onDismiss}
      onSubmit={async ({current_password, password}) => {
        await change({current_password, password});
        toast.show(t('settings.password.changed'));
      }}>
      <TextField
        {...secret}
        name="current_password"
        autoComplete="current-password"
        label={t('settings.password.current')}
      />
      <TextField
        {...secret}
        name="password"
        label={t('settings.password.new')}
        hint={t('settings.password.hint', {least: newPassword.minLength})}
      />
      <TextField
        {...secret}
        name="repeated"
        label={t('settings.password.repeat')}
      />
    </FormDialog>
  );
}
