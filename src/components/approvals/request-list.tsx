import {useState, type ComponentProps, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  RequestFilters,
  RequestRecord,
} from '../../../contract/approvals.ts';
import {useDirectory, useMembership, useViewer} from '../../store/session';
import {Card} from '../card';
import {List} from '../list';
import {Screen} from '../screen';
import {Tabs} from '../tabs';
import {Muted} from '../text';
import {RequestStatusChip} from './request-status-chip';
import type {WorkplaceFilter} from '../../../contract/departments.ts';
import {WorkplaceBar} from '../workplace/workplace-filter';

/** My own requests, and for managers and administrators all that they see. */
export function useRequestScope(): {
  filters: Pick<RequestFilters, 'membership_id' | keyof WorkplaceFilter>;
  tabs: ReactNode;
} {
  const {t} = useTranslation();
  const {id, roles} = useMembership();
  const viewer = useViewer();
  const [workplace, setWorkplace] = useState<WorkplaceFilter>({});
  const [scope, setScope] = useState<'mine' | 'all'>('mine');
  const seesOthers = roles.includes('admin') || viewer.leadsAnyone();
  return {
    filters: scope === 'mine' ? {membership_id: id} : workplace,
    tabs: seesOthers && (
      <>
        <Tabs
          value={scope}
          onChange={setScope}
          options={[
            {value: 'mine', label: t('approvals.scope.mine')},
            {value: 'all', label: t('approvals.scope.all')},
          ]}
        />
        {scope === 'all' ? (
          <WorkplaceBar value={workplace} onChange={setWorkplace} />
        ) : null}
      </>
    ),
  };
}

type ListProps<Item> = ComponentProps<typeof List<Item>>;

interface ScreenProps<Item> extends Pick<
  ListProps<Item>,
  'header' | 'renderItem'
> {
  read: ListProps<Item>['read'] & {items: readonly Item[]};
  tabs: ReactNode;
  empty: {icon: string; title: string};
  add: {label: string; onPress: () => void};
}

/** A list of requests, with the way to a new one whether it is empty or not. */
export function RequestsScreen<Item extends RequestRecord>({
  tabs,
  empty,
  add,
  ...list
}: ScreenProps<Item>): ReactNode {
  const {items} = list.read;
  return (
    <Screen
      scroll={false}
      top={tabs}
      fab={items.length > 0 && {icon: 'plus', ...add}}>
      <List
        {...list}
        items={items}
        keyOf={request => request.id}
        empty={{...empty, action: add}}
      />
    </Screen>
  );
}

interface Props {
  request: RequestRecord;
  title: string;
  subtitle: string;
  onPress: () => void;
  children: ReactNode;
}

export function RequestCard({request, children, ...card}: Props): ReactNode {
  const {t} = useTranslation();
  const {nameOf} = useDirectory();
  const isMine = useMembership().id === request.membership_id;
  const waiting = request.steps.find(step => step.state === 'waiting');
  const caption = [
    !isMine && nameOf(request.membership_id),
    waiting &&
      t('approvals.waitingFor', {
        name: nameOf(waiting.approver_id) || t('approvals.links.admin'),
      }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card {...card} right={<RequestStatusChip status={request.status} />}>
      {children}
      {caption ? <Muted>{caption}</Muted> : null}
    </Card>
  );
}
