import {type ReactNode, useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import * as z from 'zod';
import {minutesInDay} from '../../../contract/tasks-log.ts';
import {useConfirm} from '../../context/feedback';
import {useAction} from '../../hooks/use-action';
import {useFormat} from '../../hooks/use-format';
import {useAppDispatch} from '../../store';
import {
  discardTimer,
  longestUnasked,
  minutesSoFar,
  stopTimer,
  type Timer,
  useMinutesLogged,
  useTimer,
} from '../../store/tasks';
import {cornerRadius, layout, space} from '../../styles';
import {useAppTheme} from '../../themes';
import {Button, IconButton} from '../button';
import {FormDialog, useEndpointForm} from '../form';
import {Icon} from '../icon';
import {Text} from '../text';
import {DurationField} from './duration-field';
import {LongDayNotice} from './long-day-notice';

const timeWorked = z.object({
  minutes: z.number().int().min(1).max(minutesInDay),
});

function useElapsed({startedAt}: Timer): string {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const ticking = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(ticking);
  }, []);
  const elapsed = Math.max(0, now - startedAt);
  const hours = Math.floor(elapsed / 3_600_000);
  return `${hours}:${new Date(elapsed).toISOString().slice(14, 19)}`;
}

function Elapsed({timer, color}: {timer: Timer; color: string}): ReactNode {
  return (
    <Text role="timer" variant="titleMedium" style={[styles.clock, {color}]}>
      {useElapsed(timer)}
    </Text>
  );
}

interface DialogProps {
  timer: Timer;
  date: string;
  onDismiss: () => void;
}

function TimeWorkedDialog({timer, date, onDismiss}: DialogProps): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const form = useEndpointForm(timeWorked, {minutes: minutesSoFar(timer)});
  const {control} = form;
  const since = format.inline.dateTime(new Date(timer.startedAt).toISOString());
  return (
    <FormDialog
      {...{form, onDismiss}}
      title={t('tasks.timer.check')}
      onSubmit={({minutes}) => dispatch(stopTimer(timer, minutes))}>
      <Text variant="bodyMedium">{t('tasks.timer.started', {since})}</Text>
      <DurationField control={control} name="minutes" />
      <LongDayNotice date={date} minutes={useWatch({control}).minutes} />
    </FormDialog>
  );
}

interface Props {
  /** The task on screen, which need not be named. */
  taskId?: string;
  onLogged?: () => void;
}

function Running({timer, taskId, onLogged}: Props & {timer: Timer}): ReactNode {
  const {t} = useTranslation();
  const {text: color, fill} = useAppTheme().tones.info;
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const date = useFormat().dateOf(new Date(timer.startedAt).toISOString());
  const logged = useMinutesLogged(date);
  const [asking, setAsking] = useState(false);
  const isHere = timer.task.id === taskId;
  const [stop] = useAction(async () => {
    const minutes = minutesSoFar(timer);
    if (minutes > longestUnasked || logged + minutes > minutesInDay) {
      setAsking(true);
    } else {
      dispatch(stopTimer(timer, minutes));
      if (isHere) {
        onLogged?.();
      }
    }
  });
  const discard = async (): Promise<void> => {
    const isSure = await confirm({
      title: t('tasks.timer.discardTitle'),
      confirmLabel: t('tasks.timer.discard'),
      danger: true,
    });
    if (isSure) {
      dispatch(discardTimer());
    }
  };
  return (
    <View style={[layout.row, styles.bar, {backgroundColor: fill}]}>
      <Icon source="timer-outline" size={22} color={color} />
      <View style={layout.fill}>
        <Elapsed {...{timer, color}} />
        {isHere ? null : (
          <Text variant="bodySmall" numberOfLines={1} style={{color}}>
            {timer.task.title}
          </Text>
        )}
      </View>
      <IconButton
        icon="close"
        size={20}
        label={t('tasks.timer.discard')}
        onPress={discard}
      />
      <Button mode="contained" onPress={() => stop()}>
        {t('tasks.timer.stop')}
      </Button>
      {asking ? (
        <TimeWorkedDialog
          {...{timer, date}}
          onDismiss={() => setAsking(false)}
        />
      ) : null}
    </View>
  );
}

/** The timer, for as long as it runs. Stopping it logs the time. */
export function TimerBar(props: Props): ReactNode {
  const timer = useTimer();
  return timer ? <Running {...props} timer={timer} /> : null;
}

const styles = StyleSheet.create({
  bar: {
    borderRadius: cornerRadius,
    paddingLeft: space.md,
    padding: space.xs,
  },
  clock: {fontVariant: ['tabular-nums']},
});
