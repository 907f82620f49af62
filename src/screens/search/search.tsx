import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {searchApi, type SearchHit} from '../../../contract/search.ts';
import {numberText} from '../../../contract/tasks-names.ts';
import {List} from '../../components/list';
import {Row} from '../../components/rows';
import {Screen} from '../../components/screen';
import {SearchBox, useSettled} from '../../components/search-box';
import {Muted} from '../../components/text';
import {type Destination, useGo} from '../../navigation/go';
import {skip, useRead} from '../../store/api';
import {useOnline} from '../../store/connection';
import {useDeviceSearch} from './use-device-search';

const kinds: Record<
  SearchHit['subject_type'],
  {icon: string; screen: (hit: SearchHit) => Destination}
> = {
  task: {
    icon: 'checkbox-marked-circle-outline',
    screen: hit => [
      'TaskDetail',
      {id: hit.subject_id, entry: hit.entry_id ?? undefined},
    ],
  },
  member: {
    icon: 'account-outline',
    screen: hit => ['AddressBook', {q: hit.title}],
  },
  project: {
    icon: 'folder-outline',
    screen: hit => ['ProjectDetail', {id: hit.subject_id}],
  },
  announcement: {
    icon: 'bullhorn-outline',
    screen: hit => ['AnnouncementDetail', {id: hit.subject_id}],
  },
};

function HitRow({hit}: {hit: SearchHit}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const {subject_type, title, number, found_in, excerpt} = hit;
  const {icon, screen} = kinds[subject_type];
  return (
    <Row
      icon={icon}
      title={title}
      description={
        found_in ? t(`search.foundIn.${found_in}`, {excerpt}) : excerpt
      }
      descriptionLines={2}
      right={number ? <Muted>{numberText(number)}</Muted> : undefined}
      onPress={() => go.to(...screen(hit))}
    />
  );
}

export default function Search({q: given = ''}: {q?: string}): ReactNode {
  const {t} = useTranslation();
  const online = useOnline();
  const [typed, setTyped] = useState(given);
  const q = useSettled(typed).trim();
  const read = useRead(searchApi.search, q && online ? {q} : skip);
  const onDevice = useDeviceSearch(q);
  const {items, has_more} = read.data ?? onDevice;
  const isLimited = Boolean(q) && (!online || Boolean(read.error));
  const note = isLimited ? t('search.onDevice') : has_more && t('search.more');
  return (
    <Screen
      scroll={false}
      top={<SearchBox autoFocus={!given} value={typed} onChange={setTyped} />}>
      <List
        rows
        items={items}
        read={read}
        keyOf={hit => hit.subject_id}
        sectionOf={hit => t(`search.kinds.${hit.subject_type}`)}
        renderItem={hit => <HitRow hit={hit} />}
        header={note ? <Muted variant="bodyMedium">{note}</Muted> : undefined}
        empty={
          q
            ? {
                icon: 'magnify',
                title: t('common.noMatches'),
                hint: t('search.noneHint'),
              }
            : {
                icon: 'magnify',
                title: t('search.start'),
                hint: t('search.startHint'),
              }
        }
      />
    </Screen>
  );
}
