import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EntryFrame} from '../../components/account/entry-frame';
import {useSignOut} from '../../components/account/use-sign-out';
import {Button} from '../../components/button';
import {OrganisationList} from '../../components/organisation-list';
import {useMemberships} from '../../store/session';
import {cornerRadius} from '../../styles';
import {useAppTheme} from '../../themes';

export function OrganisationPicker(): ReactNode {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const signOut = useSignOut();
  const text = useMemberships().length > 0 ? 'picker' : 'noMembership';
  return (
    <EntryFrame
      screen="OrganisationPicker"
      icon="office-building-outline"
      title={t(`account.${text}.title`)}
      hint={t(`account.${text}.hint`)}>
      <View style={[styles.list, {backgroundColor: colors.surfaceVariant}]}>
        <OrganisationList />
      </View>
      <Button onPress={signOut}>{t('account.signOut.action')}</Button>
    </EntryFrame>
  );
}

const styles = StyleSheet.create({
  list: {borderRadius: cornerRadius, overflow: 'hidden'},
});
