import {Fragment, useState, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Home as HomeData} from '../../../contract/home.ts';
import {AfterFirstPaint} from '../../components/after-first-paint';
import {AnnouncementRow} from '../../components/announcements/announcement-row';
import {
  ApprovalsSection,
  OwnRequestsSection,
} from '../../components/home/approvals-section';
import {AnnouncementsSection} from '../../components/home/announcements-section';
import {DaySummary} from '../../components/home/day-summary';
import {LeaveSection} from '../../components/home/leave-section';
import {QuickActionsSection} from '../../components/home/quick-actions-section';
import {InstallHint} from '../../components/home/install-hint';
import {Panel} from '../../components/home/section';
import {TasksSection} from '../../components/home/tasks-section';
import {Loaded} from '../../components/loaded';
import {SetUpCard} from '../../components/people-admin/set-up-card';
import {Screen} from '../../components/screen';
import {useHome} from '../../store/home';
import {space} from '../../styles';

const sections = {
  approvals: ApprovalsSection,
  tasks: TasksSection,
  actions: QuickActionsSection,
  requests: OwnRequestsSection,
  leave: LeaveSection,
  announcements: AnnouncementsSection,
};

type Column = (keyof typeof sections)[];

/** On a phone, approvals lead for those who decide, and otherwise come last. */
function arrange(columns: number, decides: boolean): Column[] {
  if (columns >= 3) {
    return [
      ['tasks'],
      ['approvals', 'announcements'],
      ['actions', 'leave', 'requests'],
    ];
  }
  if (columns === 2) {
    return [
      ['tasks', 'announcements'],
      ['approvals', 'actions', 'requests', 'leave'],
    ];
  }
  const rest: Column = [
    'tasks',
    'actions',
    'leave',
    'requests',
    'announcements',
  ];
  return [decides ? ['approvals', ...rest] : [...rest, 'approvals']];
}

const leastColumnWidth = 400;

function Sections({home}: {home: HomeData}): ReactNode {
  const {width, fontScale} = useWindowDimensions();
  // Stays on top after the last approval, so that nothing jumps under a thumb.
  const [decides, setDecides] = useState(false);
  if (home.pending_approvals > 0 && !decides) {
    setDecides(true);
  }
  const columns = Math.floor(
    width / (leastColumnWidth * Math.max(1, fontScale)),
  );
  return (
    <View style={styles.columns}>
      {arrange(columns, decides).map((column, place) => (
        <View key={place} style={styles.column}>
          {column.map((name, row) => {
            const Section = sections[name];
            const Frame =
              columns < 2 && row > 0 && name !== 'tasks'
                ? AfterFirstPaint
                : Fragment;
            return (
              <Frame key={name}>
                <Section home={home} />
              </Frame>
            );
          })}
        </View>
      ))}
    </View>
  );
}

export default function Home(): ReactNode {
  const read = useHome();
  return (
    <Screen wide read={read}>
      <Loaded read={read}>
        {home => (
          <View style={styles.page}>
            <DaySummary home={home} read={read} />
            <Panel>
              {home.prominent_announcements.map(item => (
                <AnnouncementRow key={item.id} item={item} onTop />
              ))}
            </Panel>
            <InstallHint />
            <SetUpCard />
            <Sections home={home} />
          </View>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {gap: space.xs},
  columns: {flexDirection: 'row', gap: space.xl},
  column: {flex: 1, gap: space.sm},
});
