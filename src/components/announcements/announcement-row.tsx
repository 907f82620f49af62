import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {AnnouncementSummary} from '../../../contract/announcements.ts';
import {useGo} from '../../navigation/go';
import {layout, space} from '../../styles';
import {useAppTheme} from '../../themes';
import {Icon} from '../icon';
import {Muted, Text} from '../text';
import {Touchable} from '../touchable';
import {useFormat} from '../../hooks/use-format';
import {AnnouncementMark} from './announcement-mark';

interface Props {
  item: AnnouncementSummary;
  /** The short form above a page, with an icon and no excerpt. */
  onTop?: boolean;
}

export function AnnouncementRow({item, onTop}: Props): ReactNode {
  const {colors} = useAppTheme();
  const format = useFormat();
  const go = useGo();
  return (
    <Touchable
      role="button"
      onPress={() => go.to('AnnouncementDetail', {id: item.id})}>
      <View style={styles.row}>
        {onTop ? (
          <Icon
            source={item.pinned ? 'pin' : 'bullhorn-outline'}
            size={24}
            color={colors.primary}
          />
        ) : null}
        <View style={styles.texts}>
          <Text
            variant="bodyLarge"
            numberOfLines={2}
            style={!item.read_at && styles.unread}>
            {item.title}
          </Text>
          {onTop ? null : (
            <Muted variant="bodyMedium" numberOfLines={1}>
              {item.excerpt}
            </Muted>
          )}
          <View style={layout.wrap}>
            <Muted>{format.ago(item.published_at)}</Muted>
            <AnnouncementMark item={item} />
          </View>
        </View>
        <Icon
          source="chevron-right"
          size={22}
          color={colors.onSurfaceVariant}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  texts: {flex: 1, gap: 2},
  unread: {fontWeight: '700'},
});
