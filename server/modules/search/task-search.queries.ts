import {sql} from 'kysely';
import {needleOf, type Term} from '../../../contract/search-terms.ts';
import {mostHits} from '../../../contract/search.ts';
import {
  openStatuses,
  taskStatuses,
  type TaskStatus,
} from '../../../contract/tasks.ts';
import {compareText} from '../../../contract/text.ts';
import type {MemberReading} from '../../platform/context.ts';
import {textsWith} from '../../platform/db/full-text.ts';
import type {SearchTextRow, TaskRow} from '../../schema/tables/tasks.ts';
import {headedBy} from '../members/managers.queries.ts';
import {projectsJoinedBy} from '../projects/project-members.queries.ts';
import {literals} from '../tasks/task-relations.ts';
import {seenBy} from '../tasks/task-viewers.ts';

export type Match = Omit<SearchTextRow, 'terms'>;

/** With more matches than this on the whole server, the words count as common. */
export const mostFromIndex = 500;

const closedStatuses = taskStatuses.filter(
  status => !openStatuses.includes(status),
);

/** Asks for whole words, because a common word as a prefix costs the index many times more. */
async function areCommonWords(
  {db, services}: MemberReading,
  terms: Term[],
): Promise<boolean> {
  const words = terms.map(({text}) => ({text, isPrefix: false}));
  const texts = textsWith(services.database.engine, words, mostFromIndex);
  const {rows} = await sql<{
    count: number;
  }>`select count(*) as count from (${texts}) s`.execute(db);
  return rows[0]?.count === mostFromIndex;
}

async function fromIndex(
  {db, caller, services}: MemberReading,
  terms: Term[],
): Promise<{seen: Match[]; isWhole: boolean}> {
  const texts = textsWith(services.database.engine, terms, mostFromIndex);
  const {rows} = await sql<Match & {is_seen: number}>`
    select task_id, source_id, kind, created_at,
      case when ${seenBy(caller.id, 's.task_id')} then 1 else 0 end as is_seen
    from (${texts}) s`.execute(db);
  return {
    seen: rows.filter(row => row.is_seen),
    isWhole: rows.length < mostFromIndex,
  };
}

/** Reads the caller's own tasks until enough of them have the terms. */
async function amongOwn(
  {db, caller}: MemberReading,
  terms: Term[],
  statuses: TaskStatus[],
): Promise<Match[]> {
  const holds = terms.map(term => sql`s.terms like ${`%${needleOf(term)}%`}`);
  const viewers = [
    sql`${caller.id}`,
    headedBy(caller.id),
    projectsJoinedBy(caller.id),
  ];
  const parts = viewers.map(
    ids => sql`select v.task_id from task_viewers v
      where v.member_id in (${ids}) and v.status in (${literals(statuses)})`,
  );
  const firstMatch = sql`select s.kind || ' ' || s.source_id || ' ' || s.created_at
    from search_texts s where s.task_id = own.task_id and ${sql.join(holds, sql` and `)}
    order by s.created_at limit 1`;
  // A subquery for each task, which neither engine can turn into a read of all texts.
  const {rows} = await sql<{task_id: string; found: string}>`
    select task_id, (${firstMatch}) as found from (${sql.join(parts, sql` union all `)}) own
    where (${firstMatch}) is not null limit ${sql.lit(mostHits.task * 5)}`.execute(
    db,
  );
  return rows.map(({task_id, found}) => {
    const [kind, source_id, created_at] = found.split(' ');
    return {task_id, kind, source_id, created_at} as Match;
  });
}

/** One match for each task, newest first. A task's own wording beats its log and files. */
function bestOfEach(matches: Match[]): Match[] {
  const best = new Map<string, Match>();
  for (const match of matches.sort((a, b) =>
    compareText(b.created_at, a.created_at),
  )) {
    if (match.kind === 'task' || !best.has(match.task_id)) {
      best.set(match.task_id, match);
    }
  }
  return [...best.values()];
}

/**
 * The index answers for rare words. Common ones mostly stand in other people's
 * tasks, so it is quicker to read the caller's own, and the open ones first.
 */
export async function matchesOf(
  context: MemberReading,
  terms: Term[],
): Promise<Match[]> {
  if (!(await areCommonWords(context, terms))) {
    const {seen, isWhole} = await fromIndex(context, terms);
    if (isWhole) {
      return bestOfEach(seen);
    }
  }
  const open = bestOfEach(await amongOwn(context, terms, openStatuses));
  return open.length > mostHits.task
    ? open
    : [...open, ...bestOfEach(await amongOwn(context, terms, closedStatuses))];
}

export async function seenTaskNumbered(
  {db, caller}: MemberReading,
  number: number,
): Promise<Pick<TaskRow, 'id' | 'title' | 'number'>[]> {
  return db
    .selectFrom('tasks')
    .select(['id', 'title', 'number'])
    .where(eb => eb.and({org_id: caller.org_id, number}))
    .where(seenBy(caller.id, 'tasks.id'))
    .execute();
}

/** The tasks of some matches, and the texts of their entries and files by `source_id`. */
export async function sourcesOf(
  {db, caller}: MemberReading,
  matches: Match[],
): Promise<{
  tasks: TaskRow[];
  texts: {kind: string; source_id: string; text: string}[];
}> {
  const ids = matches.map(match => match.source_id);
  const [tasks, entries, files] = await Promise.all([
    db
      .selectFrom('tasks')
      .selectAll()
      .where(
        'id',
        'in',
        matches.map(match => match.task_id),
      )
      .execute(),
    db
      .selectFrom('task_entries')
      .select([sql.lit('log').as('kind'), 'id as source_id', 'body as text'])
      .where('id', 'in', ids)
      .execute(),
    db
      .selectFrom('attachments')
      .select([
        sql.lit('file').as('kind'),
        'owner_id as source_id',
        'name as text',
      ])
      .where('org_id', '=', caller.org_id)
      .where('owner_type', 'in', ['task', 'activity'])
      .where('owner_id', 'in', ids)
      .execute(),
  ]);
  return {tasks, texts: [...entries, ...files]};
}
