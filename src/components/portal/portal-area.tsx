import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {
  ideaApi,
  ideaStatuses,
  portalItemApi,
  surveyApi,
  type Survey,
} from '../../../contract/portal.ts';
import type {ItemOf} from '../../../contract/resources.ts';
import {AttachmentImage} from '../files/picture';
import type {Area} from '../resources/area';
import * as kinds from '../resources/field-kinds';
import {statusMark} from '../resources/status';
import {
  resourceView,
  type Mark,
  type Summary,
  type Words,
} from '../resources/view';
import {menuDate, noonOf, useMenuDay} from './menu-day';
import {SurveyPage} from './survey-page';
import {blankQuestion, questions} from './survey-questions';

type PortalItem = ItemOf<typeof portalItemApi>;

const styles = StyleSheet.create({cover: {width: '100%', aspectRatio: 2}});

const written = {title: kinds.heading, body: kinds.paragraph};

function coverOf({cover_id}: PortalItem): ReactNode {
  return (
    cover_id && (
      <AttachmentImage attachment={{id: cover_id}} style={styles.cover} />
    )
  );
}

function published(item: PortalItem, {format}: Words): Summary {
  return {
    title: item.title,
    caption: [format.ago(item.published_at)],
    preview: item.body || coverOf(item),
  };
}

const events = resourceView({
  api: portalItemApi,
  texts: 'portal.events',
  icon: 'calendar-star',
  fields: {...written, starts_at: kinds.inputOnly(kinds.dayAndTime)},
  dated: true,
  preset: () => ({kind: 'event' as const}),
  useListing: () => ({filters: {kind: 'event' as const}}),
  summary: (item, words) => ({
    ...published(item, words),
    caption: [item.starts_at && words.format.dateTime(item.starts_at)],
  }),
});

const gallery = resourceView({
  api: portalItemApi,
  texts: 'portal.gallery',
  icon: 'image-multiple-outline',
  fields: written,
  preset: () => ({kind: 'gallery' as const}),
  useListing: () => ({filters: {kind: 'gallery' as const}}),
  summary: (item, words) => ({
    ...published(item, words),
    preview: coverOf(item) ?? item.body,
  }),
});

const campaigns = resourceView({
  api: portalItemApi,
  texts: 'portal.campaigns',
  icon: 'tag-outline',
  fields: written,
  preset: () => ({kind: 'campaign' as const}),
  useListing: () => ({filters: {kind: 'campaign' as const}}),
  summary: published,
});

const menu = resourceView({
  api: portalItemApi,
  texts: 'portal.menu',
  icon: 'silverware-fork-knife',
  fields: {starts_at: menuDate, ...written},
  preset: ({t, format}, day) => ({
    kind: 'menu' as const,
    title: t('portal.lunch'),
    starts_at: noonOf(day, format),
  }),
  useListing: useMenuDay,
  summary: ({title, body, starts_at}, {format}) => ({
    title,
    caption: [starts_at && format.day(format.dateOf(starts_at))],
    preview: body,
  }),
});

function surveyMark(survey: Survey, words: Words): Mark {
  return survey.my_answers && !survey.closed
    ? {label: words.t('portal.survey.answered'), tone: 'success'}
    : statusMark(survey.closed ? 'closed' : 'open', words);
}

const surveys = resourceView({
  api: surveyApi,
  texts: 'portal.surveys',
  icon: 'poll',
  fields: {
    title: kinds.heading,
    closes_at: kinds.inputOnly(kinds.dayAndTime),
    questions,
  },
  preset: () => ({questions: [blankQuestion]}),
  summary: (survey, words) => ({
    title: survey.title,
    mark: surveyMark(survey, words),
    caption: [
      words.t('portal.survey.closes', {
        time: words.format.inline.dateTime(survey.closes_at),
      }),
      (survey.closed || survey.may_remove) &&
        words.t('portal.survey.answers', {count: survey.response_count}),
    ],
  }),
  Extra: SurveyPage,
});

const ideas = resourceView({
  api: ideaApi,
  texts: 'portal.ideas',
  icon: 'lightbulb-outline',
  fields: {...written, response: kinds.paragraph},
  statuses: ideaStatuses,
  summary: (idea, words) => ({
    title: idea.title,
    mark: statusMark(idea.status, words),
    caption: [words.nameOf(idea.author_id), words.format.ago(idea.created_at)],
    preview: idea.body,
  }),
});

export const portalArea: Area = {
  screens: 'Portal',
  views: {events, surveys, ideas, gallery, campaigns, menu},
};
