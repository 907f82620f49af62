import {wallClock} from '../../../contract/dates.ts';
import type {Phrase} from '../../../contract/language.ts';
import {
  notASignature,
  stateOfReceipt,
  type KeptReceipt,
} from '../../../contract/payslips.ts';
import type {MemberReading} from '../../platform/context.ts';
import type {Cell, Column} from '../../platform/sheets/sheets.ts';

const stateNames = {
  unopened: {en: 'Not opened', tr: 'Açılmadı'},
  opened: {en: 'Opened, not acknowledged', tr: 'Açıldı, teslim onayı yok'},
  acknowledged: {en: 'Acknowledged', tr: 'Teslim alındı'},
  objected: {
    en: 'Acknowledged with an objection',
    tr: 'İtirazla teslim alındı',
  },
} satisfies Record<string, Phrase>;

const endings = {
  replaced: {en: 'Replaced', tr: 'Yenisiyle değiştirildi'},
  withdrawn: {en: 'Withdrawn', tr: 'Geri çekildi'},
} satisfies Record<string, Phrase>;

type Field = keyof Omit<KeptReceipt, 'id'> | 'state' | 'note';

/** What a receipt says, for the month's files and for a person's own download. */
export function receiptColumns({
  language,
  caller,
}: MemberReading): Record<Field, Column<KeptReceipt>> {
  const column = (
    en: string,
    tr: string,
    value: (row: KeptReceipt) => Cell,
    width = 18,
  ): Column<KeptReceipt> => ({title: {en, tr}, value, width});
  const at = (instant: string | null): Cell =>
    instant && wallClock(instant, caller.time_zone);
  return {
    period: column('Period', 'Dönem', row => row.period, 10),
    opened_at: column('First opened', 'İlk açılış', row => at(row.opened_at)),
    published_at: column('Published', 'Yayımlanma', row =>
      at(row.published_at),
    ),
    acknowledged_at: column('Acknowledged', 'Teslim onayı', row =>
      at(row.acknowledged_at),
    ),
    state: column(
      'Status',
      'Durum',
      row => stateNames[stateOfReceipt(row)][language],
      30,
    ),
    objection: column('Objection', 'İtiraz', row => row.objection, 50),
    ended_as: column(
      'Earlier payslip',
      'Önceki bordro',
      row => row.ended_as && endings[row.ended_as][language],
      22,
    ),
    ended_at: column('Stood until', 'Geçerlilik sonu', row => at(row.ended_at)),
    sha256: column('SHA-256', 'SHA-256', row => row.sha256, 68),
    wording: column(
      'Wording shown',
      'Gösterilen metin',
      row => row.wording,
      70,
    ),
    note: column('Note', 'Not', () => notASignature[language], 70),
  };
}
