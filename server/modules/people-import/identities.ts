import type {Phrase} from '../../../contract/language.ts';
import type {ImportColumn} from '../../../contract/people-import.ts';
import {fold} from '../../../contract/text.ts';
import {indexBy} from '../../platform/index-by.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {
  staffNumberFinder,
  withoutLeadingZeros,
} from '../members/staff-numbers.ts';
import {wordsOf} from '../../platform/words.ts';
import type {SheetRow} from './reading/people-sheet.ts';

export interface Doubt {
  column: ImportColumn;
  phrase: Phrase;
}

export type Finder = Record<
  'staff_no' | 'login' | 'email' | 'display_name',
  (value: string) => MemberRow[]
>;

export function finderOf(people: MemberRow[]): Finder {
  const by = (field: 'login' | 'email' | 'display_name'): Finder['login'] => {
    const index = indexBy(people, person => fold(person[field] ?? ''));
    return value => index.get(fold(value)) ?? [];
  };
  return {
    staff_no: staffNumberFinder(people),
    login: by('login'),
    email: by('email'),
    display_name: by('display_name'),
  };
}

/** A marriage changes a surname, but not the dates. A namesake in one word is someone else. */
function couldBeSame(saved: MemberRow, row: SheetRow['fields']): boolean {
  const [old, now] = [wordsOf(saved.display_name), wordsOf(row.display_name)];
  const differs = (
    ['email', 'hire_date', 'birth_date', 'staff_no'] as const
  ).some(field => {
    const [was, is] = [saved[field], row[field]];
    return was && is && withoutLeadingZeros(was) !== withoutLeadingZeros(is);
  });
  return (
    old.toSorted().join() === now.toSorted().join() ||
    (old[0] === now[0] && !differs)
  );
}

function someoneElse(
  column: ImportColumn,
  value: string,
  {display_name}: MemberRow,
): Doubt {
  const phrase = {
    en: `${value} belongs to ${display_name}, and this row seems to be someone else. Correct the row, or change the person on their own page.`,
    tr: `${value}, ${display_name} adına kayıtlı; bu satır başka birine ait görünüyor. Satırı düzeltin ya da kişiyi kendi sayfasından değiştirin.`,
  };
  return {column, phrase};
}

function holderOfLogin(
  {login, email}: SheetRow['fields'],
  find: Finder,
): MemberRow | undefined {
  if (login || !email) {
    return find.login(login ?? '')[0];
  }
  const sharing = find.email(email);
  return (
    find.login(email)[0] ?? (sharing.length === 1 ? sharing[0] : undefined)
  );
}

/**
 * The saved person that a row is about, if any. Mistaking one person for
 * another would hand over their payslips, so a doubt stops the import.
 */
export function identify(
  fields: SheetRow['fields'],
  find: Finder,
): MemberRow | Doubt | undefined {
  const {staff_no, display_name, email, login} = fields;
  if (!staff_no && !email && !login) {
    const [namesake, ...others] = find.display_name(display_name);
    const phrase = {
      en: `Several people are called ${display_name}. Add a staff number or an e-mail address.`,
      tr: `${display_name} adında birden fazla kişi var. Sicil numarası ya da e-posta ekleyin.`,
    };
    return others.length > 0 ? {column: 'display_name', phrase} : namesake;
  }
  const byLogin = holderOfLogin(fields, find);
  const byNumber = find
    .staff_no(staff_no ?? '')
    .find(
      holder =>
        holder.staff_no === staff_no ||
        fold(holder.display_name) === fold(display_name),
    );
  if (!byNumber) {
    // An address such as muhasebe@ passes from a leaver to their successor.
    return byLogin?.staff_no && !couldBeSame(byLogin, fields)
      ? someoneElse(login ? 'login' : 'email', login ?? email ?? '', byLogin)
      : byLogin;
  }
  const sharesAddress = !login && byNumber.email === email;
  return byNumber === byLogin ||
    ((!byLogin || sharesAddress) && couldBeSame(byNumber, fields))
    ? byNumber
    : someoneElse('staff_no', staff_no ?? '', byNumber);
}

/** Keeps a file in which everyone has one name from taking quadratic time. */
const mostNamesakes = 100;

/**
 * A new row may be a saved namesake whom no other row is about, unless
 * something that both have tells them apart.
 */
export function possibleDouble(
  fields: SheetRow['fields'],
  namesakes: MemberRow[],
): Doubt | undefined {
  const telling = [
    'staff_no',
    'email',
    'login',
    'hire_date',
    'birth_date',
  ] as const;
  const saved = namesakes
    .slice(0, mostNamesakes)
    .find(
      person =>
        !telling.some(
          field =>
            person[field] && fields[field] && person[field] !== fields[field],
        ),
    );
  return (
    saved && {
      column: 'display_name',
      phrase: {
        en: `${saved.display_name} is already saved, as ${saved.login}. Add a User name column: that login if this is the same person, or a new one if not. The export has the column.`,
        tr: `${saved.display_name}, ${saved.login} giriş adıyla zaten kayıtlı. Kullanıcı Adı sütunu ekleyin: aynı kişiyse bu adı, değilse yeni bir ad yazın. Dışa aktarılan dosyada bu sütun bulunur.`,
      },
    }
  );
}

/** Whom a manager cell names: by address, user name, staff number or full name. */
export function findManager(written: string, find: Finder): MemberRow | Doubt {
  const [manager, ...others] =
    [
      [...find.login(written), ...find.staff_no(written)],
      find.email(written),
      find.display_name(written),
    ]
      .map(people => [...new Set(people)])
      .find(people => people.length > 0) ?? [];
  if (manager && others.length === 0) {
    return manager;
  }
  const phrase = manager
    ? {
        en: `“${written}” could be more than one person. Use the manager’s e-mail address or exact staff number.`,
        tr: `“${written}” birden fazla kişiye uyuyor. Yöneticinin e-postasını ya da tam sicil numarasını yazın.`,
      }
    : {
        en: `“${written}” is neither in the file nor among the saved people. Use the manager’s e-mail address or staff number.`,
        tr: `“${written}” dosyada da kayıtlı kişiler arasında da yok. Yöneticinin e-postasını ya da sicil numarasını yazın.`,
      };
  return {column: 'manager_id', phrase};
}

/** Makes "cagri.yildiz", then "cagri.yildiz2", avoiding the names that are taken. */
export function userNamer(taken: Set<string>): (name: string) => string {
  const lastSuffix = new Map<string, number>();
  return name => {
    const stem =
      fold(name)
        .match(/[a-z\d]+/g)
        ?.join('.') ?? 'user';
    let suffix = lastSuffix.get(stem) ?? 1;
    let login = stem;
    while (taken.has(login)) {
      login = `${stem}${++suffix}`;
    }
    lastSuffix.set(stem, suffix);
    taken.add(login);
    return login;
  };
}
