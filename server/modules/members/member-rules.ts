import {dayFirst} from '../../../contract/dates.ts';
import type {Phrase} from '../../../contract/language.ts';
import {
  brokenRule,
  clash,
  invalidField,
  type Refusal,
} from '../../platform/http/refusal.ts';
import {indexBy} from '../../platform/index-by.ts';
import type {Revision} from '../../platform/module.ts';
import type {MemberRow} from '../../schema/tables/members.ts';

/** The organisation's people as they would be after a change, by id. */
type People = ReadonlyMap<string, MemberRow>;

export interface BrokenRule {
  member: MemberRow;
  field:
    | 'login'
    | 'staff_no'
    | 'national_id'
    | 'manager_id'
    | 'roles'
    | 'active'
    | 'hire_date'
    | 'leaving_date'
    | 'birth_date';
  refusal: Refusal;
}

type Rule = (
  people: People,
  revisions: Revision<MemberRow>[],
  today: string,
) => BrokenRule[];

export function notAnActiveMember(field: string): Refusal {
  return invalidField(field, {
    en: 'The chosen person is not an active member of this organisation.',
    tr: 'Seçilen kişi bu kurumun aktif bir çalışanı değil.',
  });
}

function unique(field: 'login' | 'staff_no' | 'national_id'): Rule {
  return (people, revisions) => {
    const holders = indexBy(people.values(), member => member[field]);
    return revisions.flatMap(({before, after: member}) => {
      const value = member[field] ?? '';
      const other = holders.get(value)?.find(({id}) => id !== member.id);
      if (!other || before?.[field] === value) {
        return [];
      }
      const phrase = {
        en: `${value} already belongs to ${other.display_name}.`,
        tr: `${value} zaten ${other.display_name} adına kayıtlı.`,
      };
      return [{member, field, refusal: clash(`${field}_taken`, phrase, field)}];
    });
  };
}

/** Who would stand above themselves. Each person is visited once. */
function idsInCycles(people: People): Set<string> {
  const [visited, inCycles] = [new Set<string>(), new Set<string>()];
  for (const start of people.keys()) {
    const path: string[] = [];
    let id: string | null | undefined = start;
    while (id && !visited.has(id)) {
      visited.add(id);
      path.push(id);
      id = people.get(id)?.manager_id;
    }
    if (id && path.includes(id)) {
      path.slice(path.indexOf(id)).forEach(member => inCycles.add(member));
    }
  }
  return inCycles;
}

const soundManager: Rule = (people, revisions) => {
  const field = 'manager_id';
  const inCycles = idsInCycles(people);
  return revisions.flatMap(({before, after: member}) => {
    if (!member.manager_id || member.manager_id === before?.manager_id) {
      return [];
    }
    if (inCycles.has(member.id)) {
      const phrase = {
        en: 'Nobody can report to themselves or to someone below them.',
        tr: 'Kişi kendisine ya da kendisine bağlı birine bağlanamaz.',
      };
      return [
        {member, field, refusal: brokenRule('manager_cycle', phrase, field)},
      ];
    }
    return member.active && !people.get(member.manager_id)?.active
      ? [{member, field, refusal: notAnActiveMember(field)}]
      : [];
  });
};

/** Both dates raise the legal leave grant, so a slip must not pass unseen. */
const bornBeforeHired: Rule = (_, revisions) =>
  revisions.flatMap(({before, after: member}) => {
    const {birth_date, hire_date} = member;
    const isNew =
      birth_date !== before?.birth_date || hire_date !== before?.hire_date;
    if (!isNew || !birth_date || !hire_date || birth_date < hire_date) {
      return [];
    }
    const field = 'birth_date';
    const refusal = invalidField(field, {
      en: 'The birth date must be before the hire date.',
      tr: 'Doğum tarihi, işe giriş tarihinden önce olmalı.',
    });
    return [{member, field, refusal}];
  });

function faultInDates(
  {active, hire_date, leaving_date, earlier_spells}: MemberRow,
  today: string,
): [BrokenRule['field'], Phrase] | undefined {
  const leftBefore = earlier_spells.at(-1)?.leaving_date;
  if (leftBefore && (hire_date ?? '') < leftBefore) {
    const date = dayFirst(leftBefore);
    return [
      'hire_date',
      {
        en: `The earlier employment ended on ${date}. The new one cannot start before that.`,
        tr: `Önceki çalışma dönemi ${date} tarihinde bitti. Yenisi bundan önce başlayamaz.`,
      },
    ];
  }
  if (!active && leaving_date && leaving_date > today) {
    return [
      'leaving_date',
      {
        en: 'A person stays active until their leaving date. Give the date or deactivate them, not both.',
        tr: 'Kişi ayrılış tarihine kadar aktif kalır. Ya ileri bir tarih girin ya da kişiyi pasife alın.',
      },
    ];
  }
  // Someone who never started can be deactivated before their hire date.
  const endsNow = !active && leaving_date === today;
  return hire_date && leaving_date && leaving_date < hire_date && !endsNow
    ? [
        'leaving_date',
        {
          en: 'The leaving date cannot be before the hire date.',
          tr: 'İşten ayrılış tarihi, işe giriş tarihinden önce olamaz.',
        },
      ]
    : undefined;
}

const soundDates: Rule = (_, revisions, today) =>
  revisions.flatMap(({before, after: member}) => {
    const isNew =
      member.hire_date !== before?.hire_date ||
      member.leaving_date !== before?.leaving_date;
    const fault = isNew && faultInDates(member, today);
    return fault
      ? [{member, field: fault[0], refusal: invalidField(...fault)}]
      : [];
  });

/** One who is due to leave does not count, or their leaving would leave nobody. */
function canAdminister(member: MemberRow): boolean {
  return (
    member.active &&
    member.leaving_date === null &&
    member.user_id !== null &&
    member.roles.includes('admin')
  );
}

const administratorRemains: Rule = (people, revisions) => {
  const member = revisions.find(
    ({before}) => before && canAdminister(before),
  )?.after;
  if (!member || [...people.values()].some(canAdminister)) {
    return [];
  }
  const refusal = clash('last_administrator', {
    en: 'The last administrator cannot be removed. Appoint another first.',
    tr: 'Son kurum yöneticisi kaldırılamaz. Önce başka birini atayın.',
  });
  return [
    {
      member,
      field: member.roles.includes('admin') ? 'active' : 'roles',
      refusal,
    },
  ];
};

const rules = [
  unique('login'),
  unique('staff_no'),
  unique('national_id'),
  soundManager,
  bornBeforeHired,
  soundDates,
  administratorRemains,
];

/** The rules between people, for one edit and for an import alike. */
export function brokenMemberRules(
  people: People,
  revisions: Revision<MemberRow>[],
  today: string,
): BrokenRule[] {
  return rules.flatMap(rule => rule(people, revisions, today));
}
