import type {ReactNode} from 'react';
import {skip, useReadPages} from '../../store/api';
import {Card} from '../card';
import {List} from '../list';
import {StatusChip} from '../status-chip';
import {Text} from '../text';
import {useWords, type Summary, type ResourceView} from './view';

export function captionOf({caption = []}: Summary): string {
  return caption.filter(Boolean).join(' · ');
}

function Preview({preview}: Summary): ReactNode {
  return typeof preview === 'string' ? (
    <Text variant="bodyMedium" numberOfLines={5}>
      {preview}
    </Text>
  ) : (
    preview
  );
}

interface Props {
  view: ResourceView;
  day: string;
  onOpen: (id: string) => void;
}

export function ResourceList({view, day, onOpen}: Props): ReactNode {
  const words = useWords();
  const {filters = {}, header} = view.useListing?.(day) ?? {};
  const inPeriod = (when: 'upcoming' | 'past'): object => ({...filters, when});
  const first = useReadPages(
    view.api.list,
    view.dated ? inPeriod('upcoming') : filters,
  );
  const past = useReadPages(
    view.api.list,
    view.dated ? inPeriod('past') : skip,
  );
  const showsPast = view.dated && first.data !== undefined && !first.hasMore;
  const cardsOf = (
    items: typeof first.items,
    group: string,
  ): (Summary & {id: string; group: string})[] =>
    items.map(item => ({id: item.id, group, ...view.summary(item, words)}));
  const cards = cardsOf(
    first.items,
    view.dated ? words.t('resources.upcoming') : '',
  );
  if (showsPast) {
    const ahead = new Set(cards.map(card => card.id));
    cards.push(
      ...cardsOf(
        past.items.filter(({id}) => !ahead.has(id)),
        words.t('resources.past'),
      ),
    );
  }
  const read = showsPast
    ? {
        ...past,
        async refresh() {
          await Promise.all([first.refresh(), past.refresh()]);
        },
      }
    : first;
  return (
    <List
      items={cards}
      read={read}
      header={header}
      keyOf={card => card.id}
      sectionOf={card => card.group}
      renderItem={card => (
        <Card
          title={card.title}
          subtitle={captionOf(card)}
          right={card.mark && <StatusChip {...card.mark} />}
          onPress={() => onOpen(card.id)}>
          {card.preview ? <Preview {...card} /> : null}
        </Card>
      )}
      empty={{
        icon: view.icon,
        title: words.t(`${view.texts}.empty`),
        hint: words.t(`${view.texts}.emptyHint`),
      }}
    />
  );
}
