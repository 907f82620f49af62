import {Children, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {cornerRadius, layout, space} from '../../styles';
import {useAppTheme} from '../../themes';
import {Button} from '../button';
import {Divider} from '../divider';
import {Text} from '../text';

interface Props {
  title: string;
  /** The button beside the title. It says "See all" unless it has a label. */
  link?: {label?: string; onPress: () => void};
  children: ReactNode;
}

export function Section({title, link, children}: Props): ReactNode {
  const {t} = useTranslation();
  const label = link?.label ?? t('common.seeAll');
  return (
    <View role="region" aria-label={title}>
      <View style={[layout.wrap, layout.touchable, styles.heading]}>
        <Text
          role="heading"
          aria-level={2}
          variant="titleMedium"
          style={styles.title}>
          {title}
        </Text>
        {link ? (
          <Button
            compact
            accessibilityLabel={`${label}: ${title}`}
            style={styles.link}
            onPress={() => link.onPress()}>
            {label}
          </Button>
        ) : null}
      </View>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

/** One contained card, with a divider between its children. */
export function Panel({children}: {children: ReactNode}): ReactNode {
  const {colors} = useAppTheme();
  return (
    <View style={[styles.panel, {backgroundColor: colors.surfaceVariant}]}>
      {Children.map(Children.toArray(children), (child, place) => (
        <>
          {place > 0 ? <Divider /> : null}
          {child}
        </>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {justifyContent: 'space-between', rowGap: 0, alignContent: 'center'},
  title: {flexShrink: 1, fontWeight: '700'},
  link: {marginRight: -space.sm},
  body: {gap: space.sm},
  panel: {borderRadius: cornerRadius, overflow: 'hidden'},
});
