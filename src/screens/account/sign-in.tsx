import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EntryFrame} from '../../components/account/entry-frame';
import {PublicPrivacyNotice} from '../../components/account/privacy-notice';
import {Button} from '../../components/button';
import {Notice} from '../../components/notice';
import {Muted} from '../../components/text';
import {useAction} from '../../hooks/use-action';
import {useAppDispatch} from '../../store';
import {
  askForServerAddress,
  signIn,
  useServerAddress,
  useSignInProblem,
} from '../../store/session';
import {layout} from '../../styles';

export function SignIn(): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const problem = useSignInProblem();
  const server = useServerAddress();
  const [start, busy] = useAction(() => dispatch(signIn()));
  const [showsPrivacy, setShowsPrivacy] = useState(false);
  return (
    <EntryFrame
      screen="SignIn"
      title={t('common.appName')}
      hint={t('account.signIn.hint')}>
      {problem ? <Notice tone="warning" text={problem} /> : null}
      <Button mode="contained" busy={busy} onPress={() => start()}>
        {t('account.signIn.action')}
      </Button>
      {server.fixed ? null : (
        <>
          <Button onPress={() => dispatch(askForServerAddress())}>
            {t('account.server.change')}
          </Button>
          <Muted style={layout.centredText}>{server.address}</Muted>
        </>
      )}
      <Button onPress={() => setShowsPrivacy(true)}>
        {t('account.privacy.title')}
      </Button>
      {showsPrivacy ? (
        <PublicPrivacyNotice onDismiss={() => setShowsPrivacy(false)} />
      ) : null}
    </EntryFrame>
  );
}
