import * as z from 'zod';
import {endpoint} from './endpoint.ts';
import {fieldLabels} from './field-labels.ts';
import {byId, date, id, nothing, requiredText, saying, text} from './fields.ts';
import {resource, storedInstant, whenFilter, type ItemOf} from './resources.ts';

const kind = z.enum(['event', 'campaign', 'gallery', 'menu']);

export const portalItemApi = resource({
  path: '/portal/items',
  name: 'events, campaigns, albums and menus',
  topics: ['portal'],
  writers: ['admin'],
  fields: {
    kind,
    title: requiredText(200),
    body: text(5000).default(''),
    starts_at: storedInstant.nullable().default(null),
  },
  shown: {
    published_at: z.string(),
    /** The first picture among its attachments. */
    cover_id: id.nullable(),
  },
  filters: {kind: kind.optional(), day: date.optional(), ...whenFilter},
  labels: {
    kind: {en: 'Kind', tr: 'Tür'},
    body: fieldLabels.description,
    starts_at: {en: 'Date', tr: 'Tarih'},
  },
  files: {owner_type: 'portal_item', others: 'read'},
});

export const ideaStatuses = [
  'new',
  'in_review',
  'accepted',
  'declined',
] as const;

export const ideaApi = resource({
  path: '/portal/ideas',
  name: 'ideas',
  topics: ['portal'],
  writers: 'member',
  fields: {title: requiredText(200), body: text(5000).default('')},
  later: {
    status: z.enum(ideaStatuses).default('new'),
    response: text(2000).default(''),
  },
  shown: {author_id: id},
  labels: {
    body: fieldLabels.description,
    response: {en: 'Reply', tr: 'Yanıt'},
  },
});

/** With fewer answers, the totals would give away what someone chose. */
export const leastAnswersForTotals = 3;

export const maxQuestions = 30;

const question = z.object({
  text: requiredText(300),
  options: z.array(requiredText(200)).refine(
    options =>
      options.length >= 2 &&
      options.length <= 10 &&
      new Set(options).size === options.length,
    saying({
      en: 'Write 2 to 10 different options.',
      tr: 'Birbirinden farklı en az 2, en fazla 10 seçenek yazın.',
    }),
  ),
});

export type Question = z.output<typeof question>;

const questions = z.array(question).min(1).max(maxQuestions);

/** For each question, the position of the chosen option, from 0. */
const answers = z.array(z.number().int().min(0)).max(maxQuestions);

export const surveyApi = resource({
  path: '/portal/surveys',
  name: 'surveys',
  topics: ['portal'],
  writers: ['admin'],
  fields: {
    title: requiredText(200),
    closes_at: storedInstant,
    questions,
  },
  shown: {
    closed: z.boolean(),
    response_count: z.number(),
    my_answers: answers.nullable(),
    /** Per question and option. Null until it closes with enough answers. */
    totals: z.array(z.array(z.number())).nullable(),
  },
  labels: {
    closes_at: {en: 'Closes', tr: 'Kapanış'},
    questions: {en: 'Questions', tr: 'Sorular'},
  },
});

export type Survey = ItemOf<typeof surveyApi>;

export const surveyActions = {
  answer: endpoint({
    method: 'POST',
    path: '/portal/surveys/:id/answers',
    summary: 'Answer an open survey, once',
    access: 'member',
    input: z.object({
      id,
      answers,
      /** The questions as they were shown, in case they have changed since. */
      questions: questions.optional(),
    }),
    reply: nothing,
    topics: ['portal'],
    labels: {answers: {en: 'Answers', tr: 'Yanıtlar'}},
  }),
  close: endpoint({
    method: 'POST',
    path: '/portal/surveys/:id/close',
    summary: 'Close a survey now, for good',
    access: ['admin'],
    input: byId,
    reply: nothing,
    topics: ['portal'],
  }),
};
