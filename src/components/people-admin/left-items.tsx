import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  leftKindNames,
  type LeftItem,
  type LeftKind,
} from '../../../contract/leaving.ts';
import {useLanguage} from '../../context/language';
import {space} from '../../styles';
import {Button} from '../button';
import {Muted, Text} from '../text';

const shownAtFirst = 4;

/** The titles of one kind, under its name and count. Without any it draws nothing. */
export function LeftItems({
  kind,
  among,
}: {
  kind: LeftKind;
  among: LeftItem[];
}): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  const [limit, setLimit] = useState(shownAtFirst);
  const items = among.filter(item => item.kind === kind);
  const count = items.length;
  return count === 0 ? null : (
    <View style={styles.list}>
      <Text variant="titleSmall">{`${leftKindNames[kind][language]} (${count})`}</Text>
      {items.slice(0, limit).map(({title}, index) => (
        <Muted key={index} variant="bodyMedium">
          {title[language]}
        </Muted>
      ))}
      {count > limit ? (
        <Button compact onPress={() => setLimit(Infinity)}>
          {t('leaving.showAll', {count})}
        </Button>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: space.xs, alignItems: 'flex-start'},
});
