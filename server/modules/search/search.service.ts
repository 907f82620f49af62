import {
  askedTerms,
  excerptOf,
  termMatcher,
  wordingBelowTitle,
} from '../../../contract/search-terms.ts';
import {
  hitOf,
  mostHits,
  resultOf,
  searchedNumber,
  type SearchHit,
  type SearchResult,
} from '../../../contract/search.ts';
import type {MemberReading} from '../../platform/context.ts';
import {listAnnouncements} from '../announcements/announcements.queries.ts';
import {listContacts} from '../members/members.queries.ts';
import {projectsHolding} from '../projects/projects.queries.ts';
import {matchesOf, seenTaskNumbered, sourcesOf} from './task-search.queries.ts';

async function numberHits(
  context: MemberReading,
  q: string,
): Promise<SearchHit[]> {
  const wanted = searchedNumber(q);
  const tasks = wanted ? await seenTaskNumbered(context, wanted) : [];
  return tasks.map(({id, title, number}) =>
    hitOf({subject_type: 'task', subject_id: id, title, number}),
  );
}

async function taskHits(
  context: MemberReading,
  q: string,
): Promise<SearchHit[]> {
  const matches = (await matchesOf(context, askedTerms(q))).slice(
    0,
    mostHits.task + 1,
  );
  if (matches.length === 0) {
    return [];
  }
  const {tasks, texts} = await sourcesOf(context, matches);
  const holdsTerms = termMatcher(q);
  return matches.flatMap(({task_id, source_id, kind}) => {
    const task = tasks.find(each => each.id === task_id);
    const source = texts.find(
      each =>
        each.kind === kind &&
        each.source_id === source_id &&
        holdsTerms(each.text),
    );
    return task
      ? hitOf({
          subject_type: 'task',
          subject_id: task_id,
          title: task.title,
          number: task.number,
          found_in: kind === 'task' ? null : kind,
          entry_id: source_id === task_id ? null : source_id,
          excerpt: excerptOf(source?.text ?? wordingBelowTitle(task), q),
        })
      : [];
  });
}

/** People, projects and announcements come from their own lists, which know who may see what. */
export async function search(
  context: MemberReading,
  {q}: {q: string},
): Promise<SearchResult> {
  if (askedTerms(q).length === 0) {
    return resultOf([]);
  }
  const [numbered, tasks, people, projects, announcements] = await Promise.all([
    numberHits(context, q),
    taskHits(context, q),
    listContacts(context, {q, limit: mostHits.member + 1}),
    projectsHolding(context, q, mostHits.project + 1),
    listAnnouncements(context, {q, limit: mostHits.announcement + 1}),
  ]);
  return resultOf([
    ...numbered,
    ...tasks,
    ...people.items.map(({id, display_name, position}) =>
      hitOf({
        subject_type: 'member',
        subject_id: id,
        title: display_name,
        excerpt: position ?? '',
      }),
    ),
    ...projects.map(({id, name, description}) =>
      hitOf({
        subject_type: 'project',
        subject_id: id,
        title: name,
        excerpt: excerptOf(description, q),
      }),
    ),
    ...announcements.items.map(({id, title, excerpt}) =>
      hitOf({subject_type: 'announcement', subject_id: id, title, excerpt}),
    ),
  ]);
}
