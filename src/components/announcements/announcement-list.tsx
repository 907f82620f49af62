import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  announcementApi,
  type AnnouncementSummary,
} from '../../../contract/announcements.ts';
import {maxPageSize} from '../../../contract/fields.ts';
import {useGo} from '../../navigation/go';
import {skip, useRead, useReadPages} from '../../store/api';
import {useDirectory, useMayCall} from '../../store/session';
import {layout} from '../../styles';
import {Card} from '../card';
import {List} from '../list';
import {Row} from '../rows';
import {Text} from '../text';
import {useFormat} from '../../hooks/use-format';
import {AnnouncementMark} from './announcement-mark';
import {AnnouncementRow} from './announcement-row';

function AnnouncementCard({item}: {item: AnnouncementSummary}): ReactNode {
  const go = useGo();
  const {nameOf} = useDirectory();
  return (
    <Card
      title={item.title}
      subtitle={nameOf(item.author_id)}
      at={item.published_at}
      onPress={() => go.to('AnnouncementDetail', {id: item.id})}>
      <Text variant="bodyMedium" numberOfLines={3}>
        {item.excerpt}
      </Text>
      <AnnouncementMark item={item} />
    </Card>
  );
}

function RowsOnTop(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const go = useGo();
  const isEditor = useMayCall(announcementApi.create);
  const pinned = useRead(announcementApi.list, {only: 'pinned'});
  const scheduled = useRead(
    announcementApi.list,
    isEditor ? {only: 'scheduled', limit: maxPageSize} : skip,
  );
  return (
    <View style={layout.bleed}>
      {pinned.data?.items.map(item => (
        <AnnouncementRow key={item.id} item={item} onTop />
      ))}
      {scheduled.data?.items.map(({id, title, published_at}) => (
        <Row
          key={id}
          icon="clock-outline"
          title={title}
          description={t('announcements.scheduledFor', {
            time: format.inline.dateTime(published_at),
          })}
          onPress={() => go.to('AnnouncementDetail', {id})}
        />
      ))}
    </View>
  );
}

/**
 * All announcements, with the pinned and scheduled ones on top. It scrolls by
 * itself.
 */
export function AnnouncementList({q = ''}: {q?: string}): ReactNode {
  const {t} = useTranslation();
  const read = useReadPages(announcementApi.list, {q});
  return (
    <List
      items={read.items}
      read={read}
      keyOf={item => item.id}
      renderItem={item => <AnnouncementCard item={item} />}
      header={q ? null : <RowsOnTop />}
      empty={
        q
          ? {icon: 'magnify', title: t('common.noMatches')}
          : {
              icon: 'bullhorn-outline',
              title: t('announcements.none'),
              hint: t('announcements.noneHint'),
            }
      }
    />
  );
}
