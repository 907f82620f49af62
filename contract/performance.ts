import * as z from 'zod';
import {endpoint} from './endpoint.ts';
import {byId, date, id, requiredText, text} from './fields.ts';
import {resource, type ItemOf} from './resources.ts';
import type {Role} from './roles.ts';

export const evaluationKinds = ['task', 'competency'] as const;

export type EvaluationKind = (typeof evaluationKinds)[number];

export const criteria = {
  task: ['quality', 'timeliness', 'planning', 'safety'],
  competency: ['knowledge', 'communication', 'teamwork', 'initiative'],
} as const;

const scores = z.partialRecord(
  z.enum([...criteria.task, ...criteria.competency]),
  z.number().int().min(1).max(5),
);

export type Scores = z.output<typeof scores>;

/** A person's manager or head, or an administrator, and never the person themselves. */
export function mayEvaluate(
  evaluator: {
    id: string;
    roles: readonly Role[];
    leads(memberId: string): boolean;
  },
  personId: string,
): boolean {
  return (
    personId !== evaluator.id &&
    (evaluator.leads(personId) || evaluator.roles.includes('admin'))
  );
}

/** To one decimal. Null until something is scored. */
export function averageScore(given: Scores): number | null {
  const all = Object.values(given);
  const sum = all.reduce((total, score) => total + score, 0);
  return all.length > 0 ? Math.round((sum / all.length) * 10) / 10 : null;
}

export const evaluationApi = resource({
  path: '/evaluations',
  name: 'evaluations',
  topics: ['performance'],
  writers: 'member',
  fields: {
    subject_id: id,
    kind: z.enum(evaluationKinds).default('task'),
    period: requiredText(60),
    scores: scores.default({}),
    comment: text(5000).default(''),
  },
  later: {status: z.enum(['draft', 'submitted']).default('draft')},
  shown: {evaluator_id: id},
  labels: {
    subject_id: {en: 'Person', tr: 'Değerlendirilen'},
    kind: {en: 'Kind', tr: 'Tür'},
    scores: {en: 'Scores', tr: 'Puanlar'},
    comment: {en: 'Comment', tr: 'Görüş'},
  },
});

export type Evaluation = ItemOf<typeof evaluationApi>;

export const goalApi = resource({
  path: '/goals',
  name: 'goals',
  topics: ['performance'],
  writers: 'member',
  fields: {
    title: requiredText(200),
    target_date: date,
    progress: z.number().int().min(0).max(100).default(0),
  },
  shown: {membership_id: id},
  labels: {
    target_date: {en: 'Target date', tr: 'Hedef tarihi'},
    progress: {en: 'Progress (%)', tr: 'İlerleme (%)'},
  },
});

export const jobAnalysisApi = resource({
  path: '/job-analyses',
  name: 'job analyses',
  topics: ['performance'],
  writers: ['admin'],
  fields: {position: requiredText(120), body: requiredText(10_000)},
  labels: {
    position: {en: 'Position', tr: 'Unvan'},
    body: {en: 'Duties and requirements', tr: 'Görev ve nitelikler'},
  },
});

const statistics = z.object({
  /** How many organisations the totals cover. */
  organisations: z.number(),
  done: z.number(),
  open: z.number(),
  /** Among the open ones. */
  overdue: z.number(),
});

export type TaskStatistics = z.output<typeof statistics>;

export const statisticsApi = {
  get: endpoint({
    method: 'GET',
    path: '/members/:id/task-statistics',
    summary:
      "Totals of a person's tasks: my own across my organisations, or this organisation's for someone I may evaluate",
    access: 'member',
    input: byId,
    reply: statistics,
    topics: ['tasks'],
  }),
};
