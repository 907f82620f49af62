import type {Phrase} from './language.ts';
import type {TaskStatus} from './tasks.ts';

// What the server's documents call a task's values.

/** "#128", or nothing for a task that has not reached the server. */
export function numberText(number: number | null): string {
  return number === null ? '' : `#${number}`;
}

export const statusNames: Record<TaskStatus, Phrase> = {
  todo: {en: 'To do', tr: 'Yapılacak'},
  in_progress: {en: 'In progress', tr: 'Devam ediyor'},
  awaiting_approval: {en: 'Awaiting approval', tr: 'Onay bekliyor'},
  done: {en: 'Done', tr: 'Tamamlandı'},
  cancelled: {en: 'Cancelled', tr: 'İptal edildi'},
};

export const priorityNames: Record<number, Phrase> = {
  1: {en: 'Urgent', tr: 'Acil'},
  2: {en: 'High', tr: 'Yüksek'},
  3: {en: 'Normal', tr: 'Normal'},
  4: {en: 'Low', tr: 'Düşük'},
};
