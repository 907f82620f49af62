import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  averageScore,
  evaluationApi,
  goalApi,
  jobAnalysisApi,
  mayEvaluate,
} from '../../../contract/performance.ts';
import type {ItemOf} from '../../../contract/resources.ts';
import {useMembership} from '../../store/session';
import {NumberField} from '../form';
import type {Area} from '../resources/area';
import * as kinds from '../resources/field-kinds';
import {Meter} from '../meter';
import {statusMark} from '../resources/status';
import {resourceView, type FieldKind} from '../resources/view';
import {
  evaluationKind,
  EvaluationPage,
  scores,
  subject,
} from './evaluation-parts';
import {TaskTotals} from './task-totals';

function useOwnTotals(): {header: ReactNode} {
  return {header: <TaskTotals id={useMembership().id} />};
}

const evaluations = resourceView({
  api: evaluationApi,
  texts: 'performance.evaluations',
  icon: 'star-outline',
  fields: {
    subject_id: subject,
    period: kinds.heading,
    period_start: kinds.day,
    period_end: kinds.day,
    kind: evaluationKind,
    scores,
    comment: kinds.paragraph,
  },
  preset: ({format}) => ({period: format.today().slice(0, 4)}),
  mayAdd: ({me: {roles}, viewer, colleagues}) =>
    colleagues.some(person => mayEvaluate({...viewer, roles}, person.id)),
  useListing: useOwnTotals,
  summary: (evaluation, words) => {
    const {t, nameOf, format} = words;
    const average = averageScore(evaluation.scores);
    return {
      title: nameOf(evaluation.subject_id),
      mark: statusMark(evaluation.status, words),
      caption: [
        t(`performance.kinds.${evaluation.kind}`),
        evaluation.period,
        t('performance.by', {name: nameOf(evaluation.evaluator_id)}),
      ],
      preview: average && (
        <Meter
          label={t('performance.average')}
          reading={`${format.number(average)} / 5`}
          fraction={average / 5}
        />
      ),
    };
  },
  Extra: EvaluationPage,
});

function GoalProgress({item}: {item: ItemOf<typeof goalApi>}): ReactNode {
  const {t} = useTranslation();
  return (
    <Meter
      label={t('performance.progress')}
      reading={t('performance.percent', {amount: item.progress})}
      fraction={item.progress / 100}
    />
  );
}

const wholeNumber: FieldKind<number> = {
  Input: ({control, name, label}) => (
    <NumberField {...{control, name, label}} keyboardType="number-pad" />
  ),
};

const goals = resourceView({
  api: goalApi,
  texts: 'performance.goals',
  icon: 'target',
  fields: {
    title: kinds.heading,
    target_date: kinds.inputOnly(kinds.day),
    progress: wholeNumber,
  },
  summary: (goal, words) => ({
    title: goal.title,
    mark: goal.progress === 100 && statusMark('completed', words),
    caption: [
      words.nameOf(goal.membership_id),
      words.t('performance.target', {
        date: words.format.date(goal.target_date),
      }),
    ],
    preview: <GoalProgress item={goal} />,
  }),
  Extra: GoalProgress,
});

const analyses = resourceView({
  api: jobAnalysisApi,
  texts: 'performance.analyses',
  icon: 'card-account-details-outline',
  fields: {position: kinds.heading, body: kinds.paragraph},
  summary: ({position, body}) => ({title: position, preview: body}),
});

export const performanceArea: Area = {
  screens: 'Performance',
  views: {evaluations, goals, analyses},
};
