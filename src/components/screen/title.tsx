import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useMembership, useMemberships} from '../../store/session';
import {layout, space, touchTarget} from '../../styles';
import {useAppTheme} from '../../themes';
import {Button} from '../button';
import {Dialog} from '../dialog';
import {Icon} from '../icon';
import {OrganisationList} from '../organisation-list';
import {Muted, Text} from '../text';
import {Touchable} from '../touchable';

interface Props {
  title: string;
  subtitle?: string;
  /** After the subtitle. */
  children?: ReactNode;
}

const largestScale = 1.3;

export function Title({title, subtitle, children}: Props): ReactNode {
  return (
    <View style={styles.titles}>
      <Text
        role="heading"
        aria-level={1}
        variant="titleLarge"
        numberOfLines={1}
        maxFontSizeMultiplier={largestScale}
        style={styles.title}>
        {title}
      </Text>
      {subtitle ? (
        <View style={styles.subtitle}>
          <Muted
            numberOfLines={1}
            maxFontSizeMultiplier={largestScale}
            style={layout.shrink}>
            {subtitle}
          </Muted>
          {children}
        </View>
      ) : null}
    </View>
  );
}

/** The title over the organisation's name, which opens the switcher. */
export function TitleWithSwitcher({title}: {title: string}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {org_id, org_name} = useMembership();
  const others = useMemberships().filter(each => each.org_id !== org_id);
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  if (others.length === 0) {
    return <Title title={title} subtitle={org_name} />;
  }
  return (
    <View style={styles.switcher}>
      <Title title={title} subtitle={org_name}>
        <Icon source="chevron-down" size={16} color={colors.onSurfaceVariant} />
        {others.some(each => each.unread > 0) ? (
          <View style={[styles.dot, {backgroundColor: colors.error}]} />
        ) : null}
      </Title>
      {/* Laid over the title, since a heading inside a button is not announced. */}
      <Touchable
        role="button"
        aria-label={`${t('common.switchOrganisation')}: ${org_name}`}
        style={[StyleSheet.absoluteFill, styles.rounded]}
        onPress={() => setOpen(true)}
      />
      {open ? (
        <Dialog
          title={t('common.switchOrganisation')}
          scroll={false}
          onDismiss={close}
          actions={<Button onPress={close}>{t('common.cancel')}</Button>}>
          <ScrollView style={styles.list}>
            <OrganisationList onChosen={close} />
          </ScrollView>
        </Dialog>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: {
    minHeight: touchTarget,
    justifyContent: 'center',
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  title: {fontSize: 20, lineHeight: 26},
  subtitle: {flexDirection: 'row', alignItems: 'center', gap: 2},
  switcher: {alignSelf: 'flex-start', maxWidth: '100%'},
  rounded: {borderRadius: space.sm},
  dot: {width: 8, height: 8, borderRadius: 4},
  list: {paddingHorizontal: space.sm},
});
