import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {rolesAllow} from '../../../contract/roles.ts';
import {useGo} from '../../navigation/go';
import type {Action, Actions} from '../action-menu';
import {EmptyState} from '../empty-state';
import {Screen} from '../screen';
import {Tabs} from '../tabs';
import {ResourceDetail} from './resource-detail';
import {ResourceForm} from './resource-form';
import {ResourceList} from './resource-list';
import {useWords, type ResourceView, type Words} from './view';
import {date} from '../../../contract/fields.ts';

/** A screen of tabs, one per resource, and the two screens that they open. */
export interface Area {
  screens: 'Portal' | 'Service' | 'Quality' | 'Performance';
  views: Record<string, ResourceView>;
}

interface TabsProps {
  area: Area;
  tab?: string;
  day?: string;
  /** An extra first tab with content of its own. */
  first?: {label: string; content: ReactNode; fab?: Action | false};
  actions?: Actions;
}

function dayOrToday(day: string | undefined, {format}: Words): string {
  return date.safeParse(day).data ?? format.today();
}

export function AreaTabs({
  area,
  tab,
  day,
  first,
  actions,
}: TabsProps): ReactNode {
  const words = useWords();
  const go = useGo();
  const options = [
    ...(first ? [{value: 'first', label: first.label}] : []),
    ...Object.entries(area.views).map(([value, {texts}]) => ({
      value,
      label: words.t(`${texts}.tab`),
    })),
  ];
  const shown =
    (options.find(({value}) => value === tab) ?? options[0])?.value ?? '';
  const view = area.views[shown];
  const add = view &&
    rolesAllow(view.api.create.access, words.me.roles) &&
    view.mayAdd?.(words) !== false && {
      icon: 'plus',
      label: words.t(`${view.texts}.add`),
      onPress: () => go.to(`${area.screens}Form`, {tab: shown, day}),
    };
  return (
    <Screen
      scroll={false}
      actions={actions}
      fab={add ?? first?.fab}
      top={
        <Tabs
          options={options}
          value={shown}
          onChange={next => go.setParams({tab: next})}
        />
      }>
      {view ? (
        <ResourceList
          key={shown}
          view={view}
          day={dayOrToday(day, words)}
          onOpen={id => go.to(`${area.screens}Entry`, {tab: shown, id})}
        />
      ) : (
        first?.content
      )}
    </Screen>
  );
}

export interface EntryParams {
  tab: string;
  id: string;
}

export interface FormParams {
  tab: string;
  id?: string;
  day?: string;
}

function viewOf({views}: Area, tab: string): ResourceView | undefined {
  return Object.keys(views).includes(tab) ? views[tab] : undefined;
}

function UnknownTab(): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="file-question-outline"
        title={t('common.errors.notFound')}
      />
    </Screen>
  );
}

export function AreaEntry({
  area,
  tab,
  id,
}: EntryParams & {area: Area}): ReactNode {
  const go = useGo();
  const view = viewOf(area, tab);
  const edit = (): void => go.to(`${area.screens}Form`, {tab, id});
  return view ? (
    <ResourceDetail view={view} id={id} onEdit={edit} />
  ) : (
    <UnknownTab />
  );
}

export function AreaForm({
  area,
  tab,
  id,
  day,
}: FormParams & {area: Area}): ReactNode {
  const words = useWords();
  const go = useGo();
  const view = viewOf(area, tab);
  const open = (created: string): void =>
    go.replace(`${area.screens}Entry`, {tab, id: created});
  return view ? (
    <ResourceForm
      key={tab}
      view={view}
      id={id}
      day={dayOrToday(day, words)}
      onCreated={open}
    />
  ) : (
    <UnknownTab />
  );
}
