import {announcementApi} from '../../../contract/announcements.ts';
import {projectApi} from '../../../contract/projects.ts';
import {
  hitOf,
  resultOf,
  type SearchHit,
  type SearchResult,
} from '../../../contract/search.ts';
import {fold, searchMatcher} from '../../../contract/text.ts';
import {useRead, useReadPages} from '../../store/api';
import {useDirectory} from '../../store/session';
import {useStoredTaskHits} from '../../store/tasks';

/** What the device itself can find: shown at once, and all there is with no signal. */
export function useDeviceSearch(q: string): SearchResult {
  const tasks = useStoredTaskHits(q);
  const {colleagues} = useDirectory();
  const projects = useRead(projectApi.names, {}).data?.items ?? [];
  const announcements = useReadPages(announcementApi.list, {q: ''}).items;
  if (!q) {
    return resultOf([]);
  }
  const matches = searchMatcher(q);
  const named = (
    subject_type: SearchHit['subject_type'],
    subject_id: string,
    title: string,
    excerpt = '',
  ): SearchHit[] =>
    matches(fold(`${title} ${excerpt}`))
      ? [hitOf({subject_type, subject_id, title, excerpt})]
      : [];
  return resultOf([
    ...tasks,
    ...colleagues.flatMap(({id, display_name}) =>
      named('member', id, display_name),
    ),
    ...projects.flatMap(({id, name}) => named('project', id, name)),
    ...announcements.flatMap(({id, title, excerpt}) =>
      named('announcement', id, title, excerpt),
    ),
  ]);
}
