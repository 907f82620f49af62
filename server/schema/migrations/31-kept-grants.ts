import {sql} from 'kysely';
import {addMonths, dateIn, yearOf} from '../../../contract/dates.ts';
import type {Db} from '../../platform/db/database.ts';
import {insertRows} from '../../platform/db/insert-rows.ts';

interface Terms {
  from_year: number;
  annual_days: number;
  grant_on: string;
  carry_cap: number | null;
  follows_law: boolean;
}

interface Account {
  org_id: string;
  membership_id: string;
  leave_type_id: string;
  terms: Terms[];
  time_zone: string;
  created_at: string;
  hire_date: string | null;
  earlier_spells: {hire_date: string | null}[];
  birth_date: string | null;
  breaks: {from: string; until: string | null}[] | null;
  first_entry_year: number | null;
}

const termsIn = ({terms}: Account, year: number): Terms | undefined =>
  terms.filter(({from_year}) => from_year <= year).pop();

/** What the release before this migration granted in a year. */
function granted(account: Account, year: number): {date: string; days: number} {
  const none = {date: `${year}-01-01`, days: 0};
  const terms = termsIn(account, year);
  const {hire_date} = account.earlier_spells[0] ?? account;
  const service = hire_date ? year - yearOf(hire_date) : 0;
  const onAnniversary = hire_date && terms?.grant_on === 'anniversary';
  const date = onAnniversary ? addMonths(hire_date, 12 * service) : none.date;
  if (
    !terms ||
    year < yearOf(dateIn(account.created_at, account.time_zone)) ||
    service < (onAnniversary ? 1 : 0) ||
    account.breaks?.some(
      ({from, until}) => from < date && (!until || yearOf(until) > year),
    )
  ) {
    return none;
  }
  const age = account.birth_date ? year - yearOf(account.birth_date) : 30;
  const byAge = age <= 18 || age >= 50 ? 20 : 14;
  const least = Math.max(byAge, service >= 15 ? 26 : service > 5 ? 20 : 0);
  const raised = terms.follows_law && (hire_date ?? account.birth_date);
  return {date, days: Math.max(terms.annual_days, raised ? least : 0)};
}

/** Stores each grant given so far, so that changed rules alter no balance. */
export default async function keptGrants(db: Db): Promise<void> {
  const {rows: accounts} = await sql<Account>`
    select m.org_id, m.id as membership_id, t.id as leave_type_id, t.terms,
      o.time_zone, m.created_at, m.hire_date, m.earlier_spells, m.birth_date, b.breaks,
      (select min(year) from leave_entries e where e.org_id = m.org_id
        and e.membership_id = m.id and e.leave_type_id = t.id) as first_entry_year
    from memberships m
    join organisations o on o.id = m.org_id
    join leave_types t on t.org_id = m.org_id and t."limit" = 'yearly'
    left join service_breaks b on b.membership_id = m.id`.execute(db);
  const rows = [];
  for (const account of accounts) {
    const {org_id, membership_id, leave_type_id, time_zone} = account;
    const today = dateIn(new Date(), time_zone);
    const entered = yearOf(dateIn(account.created_at, time_zone));
    const first = Math.min(entered, account.first_entry_year ?? entered);
    for (let year = first; year <= yearOf(today); year++) {
      const grant = granted(account, year);
      const carry_cap = termsIn(account, year - 1)?.carry_cap ?? null;
      // A leaver who returns later this year must still get its grant.
      const isOpen =
        grant.days === 0 && year === yearOf(today) && carry_cap === null;
      if (grant.date <= today && !isOpen) {
        const whose = {org_id, membership_id, leave_type_id};
        rows.push({...whose, year, ...grant, carry_cap});
      }
    }
  }
  await insertRows(db, 'kept_grants', rows);

  const {rows: types} = await sql<{id: string; terms: Terms[]}>`
    select id, terms from leave_types where "limit" = 'yearly'`.execute(db);
  for (const {id, terms} of types) {
    const whole = JSON.stringify(terms.map(old => ({...old, pro_rata: false})));
    await sql`update leave_types set terms = ${whole} where id = ${id}`.execute(
      db,
    );
  }
  await sql`drop table service_breaks`.execute(db);
}
