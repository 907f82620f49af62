import {criteria, evaluationApi} from '../../../contract/performance.ts';
import type {Tables} from '../../platform/db/tables.ts';
import {forbidden, invalidField} from '../../platform/http/refusal.ts';
import {notifierFor} from '../resources/notices.ts';
import {serveResource} from '../resources/resource-service.ts';
import {openFirst} from '../resources/rules.ts';
import {callerMayEvaluate} from './evaluators.ts';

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

export const evaluations = serveResource(evaluationApi, 'evaluations', {
  sortKey: row => openFirst(row, row.status === 'draft'),
  viewers: row =>
    row.status === 'draft'
      ? [row.evaluator_id]
      : [row.evaluator_id, row.subject_id, 'admin'],
  initial: tx => ({evaluator_id: tx.caller.id}),
  members: ['subject_id'],
  rights(caller, row) {
    const edit = row.evaluator_id === caller.id;
    return {edit, remove: edit && row.status === 'draft'};
  },
  fixed: (_, row) => (row.status === 'draft' ? undefined : {reason: isFinal}),
  async check(tx, {after}) {
    if (!(await callerMayEvaluate(tx, after.subject_id))) {
      throw forbidden({
        en: "Only a person's manager or an administrator can evaluate them.",
        tr: 'Bir çalışanı yalnızca yöneticisi ya da kurum yöneticisi değerlendirebilir.',
      });
    }
    checkScores(after);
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
