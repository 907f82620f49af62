import type {ReactNode} from 'react';
import {useReadPages} from '../../store/api';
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

/**
 * The server sends dated records latest first, but upcoming ones should show
 * soonest first.
 */
function soonestFirst<Item extends Summary>(
  cards: Item[],
  upcoming: string,
): Item[] {
  return [
    ...cards.filter(card => card.group === upcoming).reverse(),
    ...cards.filter(card => card.group !== upcoming),
  ];
}

interface Props {
  view: ResourceView;
  onOpen: (id: string) => void;
}

export function ResourceList({view, onOpen}: Props): ReactNode {
  const words = useWords();
  const {filters = {}, header} = view.useListing?.() ?? {};
  const read = useReadPages(view.api.list, filters);
  const cards = read.items.map(item => ({
    id: item.id,
    ...view.summary(item, words),
  }));
  return (
    <List
      items={soonestFirst(cards, words.t('resources.upcoming'))}
      read={read}
      header={header}
      keyOf={card => card.id}
      sectionOf={card => card.group ?? ''}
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
