import {useFocusEffect} from '@react-navigation/native';
import {type ReactNode, useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Home} from '../../../contract/home.ts';
import type {ReadResult} from '../../store/api';
import {layout, space} from '../../styles';
import {IconButton} from '../button';
import {Muted, Text} from '../text';
import {useFormat} from '../../hooks/use-format';
import {Needs} from './needs';

const tickMs = 30_000;
const halfMinute = (): number => Math.floor(Date.now() / tickMs);

/** Draws again twice a minute while the screen is in front. */
function useClock(): void {
  const [, setNow] = useState(halfMinute);
  useFocusEffect(
    useCallback(() => {
      setNow(halfMinute());
      const timer = setInterval(() => setNow(halfMinute()), tickMs);
      return () => clearInterval(timer);
    }, []),
  );
}

interface Props {
  home: Home;
  read: ReadResult<Home>;
}

/** Today's date, when the page was last updated, and what needs attention. */
export function DaySummary({home, read}: Props): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  useClock();
  const {refresh, refreshing, fetchedAt = 0} = read;
  const fetched = new Date(fetchedAt).toISOString();
  const today = format.today();
  const [firstDay] = useState(today);
  useEffect(() => {
    if (today !== firstDay) {
      void refresh();
    }
  }, [today, firstDay, refresh]);
  return (
    <View style={styles.summary}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="titleMedium">{format.longDate(today)}</Text>
          <Muted>{t('home.updated', {ago: format.ago(fetched)})}</Muted>
        </View>
        <IconButton
          icon="refresh"
          size={20}
          label={t('home.refresh')}
          loading={refreshing}
          style={styles.refresh}
          onPress={() => refresh()}
        />
      </View>
      <Needs home={home} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {marginTop: -space.xs},
  refresh: {marginRight: -space.md},
});
