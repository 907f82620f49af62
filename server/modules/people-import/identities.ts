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
import type {PersonFields} from './people-sheet.ts';

export interface Doubt {
  column: ImportColumn;
  phrase: Phrase;
}

export type Finder = Record<
  'staff_no' | 'national_id' | 'login' | 'email' | 'display_name',
  (value: string) => MemberRow[]
>;

export function finderOf(people: MemberRow[]): Finder {
  const by = (field: keyof Finder): Finder['login'] => {
    const index = indexBy(people, person => fold(person[field] ?? ''));
    return value => index.get(fold(value)) ?? [];
  };
  return {
    staff_no: staffNumberFinder(people),
    national_id: by('national_id'),
    login: by('login'),
    email: by('email'),
    display_name: by('display_name'),
  };
}

const facts = [
  'staff_no',
  'national_id',
  'email',
  'hire_date',
  'birth_date',
] as const;

type Fact = (typeof facts)[number];

/** Compares the facts that both the saved person and the row have. */
function compareFacts(
  saved: MemberRow,
  row: PersonFields,
): {agreeing: Fact[]; differing: Fact[]} {
  const known = facts.filter(fact => saved[fact] && row[fact]);
  const agreeing = known.filter(
    fact =>
      withoutLeadingZeros(saved[fact] ?? '') ===
      withoutLeadingZeros(row[fact] ?? ''),
  );
  return {agreeing, differing: known.filter(fact => !agreeing.includes(fact))};
}

/**
 * With the same name, a row may correct a fact as long as another one agrees.
 * A new surname needs every fact to agree, and more than the address, since a
 * mailbox such as muhasebe@ passes from one person to the next.
 */
function couldBeSame(saved: MemberRow, row: PersonFields): boolean {
  const [old, now] = [wordsOf(saved.display_name), wordsOf(row.display_name)];
  const {agreeing, differing} = compareFacts(saved, row);
  if (differing.includes('national_id')) {
    return false;
  }
  if (old.toSorted().join() === now.toSorted().join()) {
    const support = agreeing.length + Number(row.login === saved.login);
    return (
      agreeing.includes('staff_no') ||
      agreeing.includes('national_id') ||
      differing.length <= support
    );
  }
  return (
    old[0] === now[0] &&
    (agreeing.includes('national_id') ||
      (differing.length === 0 && agreeing.some(fact => fact !== 'email')))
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

function otherDates({display_name}: MemberRow): Doubt {
  const phrase = {
    en: `${display_name} is saved with other dates, so this row seems to be someone else. Add a staff number, or change the person on their own page.`,
    tr: `${display_name} başka tarihlerle kayıtlı; bu satır başka birine ait görünüyor. Sicil numarası ekleyin ya da kişiyi kendi sayfasından değiştirin.`,
  };
  return {column: 'display_name', phrase};
}

function holderOfLogin(
  {login, email}: PersonFields,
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
  fields: PersonFields,
  find: Finder,
): MemberRow | Doubt | undefined {
  const {staff_no, national_id, display_name, email, login} = fields;
  const [citizen] = find.national_id(national_id ?? '');
  if (citizen) {
    return couldBeSame(citizen, fields)
      ? citizen
      : someoneElse('national_id', national_id ?? '', citizen);
  }
  if (!staff_no && !email && !login) {
    const [namesake, ...others] = find
      .display_name(display_name)
      .filter(saved => !national_id || !saved.national_id);
    const phrase = {
      en: `Several people are called ${display_name}. Add a staff number or an e-mail address.`,
      tr: `${display_name} adında birden fazla kişi var. Sicil numarası ya da e-posta ekleyin.`,
    };
    if (others.length > 0) {
      return {column: 'display_name', phrase};
    }
    return namesake && !couldBeSame(namesake, fields)
      ? otherDates(namesake)
      : namesake;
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
    return byLogin && !couldBeSame(byLogin, fields)
      ? someoneElse(login ? 'login' : 'email', login ?? email ?? '', byLogin)
      : byLogin;
  }
  const sharesAddress = !login && byNumber.email === email;
  return (!byLogin || byLogin === byNumber || sharesAddress) &&
    couldBeSame(byNumber, fields)
    ? byNumber
    : someoneElse('staff_no', staff_no ?? '', byNumber);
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
