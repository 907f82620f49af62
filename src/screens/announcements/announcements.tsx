import {useState, type ReactNode} from 'react';
import {AnnouncementList} from '../../components/announcements/announcement-list';
import {useWriteAnnouncement} from '../../components/announcements/use-write-announcement';
import {Screen} from '../../components/screen';
import {useSettled} from '../../components/search-box';

export default function Announcements(): ReactNode {
  const [query, setQuery] = useState('');
  const q = useSettled(query);
  const write = useWriteAnnouncement();
  return (
    <Screen
      scroll={false}
      fab={write}
      search={{value: query, onChange: setQuery}}>
      <AnnouncementList q={q} />
    </Screen>
  );
}
