import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Participant} from '../../../contract/collective-leave.ts';
import {sumDays} from '../../../contract/leave-count.ts';
import {useFormat} from '../../hooks/use-format';
import {layout} from '../../styles';
import {Button} from '../button';
import {Card} from '../card';
import {Notice} from '../notice';
import {Muted, Text} from '../text';

const namedAtFirst = 20;

const concerns = [
  'short',
  'already_away',
  'outside_employment',
  'days_vary',
] as const;

function Concern({
  concern,
  people,
}: {
  concern: (typeof concerns)[number];
  people: Participant[];
}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? people : people.slice(0, namedAtFirst);
  return (
    <Card
      title={t(`collectiveLeave.concerns.${concern}.title`, {
        count: people.length,
      })}>
      <Muted>{t(`collectiveLeave.concerns.${concern}.hint`)}</Muted>
      {shown.map(({membership_id, display_name, days, short}) => (
        <View key={membership_id} style={layout.row}>
          <Text variant="bodyMedium" style={layout.fill}>
            {display_name}
          </Text>
          <Text variant="bodyMedium">
            {concern === 'short'
              ? t('collectiveLeave.advance', {days: format.days(short)})
              : t('collectiveLeave.booked', {days: format.days(days)})}
          </Text>
        </View>
      ))}
      {shown.length < people.length && (
        <Button onPress={() => setShowsAll(true)}>{t('common.seeAll')}</Button>
      )}
    </Card>
  );
}

/** What a collective leave would book, and for whom it is not simply all of it. */
export function CollectivePreview({
  people,
}: {
  people: Participant[];
}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const booked = people.filter(({days}) => days > 0);
  return (
    <>
      <Notice
        tone={booked.length > 0 ? 'info' : 'warning'}
        text={
          booked.length > 0
            ? t('collectiveLeave.total', {
                count: booked.length,
                days: format.days(sumDays(booked)),
              })
            : t('collectiveLeave.nothing')
        }
      />
      {concerns.map(concern => {
        const concerned = people.filter(person => person[concern]);
        return (
          concerned.length > 0 && (
            <Concern key={concern} concern={concern} people={concerned} />
          )
        );
      })}
    </>
  );
}
