import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {type TaskFilters, taskStatuses} from '../../../contract/tasks.ts';
import {useViewer} from '../../store/session';
import {SelectDialog} from '../form';
import {DueDialog, useDueText} from './due-dialog';
import {useKnownLabels} from './labels-field';
import {statusIcons} from './task-looks';
import {useTaskLookups} from './task-lookups';
import {useAssigneeOptions} from './use-assignee-options';
import {useEveryProjectOption} from './task-options';
import type {TasksParams} from './task-selection';
import {Filter, FilterRow} from '../filter-chip';
import {WorkplaceChips} from '../workplace/workplace-filter';

interface Props {
  params: TasksParams;
  filters: TaskFilters;
  onChange: (params: TasksParams) => void;
}

function ScopeFilter({filters, onChange}: Props): ReactNode {
  const {t} = useTranslation();
  const viewer = useViewer();
  const scope = filters.scope ?? 'all';
  const hasTeam = scope === 'team' || viewer.leadsAnyone();
  const options = (['mine', 'team', 'all'] as const)
    .filter(value => value !== 'team' || hasTeam)
    .map(value => ({value, label: t(`tasks.filters.scopes.${value}`)}));
  return (
    <Filter
      label={t('tasks.filters.scope')}
      text={t(`tasks.filters.scopes.${scope}`)}
      dialog={shared => (
        <SelectDialog
          {...shared}
          options={options}
          value={scope}
          onChange={value => onChange({scope: value ?? undefined})}
        />
      )}
    />
  );
}

function StatusFilter({filters: {status}, onChange}: Props): ReactNode {
  const {t} = useTranslation();
  const options = taskStatuses.map(value => ({
    value,
    label: t(`tasks.statuses.${value}`),
    icon: statusIcons[value],
  }));
  return (
    <Filter
      label={t('tasks.fields.status')}
      text={status?.map(each => t(`tasks.statuses.${each}`)).join(', ')}
      dialog={shared => (
        <SelectDialog
          {...shared}
          multiple
          options={options}
          value={status}
          onChange={chosen => onChange({status: chosen.join(',') || undefined})}
        />
      )}
    />
  );
}

/** Out of sight until some task has a label. */
function LabelFilter({filters: {label}, onChange}: Props): ReactNode {
  const {t} = useTranslation();
  const known = useKnownLabels();
  return known.length > 0 || label ? (
    <Filter
      label={t('tasks.labels.one')}
      text={label}
      dialog={shared => (
        <SelectDialog
          {...shared}
          optional
          options={known.map(value => ({value, label: value}))}
          value={label}
          onChange={value => onChange({label: value ?? undefined})}
        />
      )}
    />
  ) : null;
}

/** One row of filters, each of which shows what it is set to. */
export function FilterBar(props: Props): ReactNode {
  const {params, filters, onChange} = props;
  const {assignee_id, project_id, scope} = filters;
  const {t} = useTranslation();
  const {nameOf, projectName} = useTaskLookups();
  const people = useAssigneeOptions();
  const projects = useEveryProjectOption();
  return (
    <FilterRow>
      <ScopeFilter {...props} />
      <StatusFilter {...props} />
      <Filter
        label={t('tasks.fields.due_at')}
        text={useDueText(filters)}
        dialog={shared => (
          <DueDialog {...shared} range={params} onChange={onChange} />
        )}
      />
      <Filter
        label={t('tasks.fields.project_id')}
        text={projectName(project_id)}
        dialog={shared => (
          <SelectDialog
            {...shared}
            optional
            options={projects}
            value={project_id}
            onChange={id =>
              onChange({project_id: id ?? undefined, scope: scope ?? 'all'})
            }
          />
        )}
      />
      <Filter
        label={t('tasks.assignee')}
        text={nameOf(assignee_id)}
        dialog={shared => (
          <SelectDialog
            {...shared}
            optional
            options={people}
            value={assignee_id}
            onChange={id =>
              onChange({assignee_id: id ?? undefined, scope: 'all'})
            }
          />
        )}
      />
      <LabelFilter {...props} />
      <WorkplaceChips
        value={filters}
        onChange={workplace =>
          onChange({...workplace, scope: scope === 'team' ? scope : 'all'})
        }
      />
    </FilterRow>
  );
}
