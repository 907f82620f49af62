import * as z from 'zod';
import {endpoint} from './endpoint.ts';
import {id, text} from './fields.ts';

const searchHit = z.object({
  subject_type: z.enum(['task', 'member', 'project', 'announcement']),
  subject_id: id,
  title: z.string(),
  /** A task's number. */
  number: z.number().nullable(),
  /** Where in a task the words stand, if not in the task itself. */
  found_in: z.enum(['log', 'file']).nullable(),
  /** The entry of the log that has the words or the file, if one does. */
  entry_id: id.nullable(),
  /** The words in their setting, or a line about the record. It may be empty. */
  excerpt: z.string(),
});

export type SearchHit = z.output<typeof searchHit>;

/** The most hits of each kind. */
export const mostHits = {task: 20, member: 5, project: 5, announcement: 5};

const searchResult = z.object({
  items: z.array(searchHit),
  /** More records match than are given. */
  has_more: z.boolean(),
});

export type SearchResult = z.output<typeof searchResult>;

type Required = 'subject_type' | 'subject_id' | 'title';

export function hitOf(
  fields: Pick<SearchHit, Required> & Partial<SearchHit>,
): SearchHit {
  return {number: null, found_in: null, entry_id: null, excerpt: '', ...fields};
}

/** Keeps the first hits of each kind, and only the first about any one record. */
export function resultOf(hits: SearchHit[]): SearchResult {
  const firsts = new Map<string, SearchHit>();
  hits.forEach(hit =>
    firsts.set(hit.subject_id, firsts.get(hit.subject_id) ?? hit),
  );
  const room = {...mostHits};
  const items = [...firsts.values()].filter(
    hit => room[hit.subject_type]-- > 0,
  );
  return {items, has_more: items.length < firsts.size};
}

/** The task number that a search such as "128" or "#128" may mean. */
export function searchedNumber(query: string): number | undefined {
  const digits = /^#?(\d{1,9})$/.exec(query.trim())?.[1];
  return digits ? Number(digits) : undefined;
}

export const searchApi = {
  search: endpoint({
    method: 'GET',
    path: '/search',
    summary:
      'The tasks, with their logs and file names, people, projects and announcements that I see',
    access: 'member',
    input: z.object({q: text(200).default('')}),
    reply: searchResult,
    topics: ['tasks', 'members', 'projects', 'announcements'],
  }),
};
