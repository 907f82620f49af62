import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {languages} from '../../../contract/language.ts';
import {version} from '../../../package.json';
import {useSignOut} from '../../components/account/use-sign-out';
import {ChoiceRow, Row, RowGroup} from '../../components/rows';
import {Screen} from '../../components/screen';
import {Muted} from '../../components/text';
import {
  chooseLanguage,
  languageNames,
  useLanguage,
} from '../../context/language';
import {themeModes, useThemeChoice} from '../../context/theme';
import {useAccount} from '../../store/session';

export default function Settings(): ReactNode {
  const {t} = useTranslation();
  const shown = useLanguage();
  const theme = useThemeChoice();
  const {login} = useAccount();
  const signOut = useSignOut();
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
      <RowGroup title={t('settings.account')}>
        <Row
          icon="logout"
          title={t('account.signOut.action')}
          description={login}
          onPress={signOut}
        />
      </RowGroup>
      <RowGroup title={t('settings.about')}>
        <Row
          title={t('settings.version')}
          right={<Muted variant="bodyMedium">{version}</Muted>}
        />
      </RowGroup>
    </Screen>
  );
}
