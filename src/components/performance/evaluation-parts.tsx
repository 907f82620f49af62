import {useCallback, type ReactNode} from 'react';
import {useWatch, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Colleague} from '../../../contract/members.ts';
import {
  criteria,
  datesCovered,
  evaluationApi,
  evaluationKinds,
  mayEvaluate,
  type Evaluation,
  type EvaluationKind,
  type Scores,
} from '../../../contract/performance.ts';
import {useConfirm} from '../../context/feedback';
import {useWrite} from '../../store/api';
import {useMembership, useViewer} from '../../store/session';
import {layout} from '../../styles';
import {Button} from '../button';
import {Card} from '../card';
import {Chips, FieldFrame, MemberField, useBinding} from '../form';
import {Meter} from '../meter';
import type {FieldKind, InputProps} from '../resources/view';
import {Muted} from '../text';
import {useAction} from '../../hooks/use-action';
import {TaskTotals, TotalsCard} from './task-totals';

const scale = [1, 2, 3, 4, 5].map(value => ({value, label: String(value)}));

function SubjectInput(props: InputProps): ReactNode {
  const {roles} = useMembership();
  const viewer = useViewer();
  const id: string | null = useWatch({
    control: props.control,
    name: props.name,
  });
  const [period, period_start, period_end] = useWatch({
    control: props.control,
    name: ['period', 'period_start', 'period_end'],
  });
  const only = useCallback(
    (person: Colleague) => mayEvaluate({...viewer, roles}, person.id),
    [viewer, roles],
  );
  return (
    <>
      <MemberField {...props} only={only} />
      {id ? (
        <TaskTotals
          id={id}
          {...datesCovered({period, period_start, period_end})}
        />
      ) : null}
    </>
  );
}

export const subject: FieldKind<string> = {Input: SubjectInput};

/** The two kinds have different criteria, so changing it clears the scores. */
function KindInput(props: InputProps): ReactNode {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {value, onChange} = useBinding<FieldValues, EvaluationKind>(props);
  const given = useBinding<FieldValues, Scores>({
    control: props.control,
    name: 'scores',
  });
  const change = async (next: EvaluationKind | null): Promise<void> => {
    const question = {
      title: t('performance.clearTitle'),
      message: t('performance.clearMessage'),
      confirmLabel: t('performance.clear'),
    };
    if (
      next !== value &&
      next &&
      (Object.keys(given.value ?? {}).length === 0 || (await confirm(question)))
    ) {
      given.onChange({});
      onChange(next);
    }
  };
  const options = evaluationKinds.map(each => ({
    value: each,
    label: t(`performance.kinds.${each}`),
  }));
  return (
    <Chips
      label={props.label}
      options={options}
      value={value}
      onChange={change}
    />
  );
}

export const evaluationKind: FieldKind<EvaluationKind> = {
  Input: KindInput,
  inWords: (kind, {t}) => t(`performance.kinds.${kind}`),
};

function ScoresInput(props: InputProps): ReactNode {
  const {t} = useTranslation();
  const kind: EvaluationKind = useWatch({control: props.control, name: 'kind'});
  const {value, onChange, error} = useBinding<FieldValues, Scores>(props);
  return (
    <FieldFrame error={error} hint={t('performance.scale')}>
      <View style={layout.stack}>
        {criteria[kind].map(criterion => (
          <Chips
            key={criterion}
            label={t(`performance.criteria.${criterion}`)}
            options={scale}
            value={value?.[criterion]}
            onChange={score => onChange({...value, [criterion]: score})}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

export const scores: FieldKind<Scores> = {Input: ScoresInput};

function SubmitButton({id}: {id: string}): ReactNode {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [update] = useWrite(evaluationApi.update);
  const [submit, busy] = useAction(async () => {
    const agreed = await confirm({
      title: t('performance.submitTitle'),
      message: t('performance.submitMessage'),
      confirmLabel: t('common.send'),
    });
    return agreed && update({id, status: 'submitted'});
  });
  return (
    <>
      <Muted>{t('performance.draftHint')}</Muted>
      <Button mode="contained" busy={busy} onPress={() => submit()}>
        {t('performance.submit')}
      </Button>
    </>
  );
}

export function EvaluationPage({item}: {item: Evaluation}): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <Card title={t('performance.scores')}>
        {criteria[item.kind].map(criterion => (
          <Meter
            key={criterion}
            label={t(`performance.criteria.${criterion}`)}
            reading={`${item.scores[criterion] ?? '–'} / ${scale.length}`}
            fraction={(item.scores[criterion] ?? 0) / scale.length}
          />
        ))}
      </Card>
      {item.statistics ? (
        <TotalsCard
          id={item.subject_id}
          data={item.statistics}
          note={t('performance.totals.asSubmitted')}
        />
      ) : null}
      {item.status === 'draft' ? (
        <TaskTotals id={item.subject_id} {...datesCovered(item)} />
      ) : null}
      {item.may_edit.includes('status') ? <SubmitButton id={item.id} /> : null}
    </>
  );
}
