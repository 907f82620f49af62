import {dayFirst} from '../../../contract/dates.ts';
import {inEachLanguage, type Phrase} from '../../../contract/language.ts';
import {leftKindNames, type LeftKind} from '../../../contract/leaving.ts';
import type {MemberWriting, Writing} from '../../platform/context.ts';
import {indexBy} from '../../platform/index-by.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {audit} from '../audit/audit.ts';
import {activeMembersWithRole} from '../members/members.queries.ts';
import {notify} from '../notifications/notify.ts';

type Items = {kind: LeftKind}[];

export function countByKind(items: Items): {kind: LeftKind; count: number}[] {
  return [...indexBy(items, item => item.kind)].map(([kind, ofKind]) => ({
    kind: kind as LeftKind,
    count: ofKind.length,
  }));
}

function counted(items: Items): Phrase {
  return inEachLanguage(language =>
    countByKind(items)
      .map(({kind, count}) => `${leftKindNames[kind][language]}: ${count}`)
      .join(' · '),
  );
}

function tellTaker(
  tx: Writing,
  leaver: MemberRow,
  takerId: string,
  wording: {title: Phrase; body?: Phrase},
): Promise<void> {
  return notify(tx, [takerId], {
    ...wording,
    org_id: leaver.org_id,
    type: 'other',
    subject_type: 'hand_over',
    subject_id: leaver.id,
  });
}

export function tellOfComingHandOver(
  tx: Writing,
  leaver: MemberRow,
  takerId: string,
  kinds: LeftKind[],
): Promise<void> {
  const name = leaver.display_name;
  const date = dayFirst(leaver.leaving_date ?? '');
  return tellTaker(tx, leaver, takerId, {
    title: {
      en: `You take over from ${name} after ${date}`,
      tr: `${name} ${date} tarihinde ayrılıyor; işlerini siz devralacaksınız`,
    },
    body: inEachLanguage(language =>
      kinds.map(kind => leftKindNames[kind][language]).join(' · '),
    ),
  });
}

export function tellOfDroppedHandOver(
  tx: Writing,
  leaver: MemberRow,
  takerId: string,
): Promise<void> {
  const name = leaver.display_name;
  return tellTaker(tx, leaver, takerId, {
    title: {
      en: `You will not be taking over from ${name}`,
      tr: `${name} için size planlanan iş devri kaldırıldı`,
    },
  });
}

export async function auditAndTellOfHandOver(
  tx: MemberWriting,
  {leaver, taker}: {leaver: MemberRow; taker: MemberRow},
  items: Items,
): Promise<void> {
  const [from, to] = [leaver.display_name, taker.display_name];
  const body = counted(items);
  await audit(tx, {
    area: 'people',
    subject_id: leaver.id,
    summary: {
      en: `Handed over from ${from} to ${to} · ${body.en}`,
      tr: `İş devri: ${from} → ${to} · ${body.tr}`,
    },
  });
  await tellTaker(tx, leaver, taker.id, {
    title: {
      en: `You have taken over from ${from}`,
      tr: `${from} ayrıldı; işleri size devredildi`,
    },
    body,
  });
}

/** One notice for all who left together, as in an import. */
export async function tellOfStrandedWork(
  tx: Writing,
  orgId: string,
  leavers: MemberRow[],
  items: Items,
): Promise<void> {
  const administrators = await activeMembersWithRole(tx, orgId, 'admin');
  const name = leavers[0]?.display_name;
  const count = leavers.length;
  await notify(
    tx,
    administrators.map(({id}) => id),
    {
      org_id: orgId,
      type: 'other',
      subject_type: 'leavers',
      subject_id: orgId,
      title:
        count === 1
          ? {
              en: `${name} has left, with work to hand over`,
              tr: `${name} ayrıldı; devredilecek işleri var`,
            }
          : {
              en: `${count} people have left, with work to hand over`,
              tr: `${count} kişi ayrıldı; devredilecek işleri var`,
            },
      body: counted(items),
    },
  );
}
