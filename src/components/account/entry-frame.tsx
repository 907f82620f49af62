import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {Avatar, Text} from 'react-native-paper';
import {SafeAreaView} from 'react-native-safe-area-context';
import {
  chooseLanguage,
  languageNames,
  useLanguage,
} from '../../context/language';
import {layout, space} from '../../styles';
import {Button} from '../button';
import {HelpButton} from '../help-button';
import {Muted} from '../text';

interface Props {
  /** Whose help the "?" opens. */
  screen: string;
  icon: string;
  title: string;
  hint: string;
  children: ReactNode;
}

/** The frame of the steps before an organisation is open. */
export function EntryFrame({
  screen,
  icon,
  title,
  hint,
  children,
}: Props): ReactNode {
  const other = useLanguage() === 'tr' ? 'en' : 'tr';
  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={layout.fill}>
      <SafeAreaView style={layout.fill}>
        <View style={styles.bar}>
          <Button icon="translate" onPress={() => chooseLanguage(other)}>
            {languageNames[other]}
          </Button>
          <HelpButton screen={screen} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.page}>
          <View style={styles.heading}>
            <Avatar.Icon icon={icon} size={80} style={styles.mark} />
            <Text
              role="heading"
              aria-level={1}
              variant="headlineSmall"
              style={styles.title}>
              {title}
            </Text>
            <Muted variant="bodyLarge" style={layout.centredText}>
              {hint}
            </Muted>
          </View>
          {children}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: space.sm,
  },
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: space.md,
    padding: space.xl,
    paddingBottom: 80,
  },
  heading: {alignItems: 'center', gap: space.md, marginBottom: space.lg},
  mark: {borderRadius: 22, marginBottom: space.sm},
  title: {textAlign: 'center', fontWeight: '700'},
});
