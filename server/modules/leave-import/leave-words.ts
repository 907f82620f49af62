import type {LeaveTypeRow} from '../../schema/tables/leave.ts';
import {chooser, type Chooser} from '../sheet-import/chooser.ts';
import type {Findings} from '../sheet-import/findings.ts';

const leftOut = {en: 'Leave these rows out', tr: 'Bu satırlar aktarılmasın'};

/** "Yıllık" is enough for "Yıllık izin". Gives null for rows that are left out. */
export function typeChooser(
  types: LeaveTypeRow[],
  findings: Findings,
): Chooser<LeaveTypeRow | null> {
  const choices = types
    .filter(({unit}) => unit === 'days')
    .map(type => ({
      value: type.id,
      label: type.names,
      names: Object.values(type.names).map(name =>
        name.replace(/ (leave|izin|izni)$/i, ''),
      ),
      result: type,
    }));
  return chooser<LeaveTypeRow | null>(
    findings,
    'type',
    [...choices, {value: 'skip', label: leftOut, names: [], result: null}],
    written =>
      written
        ? {
            en: `Which type of leave is “${written}”?`,
            tr: `“${written}” hangi izin türü?`,
          }
        : {
            en: 'Which type of leave are the rows that name none?',
            tr: 'Türü yazılmamış satırlar hangi izin türü?',
          },
  );
}

/** Another program's export also lists the requests that were never granted. */
export function takenChooser(findings: Findings): Chooser<boolean> {
  const taken = {
    value: 'taken',
    label: {en: 'It was taken', tr: 'İzin kullanıldı'},
    names: ['approved', 'taken', 'onaylandi', 'onayli', 'kullanildi'],
    result: true,
  };
  return chooser(
    findings,
    'status',
    [taken, {value: 'skip', label: leftOut, names: [], result: false}],
    written => ({
      en: `Was the leave marked “${written}” taken?`,
      tr: `“${written}” durumundaki izinler kullanıldı mı?`,
    }),
  );
}
