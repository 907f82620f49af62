import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {projectApi} from '../../../contract/projects.ts';
import {useSaveReply} from '../../components/files/use-save-reply';
import {List} from '../../components/list';
import {
  periodNames,
  periodOf,
  type PeriodName,
} from '../../components/projects/periods';
import {WorkloadCard} from '../../components/projects/workload-card';
import {Screen} from '../../components/screen';
import {Tabs} from '../../components/tabs';
import {Muted} from '../../components/text';
import {useFormat} from '../../hooks/use-format';
import {useGo} from '../../navigation/go';
import {useRead} from '../../store/api';
import type {WorkplaceFilter} from '../../../contract/departments.ts';
import {WorkplaceBar} from '../../components/workplace/workplace-filter';

export default function Workload(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const go = useGo();
  const [periodName, setPeriodName] = useState<PeriodName>('thisWeek');
  const [workplace, setWorkplace] = useState<WorkplaceFilter>({});
  const period = {...periodOf(periodName, format.today()), ...workplace};
  const read = useRead(projectApi.workload, period);
  const people = read.data?.items ?? [];
  const most = Math.max(1, ...people.map(person => person.open));
  const [save, saving] = useSaveReply(projectApi.exportWorkload);
  return (
    <Screen
      scroll={false}
      actions={[
        people.length > 0 && {
          icon: 'file-excel-outline',
          label: t('tasks.export'),
          disabled: saving,
          onPress: () => save(period),
        },
      ]}
      top={
        <>
          <Tabs
            value={periodName}
            onChange={setPeriodName}
            options={periodNames.map(value => ({
              value,
              label: t(`projects.periods.${value}`),
            }))}
          />
          <WorkplaceBar value={workplace} onChange={setWorkplace} />
        </>
      }>
      <List
        read={read}
        items={people}
        keyOf={person => person.membership_id}
        header={
          people.length > 0 && (
            <Muted>
              {t('projects.periodNote', {
                range: format.range(period.from, period.to),
              })}
            </Muted>
          )
        }
        empty={{
          icon: 'account-group-outline',
          title: t('projects.noTeam'),
          hint: t('projects.noTeamHint'),
        }}
        renderItem={person => (
          <WorkloadCard
            person={person}
            most={most}
            onPress={() => go.to('WorkloadPerson', {id: person.membership_id})}
          />
        )}
      />
    </Screen>
  );
}
