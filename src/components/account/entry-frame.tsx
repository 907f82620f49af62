import type {ReactNode} from 'react';
import {
  Image,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import mark from '../../../assets/mark.png';
import {
  chooseLanguage,
  languageNames,
  useLanguage,
} from '../../context/language';
import {layout, space} from '../../styles';
import {Emblem} from '../avatar';
import {Button} from '../button';
import {HelpButton} from '../help-button';
import {Muted, Text} from '../text';

const markSize = 80;

interface Props {
  /** Whose help the "?" opens. */
  screen: string;
  /** The app's own mark, unless given. */
  icon?: string;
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
            {icon ? (
              <View style={styles.mark}>
                <Emblem icon={icon} size={markSize} />
              </View>
            ) : (
              <Image aria-hidden source={mark} style={styles.mark} />
            )}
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
  mark: {
    width: markSize,
    height: markSize,
    borderRadius: 18,
    marginBottom: space.sm,
  },
  title: {textAlign: 'center', fontWeight: '700'},
});
