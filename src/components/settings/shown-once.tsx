import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import {useToast} from '../../context/feedback';
import {useAction} from '../../hooks/use-action';
import {passOnLink} from '../../services/pass-on-link';
import {Button} from '../button';
import {Card} from '../card';
import {Text} from '../text';

interface Props {
  title: string;
  hint: string;
  secret: string;
  onDone: () => void;
}

/** A secret that the server will not give again. It is a card, so that a stray tap cannot close it. */
export function ShownOnce({title, hint, secret, onDone}: Props): ReactNode {
  const {t} = useTranslation();
  const toast = useToast();
  const [passOn] = useAction(async () => {
    if ((await passOnLink(secret)) === 'copied') {
      toast.show(t('security.copied'));
    }
  });
  return (
    <Card
      title={title}
      actions={
        <>
          <Button icon="content-copy" onPress={() => passOn()}>
            {t(Platform.OS === 'web' ? 'security.copy' : 'security.share')}
          </Button>
          <Button mode="contained" onPress={onDone}>
            {t('security.kept')}
          </Button>
        </>
      }>
      <Text variant="bodyMedium">{hint}</Text>
      <Text selectable variant="bodyLarge" style={styles.secret}>
        {secret}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  secret: {fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'})},
});
