import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  projectApi,
  projectStatuses,
  type Project,
} from '../../../contract/projects.ts';
import type {EmptyStateProps} from '../../components/empty-state';
import {List} from '../../components/list';
import {ProjectCard} from '../../components/projects/project-card';
import {Screen} from '../../components/screen';
import {useSettled} from '../../components/search-box';
import {Tabs} from '../../components/tabs';
import {useGo} from '../../navigation/go';
import {useReadPages} from '../../store/api';
import {useMayCall} from '../../store/session';

export default function ProjectList(): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const [status, setStatus] = useState<Project['status']>('active');
  const [search, setSearch] = useState('');
  const q = useSettled(search).trim() || undefined;
  const read = useReadPages(projectApi.list, {status, q});
  const mayAdd = useMayCall(projectApi.create) && status === 'active';
  const add = {label: t('projects.add'), onPress: () => go.to('ProjectForm')};
  const empty: EmptyStateProps = q
    ? {icon: 'magnify', title: t('common.noMatches')}
    : {
        icon: 'folder-outline',
        title: t(`projects.empty.${status}`),
        hint: t(`projects.emptyHint.${status}`),
        action: mayAdd ? add : undefined,
      };
  return (
    <Screen
      scroll={false}
      search={{value: search, onChange: setSearch, label: t('projects.search')}}
      fab={mayAdd && read.items.length > 0 && {icon: 'plus', ...add}}
      top={
        <Tabs
          value={status}
          onChange={setStatus}
          options={projectStatuses.map(value => ({
            value,
            label: t(`projects.statuses.${value}`),
          }))}
        />
      }>
      <List
        read={read}
        items={read.items}
        keyOf={project => project.id}
        empty={empty}
        renderItem={project => (
          <ProjectCard
            project={project}
            onPress={() => go.to('ProjectDetail', {id: project.id})}
          />
        )}
      />
    </Screen>
  );
}
