import {
  criteria,
  datesCovered,
  evaluationApi,
} from '../../../contract/performance.ts';
import type {Tables} from '../../platform/db/tables.ts';
import {clash, forbidden, invalidField} from '../../platform/http/refusal.ts';
import {notifierFor} from '../resources/notices.ts';
import {serveResource} from '../resources/resource-service.ts';
import {openFirst} from '../resources/rules.ts';
import {callerMayEvaluate} from './evaluators.ts';
import {endsAfterStart} from '../../../contract/fields.ts';
import {fold} from '../../../contract/text.ts';
import type {Reading} from '../../platform/context.ts';
import {taskStatistics} from './statistics.ts';

type EvaluationRow = Tables['evaluations'];

const tell = notifierFor<EvaluationRow>('evaluation', row => row.period);

const isFinal = {
  en: 'A submitted evaluation cannot be changed.',
  tr: 'Gönderilmiş bir değerlendirme değiştirilemez.',
};

function checkScores({kind, scores, status}: EvaluationRow): void {
  const scored = criteria[kind].filter(criterion => criterion in scores);
  if (scored.length < Object.keys(scores).length) {
    throw invalidField('scores', {
      en: 'These criteria belong to the other kind of evaluation.',
      tr: 'Bu ölçütler diğer değerlendirme türüne ait.',
    });
  }
  if (status === 'submitted' && scored.length < criteria[kind].length) {
    throw invalidField('scores', {
      en: 'Score every criterion before you submit.',
      tr: 'Göndermeden önce tüm ölçütleri puanlayın.',
    });
  }
}

function checkPeriod({period_start, period_end}: EvaluationRow): void {
  if (period_start && period_end && period_end < period_start) {
    throw invalidField('period_end', endsAfterStart.params.phrase);
  }
}

async function checkNotSubmitted(
  {db}: Reading,
  {org_id, evaluator_id, subject_id, kind, period}: EvaluationRow,
): Promise<void> {
  const submitted = await db
    .selectFrom('evaluations')
    .select('period')
    .where(eb =>
      eb.and({org_id, evaluator_id, subject_id, kind, status: 'submitted'}),
    )
    .execute();
  if (submitted.some(other => fold(other.period) === fold(period))) {
    const phrase = {
      en: 'You have already submitted this evaluation of this person for this period.',
      tr: 'Bu kişinin bu döneme ait değerlendirmesini zaten gönderdiniz.',
    };
    throw clash('already_submitted', phrase, 'period');
  }
}

export const evaluations = serveResource(evaluationApi, 'evaluations', {
  sortKey: row => openFirst(row, row.status === 'draft'),
  viewers: row =>
    row.status === 'draft'
      ? [row.evaluator_id]
      : [row.evaluator_id, row.subject_id, 'admin'],
  initial: tx => ({evaluator_id: tx.caller.id, statistics: null}),
  members: ['subject_id'],
  rights(caller, row) {
    const edit = row.evaluator_id === caller.id;
    return {edit, remove: edit && row.status === 'draft'};
  },
  fixed: (_, row) => (row.status === 'draft' ? undefined : {reason: isFinal}),
  async follows(tx, {after}) {
    return after.status === 'submitted' && after.subject_id !== tx.caller.id
      ? {
          statistics: await taskStatistics(tx, {
            id: after.subject_id,
            ...datesCovered(after),
          }),
        }
      : {};
  },
  async check(tx, {after}) {
    if (!(await callerMayEvaluate(tx, after.subject_id))) {
      throw forbidden({
        en: "Only a person's manager or an administrator can evaluate them.",
        tr: 'Bir çalışanı yalnızca yöneticisi ya da kurum yöneticisi değerlendirebilir.',
      });
    }
    checkPeriod(after);
    checkScores(after);
    if (after.status === 'submitted') {
      await checkNotSubmitted(tx, after);
    }
  },
  async saved(tx, {after}) {
    if (after.status === 'submitted') {
      await tell(tx, after, [after.subject_id], {
        en: 'Your evaluation is ready',
        tr: 'Değerlendirmeniz hazır',
      });
    }
  },
});
