import {priorityNames, statusNames} from '../../../contract/tasks-names.ts';
import {priorities, type TaskStatus} from '../../../contract/tasks.ts';
import {found} from '../../platform/http/refusal.ts';
import {chooser, type Choice, type Chooser} from '../sheet-import/chooser.ts';
import type {Findings} from '../sheet-import/findings.ts';

/** A task cannot arrive awaiting approval, since nobody has been asked. */
const statusWords = {
  todo: 'open|new|backlog|selected for development|reopened|not started|acik|yeni|yapilacaklar|baslamadi',
  in_progress:
    'doing|started|ongoing|in review|yapiliyor|suruyor|basladi|devam edenler',
  done: 'closed|resolved|complete|completed|finished|bitti|bitenler|yapildi|tamamlananlar',
  cancelled: "canceled|won't do|iptal",
};

const priorityWords = {
  1: 'highest|critical|blocker|kritik|cok yuksek|en yuksek',
  2: 'major',
  3: 'medium|orta',
  4: 'lowest|minor|trivial|cok dusuk|en dusuk',
};

const statusChoices = (
  Object.keys(statusWords) as (keyof typeof statusWords)[]
).map((status): Choice<TaskStatus> => ({
  value: status,
  label: statusNames[status],
  names: statusWords[status].split('|'),
  result: status,
}));

const priorityChoices = priorities.map((priority): Choice<number> => ({
  value: String(priority),
  label: found(priorityNames[priority]),
  names: [
    String(priority),
    `P${priority}`,
    ...priorityWords[priority].split('|'),
  ],
  result: priority,
}));

export function statusChooser(findings: Findings): Chooser<TaskStatus> {
  return chooser(findings, 'status', statusChoices, written => ({
    en: `Which status do the tasks marked “${written}” get?`,
    tr: `“${written}” durumundaki görevler hangi durumla aktarılsın?`,
  }));
}

export function priorityChooser(findings: Findings): Chooser<number> {
  return chooser(findings, 'priority', priorityChoices, written => ({
    en: `Which priority is “${written}”?`,
    tr: `“${written}” hangi önceliğe karşılık geliyor?`,
  }));
}
