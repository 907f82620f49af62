import {type ComponentProps, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {dueOn} from '../../../contract/tasks-dates.ts';
import type {EmptyStateProps} from '../../components/empty-state';
import {Screen} from '../../components/screen';
import {useSettled} from '../../components/search-box';
import {Tabs} from '../../components/tabs';
import {AddSheet} from '../../components/tasks/add-sheet';
import {ChosenView} from '../../components/tasks/chosen-view';
import {FilterBar} from '../../components/tasks/filter-bar';
import {useSelection} from '../../components/tasks/many/use-selection';
import {useTaskLookups} from '../../components/tasks/task-lookups';
import {
  filtersFrom,
  isNarrowed,
  type TasksParams,
  taskViews,
} from '../../components/tasks/task-selection';
import {TimerBar} from '../../components/tasks/timer-bar';
import {useExport} from '../../components/tasks/use-export';
import {useGo} from '../../navigation/go';

const noFilters: TasksParams = {
  status: undefined,
  assignee_id: undefined,
  project_id: undefined,
  label: undefined,
  due_from: undefined,
  due_to: undefined,
};

type AddingProps = ComponentProps<typeof Screen> &
  Pick<ComponentProps<typeof AddSheet>, 'prefill'> & {isSelecting: boolean};

/** Holds the sheet's state, so that opening it redraws neither filters nor tasks. */
function ScreenWithAdding({
  prefill,
  isSelecting,
  ...screen
}: AddingProps): ReactNode {
  const {t} = useTranslation();
  const [adding, setAdding] = useState(false);
  const open = (): void => setAdding(true);
  return (
    <>
      <Screen
        {...screen}
        fab={
          !isSelecting && {
            icon: 'plus',
            label: t('tasks.add.title'),
            onPress: open,
          }
        }
      />
      {adding ? (
        <AddSheet prefill={prefill} onDismiss={() => setAdding(false)} />
      ) : null}
    </>
  );
}

export default function Tasks(params: TasksParams): ReactNode {
  const {t} = useTranslation();
  const {format} = useTaskLookups();
  const go = useGo();
  const [search, setSearch] = useState('');
  const [chosenDate, setDate] = useState<string>();
  // The tab stays mounted, so its first day would not stay today.
  const date = chosenDate ?? format.today();
  const view = taskViews.find(each => each === params.view) ?? 'list';
  const filters = filtersFrom(params, useSettled(search));
  const selection = useSelection();

  const change = (next: TasksParams): void => go.setParams({...next});
  const clear = {
    icon: 'filter-off-outline',
    label: t('tasks.filters.clear'),
    onPress: (): void => {
      setSearch('');
      change({...noFilters, scope: filters.scope ?? 'all'});
    },
  };
  const empty: EmptyStateProps = isNarrowed(filters)
    ? {
        icon: 'magnify',
        title: t('tasks.empty.filtered'),
        hint: t('tasks.empty.filteredHint'),
        action: clear,
      }
    : {
        icon: 'checkbox-marked-circle-outline',
        title: t('tasks.empty.title'),
        hint: t('tasks.empty.hint'),
      };

  return (
    <ScreenWithAdding
      scroll={false}
      wide
      isSelecting={view === 'list' && selection.ids !== undefined}
      search={{value: search, onChange: setSearch, label: t('tasks.search')}}
      menu={[
        isNarrowed(filters) && clear,
        {
          icon: 'checkbox-multiple-marked-outline',
          label: t('manyTasks.start'),
          onPress: () => {
            change({view: 'list'});
            selection.set([]);
          },
        },
        useExport(filters),
        {
          icon: 'file-upload-outline',
          label: t('sheetImport.screens.TaskImport.title'),
          onPress: () => go.to('TaskImport'),
        },
        {
          icon: 'bookmark-multiple-outline',
          label: t('tasks.screens.TaskTemplates.title'),
          onPress: () => go.to('TaskTemplates'),
        },
        {
          icon: 'tune-variant',
          label: t('tasks.screens.QuickTaskDefaults.title'),
          onPress: () => go.to('QuickTaskDefaults'),
        },
      ]}
      prefill={{
        project_id: filters.project_id,
        due_at:
          view === 'calendar' ? dueOn(date, null, format.zone) : undefined,
      }}
      top={
        <>
          <TimerBar />
          <Tabs
            value={view}
            options={taskViews.map(value => ({
              value,
              label: t(`tasks.views.${value}`),
            }))}
            onChange={value => change({view: value})}
          />
          <FilterBar {...{params, filters}} onChange={change} />
        </>
      }>
      <ChosenView
        {...{view, filters, empty, date, selection}}
        onSelectDate={setDate}
      />
    </ScreenWithAdding>
  );
}
