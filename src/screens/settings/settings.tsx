import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {languages} from '../../../contract/language.ts';
import {version} from '../../../package.json';
import {useSignOut} from '../../components/account/use-sign-out';
import {ChoiceRow, Row, RowGroup} from '../../components/rows';
import {Screen} from '../../components/screen';
import {PasswordDialog} from '../../components/settings/password-dialog';
import {PrivacyRow} from '../../components/settings/privacy-row';
import {Muted} from '../../components/text';
import {
  chooseLanguage,
  languageNames,
  useLanguage,
  useScreenText,
} from '../../context/language';
import {themeModes, useThemeChoice} from '../../context/theme';
import {type Destination, useGo} from '../../navigation/go';
import type {ScreenName} from '../../navigation/routes';
import {useAccount} from '../../store/session';

function ScreenRow({name, icon}: {name: ScreenName; icon: string}): ReactNode {
  const go = useGo();
  const {title} = useScreenText()(name);
  return (
    <Row
      icon={icon}
      title={title}
      onPress={() => go.to(...([name] as Destination))}
    />
  );
}

export default function Settings(): ReactNode {
  const {t} = useTranslation();
  const shown = useLanguage();
  const theme = useThemeChoice();
  const {login} = useAccount();
  const signOut = useSignOut();
  const [changingPassword, setChangingPassword] = useState(false);
  return (
    <Screen>
      <RowGroup title={t('settings.language')} role="radiogroup">
        {languages.map(language => (
          <ChoiceRow
            key={language}
            title={languageNames[language]}
            checked={language === shown}
            onPress={() => chooseLanguage(language)}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('settings.theme')} role="radiogroup">
        {themeModes.map(mode => (
          <ChoiceRow
            key={mode}
            title={t(`settings.themes.${mode}`)}
            checked={mode === theme.mode}
            onPress={() => theme.choose(mode)}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('settings.preferences')}>
        <ScreenRow name="NotificationSettings" icon="bell-outline" />
        <ScreenRow name="QuickTaskDefaults" icon="lightning-bolt-outline" />
      </RowGroup>
      <RowGroup title={t('settings.account')}>
        <Row
          icon="key-outline"
          title={t('settings.password.change')}
          onPress={() => setChangingPassword(true)}
        />
        <ScreenRow name="SecondFactor" icon="two-factor-authentication" />
        <ScreenRow name="Sessions" icon="devices" />
        <ScreenRow name="ApiTokens" icon="api" />
        <ScreenRow name="DeleteAccount" icon="account-remove-outline" />
        <Row
          icon="logout"
          title={t('account.signOut.action')}
          description={login}
          onPress={signOut}
        />
      </RowGroup>
      <RowGroup title={t('settings.about')}>
        <ScreenRow name="HelpTopics" icon="help-circle-outline" />
        <PrivacyRow />
        <Row
          icon="information-outline"
          title={t('settings.version')}
          right={<Muted variant="bodyMedium">{version}</Muted>}
        />
      </RowGroup>
      {changingPassword ? (
        <PasswordDialog onDismiss={() => setChangingPassword(false)} />
      ) : null}
    </Screen>
  );
}
