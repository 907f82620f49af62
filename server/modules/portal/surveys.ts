import {isDeepStrictEqual} from 'node:util';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import {
  leastAnswersForTotals,
  type Question,
  type surveyActions,
  surveyApi,
} from '../../../contract/portal.ts';
import type {
  MemberReading,
  MemberWriting,
  Reading,
} from '../../platform/context.ts';
import type {Tables} from '../../platform/db/tables.ts';
import {clash, invalidField} from '../../platform/http/refusal.ts';
import {serveResource} from '../resources/resource-service.ts';
import {tellMembers} from '../../platform/realtime/realtime.ts';
import {idsWithRole, notifierFor} from '../resources/notices.ts';

type SurveyRow = Tables['surveys'];
type Ballot = ParsedInputOf<typeof surveyActions.answer>;

const tell = notifierFor<SurveyRow>('survey', row => row.title);

const hasClosed = {en: 'This survey has closed.', tr: 'Bu anket kapandı.'};

function isClosed({now}: Reading, survey: SurveyRow): boolean {
  return survey.closes_at <= now.toISOString();
}

async function ownAnswers(
  {db, caller}: MemberReading,
  ofSurveys: SurveyRow[],
): Promise<Map<string, number[]>> {
  const ids = ofSurveys.map(survey => survey.id);
  const responses = await db
    .selectFrom('survey_responses')
    .select(['survey_id', 'answers'])
    .where('survey_id', 'in', ids)
    .where('membership_id', '=', caller.id)
    .execute();
  return new Map(responses.map(each => [each.survey_id, each.answers]));
}

// Totals that could be seen before and after one more answer would give that
// answer away. So they wait for the close, and a closed survey stays closed.
export const surveys = serveResource(surveyApi, 'surveys', {
  sortKey: row => row.closes_at,
  initial: () => ({response_count: 0, tally: []}),
  fixed(context, row) {
    if (isClosed(context, row)) {
      return {reason: hasClosed};
    }
    const reason = {
      en: 'The questions cannot change once someone has answered.',
      tr: 'Yanıtlanmış bir anketin soruları değiştirilemez.',
    };
    return row.response_count > 0 ? {fields: ['questions'], reason} : undefined;
  },
  check(tx, {after}) {
    if (isClosed(tx, after)) {
      throw invalidField('closes_at', {
        en: 'Choose a time in the future.',
        tr: 'İleri bir zaman seçin.',
      });
    }
  },
  async saved(tx, {before, after}) {
    if (!before) {
      await tell(tx, after, await idsWithRole(tx, 'employee'), {
        en: 'A new survey',
        tr: 'Yeni anket',
      });
    }
  },
  async derive(context, rows) {
    const answers = await ownAnswers(context, rows);
    return row => {
      const closed = isClosed(context, row);
      const isSafe = closed && row.response_count >= leastAnswersForTotals;
      return {
        closed,
        my_answers: answers.get(row.id) ?? null,
        totals: isSafe ? row.tally : null,
      };
    };
  },
});

async function loadOpen(tx: MemberWriting, id: string): Promise<SurveyRow> {
  const survey = await surveys.load(tx, id);
  if (isClosed(tx, survey)) {
    throw clash('survey_closed', hasClosed);
  }
  return survey;
}

function checkAnswers(
  questions: Question[],
  {answers, questions: shown}: Ballot,
): void {
  if (shown && !isDeepStrictEqual(shown, questions)) {
    throw clash('questions_changed', {
      en: 'The questions have just changed. Please answer the new ones.',
      tr: 'Anketin soruları az önce değişti. Lütfen yeni soruları yanıtlayın.',
    });
  }
  if (
    answers.length !== questions.length ||
    answers.some((choice, index) => !questions[index]?.options[choice])
  ) {
    throw invalidField('answers', {
      en: 'Choose one option for each question.',
      tr: 'Her soru için bir seçenek işaretleyin.',
    });
  }
}

export async function answerSurvey(
  tx: MemberWriting,
  input: Ballot,
): Promise<Record<string, never>> {
  const {id, answers} = input;
  const before = await loadOpen(tx, id);
  if ((await ownAnswers(tx, [before])).size > 0) {
    throw clash('already_answered', {
      en: 'You have answered this survey already.',
      tr: 'Bu anketi daha önce yanıtladınız.',
    });
  }
  const {questions, org_id} = before;
  checkAnswers(questions, input);
  await tx.db
    .insertInto('survey_responses')
    .values({survey_id: id, org_id, membership_id: tx.caller.id, answers})
    .execute();
  const tally = questions.map(({options}, index) =>
    options.map(
      (_, choice) =>
        (before.tally[index]?.[choice] ?? 0) +
        Number(answers[index] === choice),
    ),
  );
  // Only administrators are told, or each answer would make a whole factory fetch again.
  await tx.db
    .updateTable('surveys')
    .set({tally, response_count: before.response_count + 1})
    .where('id', '=', id)
    .execute();
  tellMembers(tx, await idsWithRole(tx, 'admin'), {topics: ['portal']});
  return {};
}

export async function closeSurvey(
  tx: MemberWriting,
  {id}: {id: string},
): Promise<Record<string, never>> {
  const survey = await loadOpen(tx, id);
  await surveys.store(tx, {
    after: {...survey, closes_at: tx.now.toISOString()},
  });
  return {};
}
