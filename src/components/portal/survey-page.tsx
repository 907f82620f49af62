import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  leastAnswersForTotals,
  surveyActions,
  type Survey,
} from '../../../contract/portal.ts';
import {useConfirm} from '../../context/feedback';
import {useWrite} from '../../store/api';
import {useMayCall} from '../../store/session';
import {Button} from '../button';
import {Card} from '../card';
import {useLeaveGuard} from '../form';
import {Notice} from '../notice';
import {Meter} from '../meter';
import {ChoiceRow, RowGroup} from '../rows';
import {Muted} from '../text';
import {useAction} from '../../hooks/use-action';

interface Props {
  item: Survey;
}

function Totals({item}: Props): ReactNode {
  const {t} = useTranslation();
  return item.questions.map(({text, options}, index) => (
    <Card key={index} title={text}>
      {options.map((option, choice) => {
        const count = item.totals?.[index]?.[choice] ?? 0;
        return (
          <Meter
            key={option}
            label={
              item.my_answers?.[index] === choice
                ? t('portal.survey.myAnswer', {option})
                : option
            }
            reading={String(count)}
            fraction={count / item.response_count}
          />
        );
      })}
    </Card>
  ));
}

function Ballot({item}: Props): ReactNode {
  const {t} = useTranslation();
  const [chosen, setChosen] = useState<Record<number, number>>({});
  const [send] = useWrite(surveyActions.answer);
  const answers = item.questions.flatMap((_, index) => chosen[index] ?? []);
  const [submit, busy] = useAction(() =>
    send({id: item.id, answers, questions: item.questions}),
  );
  const isDone = item.closed || item.my_answers !== null;
  const shown = isDone ? item.my_answers : chosen;
  useLeaveGuard(!isDone && answers.length > 0);
  return (
    <>
      {item.questions.map(({text, options}, index) => (
        <RowGroup key={index} title={text} role="radiogroup">
          {options.map((option, choice) => (
            <ChoiceRow
              key={option}
              title={option}
              checked={shown?.[index] === choice}
              disabled={isDone}
              onPress={() => setChosen({...chosen, [index]: choice})}
            />
          ))}
        </RowGroup>
      ))}
      {isDone ? null : (
        <>
          <Muted>{t('portal.survey.once')}</Muted>
          <Button
            mode="contained"
            busy={busy}
            disabled={answers.length < item.questions.length}
            onPress={() => submit()}>
            {t('portal.survey.send')}
          </Button>
        </>
      )}
    </>
  );
}

function CloseButton({item}: Props): ReactNode {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [send] = useWrite(surveyActions.close);
  const label = t('portal.survey.close');
  const [close, busy] = useAction(async () => {
    const agreed = await confirm({
      title: t('portal.survey.closeTitle'),
      message: t('portal.survey.closeMessage'),
      confirmLabel: label,
    });
    return agreed && send({id: item.id});
  });
  return useMayCall(surveyActions.close) && !item.closed ? (
    <Button mode="outlined" busy={busy} onPress={() => close()}>
      {label}
    </Button>
  ) : null;
}

export function SurveyPage({item}: Props): ReactNode {
  const {t} = useTranslation();
  if (item.totals) {
    return <Totals item={item} />;
  }
  return (
    <>
      {item.closed ? (
        <Notice
          tone="info"
          text={t('portal.survey.tooFew', {least: leastAnswersForTotals})}
        />
      ) : null}
      {item.my_answers && !item.closed ? (
        <Notice tone="success" text={t('portal.survey.thanks')} />
      ) : null}
      {/* Choices made for earlier questions must not carry over to new ones. */}
      <Ballot key={JSON.stringify(item.questions)} item={item} />
      <CloseButton item={item} />
    </>
  );
}
