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

const statistics = z.object({
  /** How many organisations the totals cover. */
  organisations: z.number(),
  done: z.number(),
  open: z.number(),
  /** Among the open ones. */
  overdue: z.number(),
});

export type TaskStatistics = z.output<typeof statistics>;

export const evaluationApi = resource({
  path: '/evaluations',
  name: 'evaluations',
  topics: ['performance'],
  writers: 'member',
  fields: {
    subject_id: id,
    kind: z.enum(evaluationKinds).default('task'),
    period: requiredText(60),
    /** The dates that its task figures cover. See `datesCovered`. */
    period_start: date.nullable().default(null),
    period_end: date.nullable().default(null),
    scores: scores.default({}),
    comment: text(5000).default(''),
  },
  later: {status: z.enum(['draft', 'submitted']).default('draft')},
  shown: {
    evaluator_id: id,
    /** The task figures as they stood when it was submitted. */
    statistics: statistics.nullable(),
  },
  labels: {
    subject_id: {en: 'Person', tr: 'Değerlendirilen'},
    kind: {en: 'Kind', tr: 'Tür'},
    period_start: {en: 'Tasks due from', tr: 'Dönem başlangıcı'},
    period_end: {en: 'Tasks due until', tr: 'Dönem bitişi'},
    scores: {en: 'Scores', tr: 'Puanlar'},
    comment: {en: 'Comment', tr: 'Görüş'},
  },
});

export type Evaluation = ItemOf<typeof evaluationApi>;

/** Its own dates; else the year that its period is, such as "2026"; else all time. */
export function datesCovered({
  period,
  period_start,
  period_end,
}: Pick<Evaluation, 'period' | 'period_start' | 'period_end'>): {
  from?: string;
  to?: string;
} {
  const valid = (...dates: (string | null)[]): string | undefined =>
    dates.map(each => date.safeParse(each).data).find(Boolean);
  return {
    from: valid(period_start, `${period}-01-01`),
    to: valid(period_end, `${period}-12-31`),
  };
}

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

export const statisticsApi = {
  get: endpoint({
    method: 'GET',
    path: '/members/:id/task-statistics',
    summary:
      "Totals of a person's tasks: my own across my organisations, or this organisation's for someone I may evaluate",
    access: 'member',
    /** A task lies in a period by its due date or, with none, its creation. */
    input: byId.extend({from: date.optional(), to: date.optional()}),
    reply: statistics,
    topics: ['tasks'],
  }),
};
