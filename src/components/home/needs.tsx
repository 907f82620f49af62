import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {addDays} from '../../../contract/dates.ts';
import type {Home} from '../../../contract/home.ts';
import {workingStatuses} from '../../../contract/tasks.ts';
import {useGo} from '../../navigation/go';
import {useWorkDueBy} from '../../store/home';
import {layout, space, touchTarget} from '../../styles';
import {StatusChip} from '../status-chip';
import {useTaskLookups} from '../tasks/task-lookups';
import {Touchable} from '../touchable';
import {useFormat} from '../../hooks/use-format';

type NeedProps = ComponentProps<typeof StatusChip> & {onPress: () => void};

function Need({onPress, ...chip}: NeedProps): ReactNode {
  return (
    <Touchable role="button" style={styles.need} onPress={() => onPress()}>
      <StatusChip {...chip} />
    </Touchable>
  );
}

const dueLooks = {
  overdue: {tone: 'danger', icon: 'alert-circle-outline'},
  today: {tone: 'info', icon: 'calendar-today-outline'},
} as const;

function useDueNeeds(home: Home): NeedProps[] {
  const {t} = useTranslation();
  const go = useGo();
  const today = useFormat().today();
  const {groupOf} = useTaskLookups();
  const groups = useWorkDueBy(home, today).map(groupOf);
  const dates = {
    overdue: {due_to: addDays(today, -1)},
    today: {due_from: today, due_to: today},
  };
  const status = workingStatuses.join();
  return (['overdue', 'today'] as const)
    .filter(group => groups.includes(group))
    .map(group => {
      const amount = groups.filter(each => each === group).length;
      return {
        ...dueLooks[group],
        label: t(`home.needs.${group}`, {amount}),
        onPress: () => go.to('Tasks', {scope: 'mine', status, ...dates[group]}),
      };
    });
}

/** Counts of what needs the user's attention today. Each figure opens its list. */
export function Needs({home}: {home: Home}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const due = useDueNeeds(home);
  const count = home.pending_approvals;
  return (
    <View style={[layout.wrap, styles.needs]}>
      {count > 0 ? (
        <Need
          tone="warning"
          icon="check-decagram-outline"
          label={t('home.needs.approvals', {count})}
          onPress={() => go.toTab('Approvals')}
        />
      ) : null}
      {due.map(need => (
        <Need key={need.tone} {...need} />
      ))}
      {count === 0 && due.length === 0 ? (
        <StatusChip
          tone="success"
          icon="check"
          label={t('home.needs.nothing')}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  needs: {minHeight: touchTarget, rowGap: 0, alignContent: 'center'},
  need: {
    minHeight: touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: space.sm,
  },
});
