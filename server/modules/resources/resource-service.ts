import {isDeepStrictEqual} from 'node:util';
import {sql, type SqlBool} from 'kysely';
import type {Page, Paging} from '../../../contract/fields.ts';
import {
  fileAccess,
  type Resource,
  type ResourceTypes,
} from '../../../contract/resources.ts';
import {removeAttachmentsOf} from '../attachments/attachments.queries.ts';
import type {
  MemberReading,
  MemberWriting,
  Writing,
} from '../../platform/context.ts';
import {newId} from '../../platform/db/ids.ts';
import type {Tables} from '../../platform/db/tables.ts';
import {clash, forbidden, found} from '../../platform/http/refusal.ts';
import {edit, read, write, type Route} from '../../platform/http/routes.ts';
import {notAnActiveMember} from '../members/member-rules.ts';
import type {Revision} from '../../platform/module.ts';
import type {AttachmentOwner} from '../hooks.ts';
import {
  tellMembers,
  tellOrganisation,
} from '../../platform/realtime/realtime.ts';
import {withdrawNotices} from './notices.ts';
import {
  activeAmong,
  audienceOf,
  deleteRow,
  findRow,
  findSeenRow,
  formerViewers,
  pageOfSeenRows,
  storeRow,
} from './resources.queries.ts';
import type {Stored} from '../../schema/tables/resources.ts';
import {rightsOver, type Rights} from './rights.ts';
import type {Rules} from './rules.ts';
import {startOfDate} from '../../../contract/tasks-dates.ts';
import {todayOf} from '../../platform/today.ts';

function valueOf(row: object | undefined, name: string): unknown {
  return row && Reflect.get(row, name);
}

/** The ids in a field that holds one, none or a list of them. */
function idsIn(row: object | undefined, field: string): string[] {
  return [valueOf(row, field)].flat().filter(id => typeof id === 'string');
}

/** Lists, shows, creates, changes and removes one resource by its rules. */
class ResourceService<T extends ResourceTypes, Row extends Stored> {
  constructor(
    private readonly api: Resource<T>,
    readonly rules: Rules<T, Row>,
  ) {}

  get routes(): Route[] {
    const {api} = this;
    return [
      read(api.list, (context, input) => this.list(context, input)),
      read(api.get, async (context, {id}) =>
        this.show(context, await this.load(context, id)),
      ),
      write(api.create, (tx, draft) => this.create(tx, draft)),
      edit<Resource<ResourceTypes>['update']>(api.update, {
        current: (tx, {id}) => this.load(tx, id),
        save: (tx, changes) => this.update(tx, changes),
      }),
      write(api.remove, (tx, {id}) => this.remove(tx, id)),
    ];
  }

  get attachments(): AttachmentOwner {
    const {files, list} = this.api;
    return {
      access: async (context, id) => {
        const row = await findSeenRow(context, this.rules, id);
        return row && files
          ? fileAccess(files, await this.rightsOf(context, row))
          : 'none';
      },
      changed: async (tx, orgId, id) => {
        const row = found(await findRow(tx, orgId, this.rules, id));
        await this.tell(tx, orgId, [row], [...list.topics, 'attachments']);
      },
    };
  }

  /** The row, if the caller may see it. */
  async load(context: MemberReading, id: string): Promise<Row> {
    return found(await findSeenRow(context, this.rules, id));
  }

  async create(tx: MemberWriting, draft: T['draft']): Promise<T['item']> {
    const columns: Stored = {
      ...this.api.values.parse(draft),
      ...this.rules.initial?.(tx),
      id: newId(),
      org_id: tx.caller.org_id,
      created_at: tx.now.toISOString(),
      sort_key: '',
    };
    return this.save(tx, {after: columns as Row});
  }

  async update(
    tx: MemberWriting,
    changes: Partial<T['values']> & {id: string},
  ): Promise<T['item']> {
    const before = await this.load(tx, changes.id);
    const changed = Object.keys(changes).filter(
      name => !isDeepStrictEqual(valueOf(changes, name), valueOf(before, name)),
    );
    const {editable} = await this.rightsOf(tx, before);
    if (!editable.length || changed.some(name => !editable.includes(name))) {
      throw forbidden();
    }
    const fixed = this.rules.fixed?.(tx, before);
    if (fixed && changed.some(name => isAmong(fixed.fields, name))) {
      throw clash('fixed', fixed.reason);
    }
    if (changed.length === 0) {
      return this.show(tx, before);
    }
    const after = {...before, ...changes};
    const following = await this.rules.follows?.(tx, {before, after});
    return this.save(tx, {before, after: {...after, ...following}});
  }

  /** Writes a row without checking it, for a resource's own further routes. */
  async store(
    tx: MemberWriting,
    {before, after}: Revision<Row>,
  ): Promise<void> {
    await storeRow(tx, this.rules, after);
    await this.tell(tx, after.org_id, [before ?? after, after]);
  }

  private async list(
    context: MemberReading,
    input: Paging & T['filters'],
  ): Promise<Page<T['item']>> {
    const {where, endsAt, ascending} = this.rules;
    const when = endsAt && valueOf(input, 'when');
    const today = startOfDate(todayOf(context), context.caller.time_zone);
    const page = await pageOfSeenRows(
      context,
      {...this.rules, ascending: when === 'upcoming' || ascending},
      input,
      [
        where?.(context, input),
        when === 'upcoming' && sql<SqlBool>`${endsAt} >= ${today}`,
        when === 'past' && sql<SqlBool>`${endsAt} < ${today}`,
      ].filter(filter => typeof filter === 'object'),
    );
    return {...page, items: await this.present(context, page.items)};
  }

  private async remove(tx: MemberWriting, id: string): Promise<object> {
    const row = await this.load(tx, id);
    if (!(await this.rightsOf(tx, row)).may_remove) {
      throw forbidden();
    }
    await this.rules.removing?.(tx, row);
    const {files} = this.api;
    if (files) {
      await removeAttachmentsOf(tx, row.org_id, files.owner_type, [id]);
    }
    // The notice of a cancellation stays, since someone may not have read it yet.
    if (valueOf(row, 'status') !== 'cancelled') {
      await withdrawNotices(tx, id);
    }
    await deleteRow(tx, this.rules.table, id);
    await this.tell(tx, row.org_id, [row]);
    await this.rules.removed?.(tx, row);
    return {};
  }

  private async save(
    tx: MemberWriting,
    revision: Revision<Row>,
  ): Promise<T['item']> {
    for (const field of this.rules.members ?? []) {
      // Someone who has left since may stay on a record that names them.
      const chosen = new Set(idsIn(revision.after, field));
      idsIn(revision.before, field).forEach(id => chosen.delete(id));
      if (
        (await activeAmong(tx, tx.caller.org_id, [...chosen])).length <
        chosen.size
      ) {
        throw notAnActiveMember(field);
      }
    }
    await this.rules.check?.(tx, revision);
    await this.store(tx, revision);
    await withdrawNotices(
      tx,
      revision.after.id,
      formerViewers(this.rules, revision),
    );
    await this.rules.saved?.(tx, revision);
    return this.show(tx, revision.after);
  }

  private async rightsOf(context: MemberReading, row: Row): Promise<Rights> {
    return (await rightsOver(context, this.api, this.rules, [row]))(row);
  }

  private async present(
    context: MemberReading,
    rows: Row[],
  ): Promise<T['item'][]> {
    const derived = rows[0] && (await this.rules.derive?.(context, rows));
    const rightsOf = await rightsOver(context, this.api, this.rules, rows);
    return rows.map(row => {
      const {editable, may_remove} = rightsOf(row);
      const fixed = this.rules.fixed?.(context, row);
      const may_edit = editable.filter(
        name => !fixed || !isAmong(fixed.fields, name),
      );
      const whole = {...row, ...derived?.(row), may_edit, may_remove};
      // Columns that the contract does not name stay on the server.
      const shown = this.api.itemKeys.map(key => [key, valueOf(whole, key)]);
      return Object.fromEntries(shown);
    });
  }

  private async show(context: MemberReading, row: Row): Promise<T['item']> {
    return found((await this.present(context, [row]))[0]);
  }

  private async tell(
    tx: Writing,
    orgId: string,
    rows: Row[],
    topics = this.api.list.topics,
  ): Promise<void> {
    const audience = await audienceOf(tx, orgId, this.rules, rows);
    if (audience === 'everyone') {
      tellOrganisation(tx, orgId, {topics: [...topics]});
    } else {
      tellMembers(tx, audience, {topics: [...topics]});
    }
  }
}

/** A missing list means every field. */
function isAmong(fields: string[] | undefined, name: string): boolean {
  return fields?.includes(name) ?? true;
}

export function serveResource<
  T extends ResourceTypes,
  Table extends keyof Tables,
>(
  api: Resource<T>,
  table: Table,
  rules: NoInfer<Omit<Rules<T, Tables[Table] & Stored>, 'table'>>,
): ResourceService<T, Tables[Table] & Stored> {
  return new ResourceService(api, {...rules, table});
}
