import {sql} from 'kysely';
import type {Phrase} from '../../../contract/language.ts';
import type {TypesOf} from '../../../contract/resources.ts';
import {isAhead, meetingApi, trainingApi} from '../../../contract/services.ts';
import {invalidField} from '../../platform/http/refusal.ts';
import {notifierFor} from '../resources/notices.ts';
import {serveResource} from '../resources/resource-service.ts';
import type {Rules} from '../resources/rules.ts';
import type {GatheringRow} from '../../schema/tables/services.ts';

export const endsAt = sql<string>`coalesce(ends_at, starts_at)`;

function gatheringRules(
  subject: 'training' | 'meeting',
  titles: Record<'invited' | 'moved' | 'cancelled' | 'dropped', Phrase>,
): Omit<Rules<TypesOf<typeof meetingApi>, GatheringRow>, 'table'> {
  const tell = notifierFor<GatheringRow>(subject, row => row.title);
  // For those who can no longer open the record, the notice opens the list.
  const tellOutsider = notifierFor<GatheringRow>(
    `${subject}s`,
    row => row.title,
  );
  return {
    sortKey: row => row.starts_at,
    endsAt,
    initial: tx => ({organiser_id: tx.caller.id}),
    members: ['assignee_ids'],
    check(_, {after: {starts_at, ends_at}}) {
      if (ends_at && ends_at <= starts_at) {
        throw invalidField('ends_at', {
          en: 'The end must be after the start.',
          tr: 'Bitiş, başlangıçtan sonra olmalı.',
        });
      }
    },
    async saved(tx, {before, after}) {
      const earlier = new Set(before?.assignee_ids);
      const staying = after.assignee_ids.filter(id => earlier.has(id));
      const added = after.assignee_ids.filter(id => !earlier.has(id));
      if (before && isAhead(before, tx.now)) {
        const dropped = [...earlier].filter(
          id => !after.assignee_ids.includes(id),
        );
        await tellOutsider(tx, before, dropped, titles.dropped);
      }
      if (after.status === 'cancelled' && before?.status !== 'cancelled') {
        await tell(tx, after, staying, titles.cancelled);
      }
      if (after.status !== 'planned') {
        return;
      }
      await tell(tx, after, added, titles.invited);
      const plan = ['status', 'starts_at', 'ends_at', 'location'] as const;
      if (plan.some(field => before?.[field] !== after[field])) {
        await tell(tx, after, staying, titles.moved);
      }
    },
    async removed(tx, row) {
      if (isAhead(row, tx.now)) {
        await tellOutsider(tx, row, row.assignee_ids, titles.cancelled);
      }
    },
  };
}

export const trainings = serveResource(
  trainingApi,
  'trainings',
  gatheringRules('training', {
    invited: {
      en: 'You are enrolled in a training',
      tr: 'Eğitime kaydedildiniz',
    },
    moved: {en: 'A training was rearranged', tr: 'Eğitim planı değişti'},
    cancelled: {en: 'A training was cancelled', tr: 'Eğitim iptal edildi'},
    dropped: {
      en: 'You were taken off a training',
      tr: 'Eğitim kaydınız silindi',
    },
  }),
);

export const meetings = serveResource(meetingApi, 'meetings', {
  ...gatheringRules('meeting', {
    invited: {en: 'You are invited to a meeting', tr: 'Toplantı daveti'},
    moved: {en: 'A meeting was rearranged', tr: 'Toplantı planı değişti'},
    cancelled: {en: 'A meeting was cancelled', tr: 'Toplantı iptal edildi'},
    dropped: {
      en: 'You were taken off a meeting',
      tr: 'Toplantının katılımcılarından çıkarıldınız',
    },
  }),
  viewers: row => [row.organiser_id, ...row.assignee_ids],
  keeper: {of: row => row.organiser_id, thenOthers: {edit: true, remove: true}},
});
