import {isEmail} from '../../../contract/accounts.ts';
import type {
  Member,
  MemberChanges,
  NewMember,
} from '../../../contract/members.ts';
import {roles} from '../../../contract/roles.ts';
import {fold, sortKey} from '../../../contract/text.ts';
import {newId} from '../../platform/db/ids.ts';
import {standingAfter} from './employment.ts';
import type {MemberRow} from '../../schema/tables/members.ts';

type Details = Omit<MemberChanges, 'active' | 'leaving_date'>;

/** Applies changes and works the derived columns out again. */
export function changedMemberRow(row: MemberRow, changes: Details): MemberRow {
  const next = {...row, ...changes};
  const emailFollowsLogin =
    changes.email === undefined &&
    changes.login !== undefined &&
    (row.email ?? row.login) === row.login;
  const email =
    emailFollowsLogin && isEmail(next.login) ? next.login : next.email;
  return {
    ...next,
    email,
    roles: roles.filter(
      role => role === 'employee' || next.roles.includes(role),
    ),
    search_text: fold([next.display_name, next.position, email].join(' ')),
    sort_name: sortKey(next.display_name),
  };
}

/** As `changedMemberRow`, for changes that may also end or restart the employment. */
export function revisedMemberRow(
  row: MemberRow,
  changes: MemberChanges,
  today: string,
): MemberRow {
  return {
    ...changedMemberRow(row, changes),
    ...standingAfter(row, changes, today),
  };
}

export function asManager(row: MemberRow): MemberRow {
  return changedMemberRow(row, {roles: [...row.roles, 'manager']});
}

export function newMemberRow(
  now: Date,
  org_id: string,
  fields: NewMember,
  today = now.toISOString().slice(0, 10),
): MemberRow {
  const blank: MemberRow = {
    id: newId(),
    org_id,
    user_id: null,
    login: '',
    display_name: '',
    search_text: '',
    sort_name: '',
    email: null,
    phone: null,
    phone_hidden: false,
    position: null,
    roles: [],
    manager_id: null,
    department_id: null,
    site: null,
    staff_no: null,
    national_id: null,
    hire_date: null,
    leaving_date: null,
    earlier_spells: [],
    birth_date: null,
    work_days: null,
    days_vary: false,
    active: true,
    created_at: now.toISOString(),
  };
  return revisedMemberRow(blank, fields, today);
}

export function presentMember(row: MemberRow): Member {
  return {
    id: row.id,
    login: row.login,
    display_name: row.display_name,
    email: row.email,
    phone: row.phone,
    phone_hidden: row.phone_hidden,
    position: row.position,
    roles: row.roles,
    manager_id: row.manager_id,
    department_id: row.department_id,
    site: row.site,
    staff_no: row.staff_no,
    national_id: row.national_id,
    hire_date: row.hire_date,
    leaving_date: row.leaving_date,
    earlier_spells: row.earlier_spells,
    birth_date: row.birth_date,
    work_days: row.work_days,
    days_vary: row.days_vary,
    active: row.active,
    joined: row.user_id !== null,
  };
}
