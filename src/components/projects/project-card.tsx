import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ProjectOverview} from '../../../contract/projects.ts';
import {useDirectory, useMembership} from '../../store/session';
import {layout} from '../../styles';
import {Card} from '../card';
import {StatusChip} from '../status-chip';
import {BranchProgress} from '../tasks/branch-progress';
import {Muted, Text} from '../text';
import {useFormat} from '../../hooks/use-format';

interface Props {
  project: ProjectOverview;
  /** Makes it a row of a list, with the description cut short. */
  onPress?: () => void;
}

export function ProjectCard({project, onPress}: Props): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {nameOf} = useDirectory();
  const {name, description, owner_id, start, end, progress} = project;
  const seesAll = useMembership().id === owner_id;
  const dates = end
    ? format.range(start, end)
    : t('projects.since', {date: format.date(start)});
  return (
    <Card
      title={name}
      subtitle={`${nameOf(owner_id)} · ${dates}`}
      onPress={onPress}
      right={
        project.status === 'closed' && (
          <StatusChip
            tone="neutral"
            icon="archive-outline"
            label={t('projects.statuses.closed')}
          />
        )
      }>
      {description ? (
        <Text variant="bodyMedium" numberOfLines={onPress && 2}>
          {description}
        </Text>
      ) : null}
      {progress.total > 0 ? <BranchProgress {...progress} /> : null}
      {progress.overdue > 0 || progress.total === 0 || !seesAll ? (
        <View style={layout.wrap}>
          {progress.overdue > 0 ? (
            <StatusChip
              tone="danger"
              icon="alert-circle-outline"
              label={t('projects.overdueCount', {count: progress.overdue})}
            />
          ) : null}
          {progress.total === 0 ? (
            <Muted>
              {t(seesAll ? 'tasks.empty.title' : 'projects.noneSeen')}
            </Muted>
          ) : (
            !seesAll && <Muted>{t('projects.onlySeen')}</Muted>
          )}
        </View>
      ) : null}
    </Card>
  );
}
