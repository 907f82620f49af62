import {
  changeIn,
  type SubjectType,
  type Summary,
  type Verdict,
} from '../../../contract/approvals.ts';
import {dayFirst, wallClock} from '../../../contract/dates.ts';
import {inEachLanguage, type Phrase} from '../../../contract/language.ts';
import {lengthPhrase} from '../../../contract/leave-count.ts';
import {spanPhrase} from '../../../contract/leave-spans.ts';

export const subjectNames: Record<SubjectType, Phrase> = {
  leave: {en: 'Leave request', tr: 'İzin talebi'},
  overtime: {en: 'Overtime', tr: 'Fazla mesai'},
  vehicle: {en: 'Vehicle request', tr: 'Araç talebi'},
  task: {en: 'Task', tr: 'Görev'},
};

/** What a round is called in notifications and the audit log. */
export function nameOf(summary: Summary): Phrase {
  const change = changeIn(summary);
  if (!change) {
    return subjectNames[summary.type];
  }
  return change.end
    ? {en: 'Request to shorten leave', tr: 'İzin kısaltma talebi'}
    : {en: 'Request to cancel leave', tr: 'İzin iptal talebi'};
}

export const outcomeNames: Record<
  Verdict['decision'] | 'cancelled' | 'restored',
  Phrase
> = {
  approved: {en: 'approved', tr: 'onaylandı'},
  rejected: {en: 'rejected', tr: 'reddedildi'},
  cancelled: {en: 'cancelled', tr: 'iptal edildi'},
  restored: {en: 'restored', tr: 'geri yüklendi'},
};

export function stepApproved({
  step,
  steps,
}: {
  step: number;
  steps: number;
}): Phrase {
  return {
    en: `step ${step} of ${steps} approved`,
    tr: `${steps} adımdan ${step}. adım onaylandı`,
  };
}

export const nobodyElse: Phrase = {
  en: 'Approved automatically: nobody else in the organisation could decide.',
  tr: 'Kurumda karar verebilecek başka kimse olmadığı için otomatik onaylandı.',
};

export function spanBetween(from: string, to: string, zone: string): string {
  const [start, end] = [wallClock(from, zone), wallClock(to, zone)];
  const until = start.date === end.date ? '' : `${dayFirst(end.date)} `;
  return `${dayFirst(start.date)} ${start.time} – ${until}${end.time}`;
}

/** One line on what is asked for, for notifications and the audit log. */
export function describe(summary: Summary, timeZone: string): Phrase {
  return inEachLanguage(language => {
    switch (summary.type) {
      case 'leave': {
        const days = lengthPhrase(summary)[language];
        const newEnd = summary.change?.end;
        const shorter = newEnd
          ? ` → ${{en: 'last day', tr: 'son gün'}[language]} ${dayFirst(newEnd)}`
          : '';
        return `${summary.leave_type_name[language]}, ${spanPhrase(summary)[language]} (${days})${shorter}`;
      }
      case 'overtime':
        return `${dayFirst(summary.date)} ${summary.start} – ${summary.end}`;
      case 'vehicle':
        return `${summary.vehicle_name}, ${spanBetween(summary.from_at, summary.to_at, timeZone)}`;
      case 'task':
        return summary.title;
    }
  });
}

export function joinLines(phrase: Phrase, line?: string | null): Phrase {
  return inEachLanguage(language =>
    line ? `${phrase[language]}\n${line}` : phrase[language],
  );
}
