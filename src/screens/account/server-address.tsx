import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EntryFrame} from '../../components/account/entry-frame';
import {Button} from '../../components/button';
import {describeError} from '../../components/describe-error';
import {TextBox} from '../../components/form/text-field';
import {useAction} from '../../hooks/use-action';
import {useAppDispatch} from '../../store';
import {setServerAddress} from '../../store/session';

export default function ServerAddress(): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [address, setAddress] = useState('');
  const [error, setError] = useState<string>();
  const [connect, busy] = useAction(() =>
    dispatch(setServerAddress(address)).catch(thrown =>
      setError(describeError(thrown)),
    ),
  );
  return (
    <EntryFrame
      screen="ServerAddress"
      icon="server-network"
      title={t('account.server.title')}
      hint={t('account.server.hint')}>
      <TextBox
        label={t('account.screens.ServerAddress.title')}
        placeholder={t('account.server.example')}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        value={address}
        error={error}
        onChangeText={setAddress}
        onSubmitEditing={() => connect()}
      />
      <Button mode="contained" busy={busy} onPress={() => connect()}>
        {t('account.server.connect')}
      </Button>
    </EntryFrame>
  );
}
