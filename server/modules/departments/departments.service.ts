import type {
  Department,
  DepartmentChanges,
  NewDepartment,
} from '../../../contract/departments.ts';
import {isSameValue} from '../../../contract/edits.ts';
import {inEachLanguage, type Phrase} from '../../../contract/language.ts';
import type {MemberReading, MemberWriting} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import {clash, found} from '../../platform/http/refusal.ts';
import type {Revision} from '../../platform/module.ts';
import {
  tellMembers,
  tellOrganisation,
} from '../../platform/realtime/realtime.ts';
import {audit} from '../audit/audit.ts';
import {chosenMember, loadMemberRow} from '../members/members.queries.ts';
import {checkPlace, checkTree} from './department-rules.ts';
import {
  deleteDepartment,
  hasPeople,
  loadDepartments,
  writeDepartment,
  writeTree,
  type Departments,
} from './departments.queries.ts';
import type {Topic} from '../../../contract/events.ts';
import {auditMembers} from '../members/member-changes.ts';
import {changedMemberRow} from '../members/member-rows.ts';
import {saveMember} from '../members/save-member.ts';

/** What a head sees more or less of when their departments change. */
const ledTopics: Topic[] = [
  'tasks',
  'leave',
  'overtime',
  'vehicles',
  'performance',
];

export async function loadDepartment(
  context: MemberReading,
  {id}: {id: string},
): Promise<Department> {
  return found((await loadDepartments(context, context.caller.org_id)).get(id));
}

/** The place and the head decide who sees whose records, so the log spells them out. */
async function describe(
  tx: MemberWriting,
  all: Departments,
  {name, parent_id, head_id}: Department,
): Promise<Phrase> {
  const parent = all.get(parent_id ?? '')?.name;
  const head =
    head_id &&
    (await loadMemberRow(tx, tx.caller.org_id, head_id)).display_name;
  const path = parent ? `${parent} › ${name}` : name;
  return {
    en: `${path} (${head ? `head: ${head}` : 'no head'})`,
    tr: `${path} (${head ? `yöneticisi: ${head}` : 'yöneticisi yok'})`,
  };
}

async function logChange(
  tx: MemberWriting,
  all: Departments,
  {before, after}: Revision<Department>,
): Promise<void> {
  const now = await describe(tx, all, after);
  const was = before && (await describe(tx, all, before));
  const action = was
    ? {en: 'Department changed', tr: 'Departman değişti'}
    : {en: 'Department added', tr: 'Departman eklendi'};
  await audit(tx, {
    area: 'organisation',
    subject_id: after.id,
    summary: inEachLanguage(
      language =>
        `${action[language]}: ${was ? `${was[language]} → ` : ''}${now[language]}`,
    ),
  });
}

/** A head has a manager's screens too. */
async function appointHead(tx: MemberWriting, id: string): Promise<void> {
  const before = await chosenMember(tx, id, 'head_id');
  if (!before.roles.includes('manager')) {
    const after = changedMemberRow(before, {
      roles: [...before.roles, 'manager'],
    });
    await saveMember(tx, {before, after});
    await auditMembers(tx, [{before, after}]);
  }
}

/** Checks and writes departments, and logs each. */
export async function saveDepartments(
  tx: MemberWriting,
  revisions: Revision<Department>[],
): Promise<void> {
  const {org_id} = tx.caller;
  const all = await loadDepartments(tx, org_id);
  const formerHeads = [...all.values()].map(each => each.head_id);
  revisions.forEach(({after}) => all.set(after.id, after));
  checkTree(all);
  for (const {before, after} of revisions) {
    checkPlace(all, after);
    if (after.head_id && after.head_id !== before?.head_id) {
      await appointHead(tx, after.head_id);
    }
    await writeDepartment(tx, org_id, after);
    await logChange(tx, all, {before, after});
  }
  if (
    revisions.some(({before, after}) => before?.parent_id !== after.parent_id)
  ) {
    await writeTree(tx, org_id, all);
  }
  for (const module of tx.services.modules) {
    await module.departmentsChanged?.(tx, org_id);
  }
  tellMembers(
    tx,
    [...formerHeads, ...revisions.map(({after}) => after.head_id)],
    {topics: ledTopics},
  );
  tellOrganisation(tx, org_id, {topics: ['departments']});
}

export async function addDepartment(
  tx: MemberWriting,
  fields: NewDepartment,
): Promise<Department> {
  const after = {id: newId(), parent_id: null, head_id: null, ...fields};
  await saveDepartments(tx, [{after}]);
  return after;
}

export async function changeDepartment(
  tx: MemberWriting,
  changes: DepartmentChanges & {id: string},
): Promise<Department> {
  const before = await loadDepartment(tx, changes);
  const after = {...before, ...changes};
  if (!isSameValue(before, after)) {
    await saveDepartments(tx, [{before, after}]);
  }
  return after;
}

export async function removeDepartment(
  tx: MemberWriting,
  {id}: {id: string},
): Promise<Record<string, never>> {
  const {org_id} = tx.caller;
  const all = await loadDepartments(tx, org_id);
  const {name} = found(all.get(id));
  if (
    [...all.values()].some(other => other.parent_id === id) ||
    (await hasPeople(tx, id))
  ) {
    throw clash('department_in_use', {
      en: `${name} still has people, leavers or departments in it. Move them first.`,
      tr: `${name} altında hâlâ çalışanlar, ayrılanlar ya da departmanlar var. Önce onları taşıyın.`,
    });
  }
  await deleteDepartment(tx, id);
  await audit(tx, {
    area: 'organisation',
    subject_id: id,
    summary: {
      en: `Department removed: ${name}`,
      tr: `Departman kaldırıldı: ${name}`,
    },
  });
  tellOrganisation(tx, org_id, {topics: ['departments']});
  return {};
}
