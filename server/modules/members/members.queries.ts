import {sql, type RawBuilder, type SqlBool} from 'kysely';
import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {Page} from '../../../contract/fields.ts';
import type {
  Colleague,
  Contact,
  Member,
  memberApi,
} from '../../../contract/members.ts';
import type {Role} from '../../../contract/roles.ts';
import type {MemberReading, Reading} from '../../platform/context.ts';
import {paged, wholeList} from '../../platform/db/paging.ts';
import {prepared, type Params} from '../../platform/db/prepared.ts';
import {holdsWords} from '../../platform/db/search.ts';
import {found, invalidField} from '../../platform/http/refusal.ts';
import {presentMember} from './member-rows.ts';
import {notAnActiveMember} from './member-rules.ts';
import {worksIn} from './workplace.queries.ts';
import type {MemberRow} from '../../schema/tables/members.ts';
import {searchedDigits} from '../../../contract/phone.ts';
import {hasStaffNumber} from './staff-numbers.queries.ts';

const findMember = prepared((db, param: Params<{org_id: string; id: string}>) =>
  db
    .selectFrom('memberships')
    .selectAll()
    .where('org_id', '=', param('org_id'))
    .where('id', '=', param('id')),
);

export async function loadMemberRow(
  {db}: Reading,
  org_id: string,
  id: string,
): Promise<MemberRow> {
  return found((await findMember(db, {org_id, id}))[0]);
}

/** As `chosenMember`, but someone who has left will do. */
export async function namedMember(
  {db, caller}: MemberReading,
  id: string,
  field: string,
): Promise<MemberRow> {
  const [member] = await findMember(db, {org_id: caller.org_id, id});
  if (!member) {
    throw invalidField(field, {
      en: 'The chosen person is not a member of this organisation.',
      tr: 'Seçilen kişi bu kurumun çalışanı değil.',
    });
  }
  return member;
}

/** The active colleague that an input names, or a refusal on that field. */
export async function chosenMember(
  {db, caller}: MemberReading,
  id: string,
  field: string,
): Promise<MemberRow> {
  const [member] = await findMember(db, {org_id: caller.org_id, id});
  if (!member?.active) {
    throw notAnActiveMember(field);
  }
  return member;
}

/** Leavers included, in name order. */
export function allMemberRows(
  {db}: Reading,
  orgId: string,
): Promise<MemberRow[]> {
  return db
    .selectFrom('memberships')
    .selectAll()
    .where('org_id', '=', orgId)
    .orderBy('sort_name')
    .orderBy('id')
    .execute();
}

/** Those still active though their leaving date is before the given day. */
export function activePastLeaving(
  {db}: Reading,
  day: string,
  org_id?: string,
): Promise<MemberRow[]> {
  return db
    .selectFrom('memberships')
    .selectAll()
    .where('leaving_date', '<', day)
    .where(eb => eb.and({org_id, active: true}))
    .execute();
}

/** For administrators it is spelt as in a partial index, so no other member is read. */
export function hasRole(role: Role): RawBuilder<SqlBool> {
  return sql`cast(roles as varchar) like ${sql.lit(`%"${role}"%`)}`;
}

export function activeMembersWithRole(
  {db}: Reading,
  orgId: string,
  role: Role,
): Promise<MemberRow[]> {
  return db
    .selectFrom('memberships')
    .selectAll()
    .where('org_id', '=', orgId)
    .where('active', '=', true)
    .where(hasRole(role))
    .execute();
}

const findColleagues = prepared((db, param: Params<{org_id: string}>) =>
  db
    .selectFrom('memberships')
    .select(['id', 'display_name', 'manager_id', 'active'])
    .select(['department_id', 'site'])
    .where('org_id', '=', param('org_id'))
    .orderBy('sort_name')
    .orderBy('id'),
);

export async function listColleagues({
  db,
  caller,
}: MemberReading): Promise<Page<Colleague>> {
  return wholeList(await findColleagues(db, caller));
}

function hasShownPhone(query = ''): RawBuilder<SqlBool> {
  const digits = searchedDigits(query);
  const bare = [...' ()-.'].reduce(
    (text, mark) => sql`replace(${text}, ${sql.lit(mark)}, '')`,
    sql`phone`,
  );
  return digits
    ? sql`(not phone_hidden and ${bare} like ${`%${digits}%`})`
    : sql`false`;
}

export function listContacts(
  {db, caller}: MemberReading,
  input: ParsedInputOf<typeof memberApi.addressBook>,
): Promise<Page<Contact>> {
  const query = db
    .selectFrom('memberships')
    .select(['id', 'display_name', 'manager_id', 'position', 'email'])
    .select(
      sql<string | null>`case when not phone_hidden then phone end`.as('phone'),
    )
    .select(['department_id', 'site'])
    .where('org_id', '=', caller.org_id)
    .where('active', '=', true)
    .where(worksIn('memberships', input))
    .where(eb =>
      eb.or([holdsWords('search_text', input.q), hasShownPhone(input.q)]),
    );
  return paged(query, input, ['sort_name', 'id']);
}

export async function listMembers(
  {db, caller}: MemberReading,
  input: ParsedInputOf<typeof memberApi.list>,
): Promise<Page<Member>> {
  const {q = '', number = '', active, joined} = input;
  const query = db
    .selectFrom('memberships')
    .selectAll()
    .where(eb => eb.and({org_id: caller.org_id, active}))
    .where(worksIn('memberships', input))
    .where(eb =>
      eb.or([
        holdsWords('search_text', q),
        holdsWords('login', q),
        hasStaffNumber('staff_no', q),
      ]),
    )
    .$if(number !== '', rows =>
      rows.where(eb =>
        eb.or([
          hasStaffNumber('staff_no', number),
          eb('national_id', '=', number),
        ]),
      ),
    )
    .$if(joined !== undefined, rows =>
      rows.where('user_id', joined ? 'is not' : 'is', null),
    );
  const page = await paged(query, input, ['sort_name', 'id']);
  return {...page, items: page.items.map(presentMember)};
}
