import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {cornerRadius, layout, space} from '../styles';
import {useAppTheme} from '../themes';
import {Button} from './button';
import {Dialog} from './dialog';
import {Icon} from './icon';
import {Muted, Text} from './text';
import {Touchable} from './touchable';

/** A field that two people changed, with both values in words. */
export interface Clash {
  name: string;
  label: string;
  mine: string;
  theirs: string;
}

const sides = ['theirs', 'mine'] as const;

type Side = (typeof sides)[number];

interface VersionProps {
  side: Side;
  text: string;
  checked: boolean;
  onPress: () => void;
}

/** Shows the whole text, however long, since the difference may be at its end. */
function Version({side, text, checked, onPress}: VersionProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const color = checked ? colors.primary : colors.outline;
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      onPress={onPress}
      style={[styles.version, {borderColor: color}]}>
      <View style={layout.row}>
        <Icon
          source={checked ? 'check-circle' : 'circle-outline'}
          size={24}
          color={color}
        />
        <View style={layout.fill}>
          <Muted>{t(`common.clash.${side}`)}</Muted>
          <Text variant="bodyLarge">{text || t('common.clash.empty')}</Text>
        </View>
      </View>
    </Touchable>
  );
}

interface Props {
  clashes: Clash[];
  onAnswer: (keptAsSaved: string[] | undefined) => void;
}

/** Nothing is chosen at first, so that neither value is lost to a hasty tap. */
export function ClashDialog({clashes, onAnswer}: Props): ReactNode {
  const {t} = useTranslation();
  const [chosen, setChosen] = useState<Record<string, Side>>({});
  const names = clashes.map(clash => clash.name);
  const cancel = (): void => onAnswer(undefined);
  return (
    <Dialog
      title={t('common.clash.title')}
      onDismiss={cancel}
      actions={
        <>
          <Button onPress={cancel}>{t('common.cancel')}</Button>
          <Button
            mode="contained"
            disabled={names.some(name => !chosen[name])}
            onPress={() =>
              onAnswer(names.filter(name => chosen[name] === 'theirs'))
            }>
            {t('common.clash.keep')}
          </Button>
        </>
      }>
      <Text variant="bodyMedium">{t('common.clash.intro')}</Text>
      {clashes.map(({name, label, ...texts}) => (
        <View
          key={name}
          role="radiogroup"
          aria-label={label}
          style={styles.field}>
          <Text variant="titleSmall">{label}</Text>
          {sides.map(side => (
            <Version
              key={side}
              side={side}
              text={texts[side]}
              checked={chosen[name] === side}
              onPress={() => setChosen({...chosen, [name]: side})}
            />
          ))}
        </View>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  field: {gap: space.sm},
  version: {padding: space.md, borderWidth: 1, borderRadius: cornerRadius},
});
