import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Home} from '../../../contract/home.ts';
import {useGo} from '../../navigation/go';
import {AnnouncementRow} from '../announcements/announcement-row';
import {useWriteAnnouncement} from '../announcements/use-write-announcement';
import {Row} from '../rows';
import {Panel, Section} from './section';

export function AnnouncementsSection({home}: {home: Home}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const write = useWriteAnnouncement();
  return (
    <Section
      title={t('home.announcements')}
      link={{onPress: () => go.to('Announcements')}}>
      <Panel>
        {home.announcements.map(item => (
          <AnnouncementRow key={item.id} item={item} />
        ))}
        {home.announcements.length === 0 ? (
          <Row
            icon="bullhorn-outline"
            title={t('announcements.none')}
            description={t(
              write ? 'home.writeFirst' : 'announcements.noneHint',
            )}
            onPress={write ? write.onPress : undefined}
          />
        ) : null}
      </Panel>
    </Section>
  );
}
