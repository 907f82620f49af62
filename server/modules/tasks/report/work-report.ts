import {buffer} from 'node:stream/consumers';
import type {Attachment} from '../../../../contract/attachments.ts';
import type {ParsedInputOf} from '../../../../contract/endpoint.ts';
import {maxPageSize} from '../../../../contract/fields.ts';
import type {taskApi} from '../../../../contract/tasks.ts';
import type {MemberReading} from '../../../platform/context.ts';
import {Download} from '../../../platform/http/download.ts';
import {brokenRule, found} from '../../../platform/http/refusal.ts';
import {workerPool} from '../../../platform/workers/worker-pool.ts';
import {
  attachmentsOf,
  findAttachment,
} from '../../attachments/attachments.queries.ts';
import {loadMemberRow} from '../../members/members.queries.ts';
import {loadOrganisation} from '../../organisations/organisations.queries.ts';
import {findProject} from '../../projects/projects.queries.ts';
import {listTasks} from '../task-lists.ts';
import {
  earliestEntries,
  filesOfEntries,
  presentEntry,
} from '../task-log.queries.ts';
import {findReadableTask} from '../task-rows.ts';
import {composeReport} from './compose-report.ts';
import type {ReportTasks} from './work-report.worker.ts';

const maxEntries = 2000;
/** Any further photos are listed by name, like other files. */
const maxPhotos = 100;

const run = workerPool<ReportTasks>('work-report', import.meta.url);

/** The small copies, which keep the report light enough to send on a weak signal. */
async function photosOf(
  context: MemberReading,
  files: Attachment[],
): Promise<Map<string, Uint8Array>> {
  const photos = new Map<string, Uint8Array>();
  const pictures = files.filter(file => file.has_thumbnail);
  for (const {id} of pictures.slice(0, maxPhotos)) {
    const row = await findAttachment(context, context.caller.org_id, id);
    if (row?.thumbnail_path) {
      const content = await context.services.files.open(row.thumbnail_path);
      // Copied, because pdf-lib ignores a buffer's offset into shared memory.
      photos.set(id, new Uint8Array(await buffer(content)));
    }
  }
  return photos;
}

async function namesOf(
  context: MemberReading,
  ids: string[],
): Promise<Map<string, string>> {
  const names = new Map<string, string>();
  for (const id of new Set(ids)) {
    const member = await loadMemberRow(context, context.caller.org_id, id);
    names.set(id, member.display_name);
  }
  return names;
}

export async function workReport(
  context: MemberReading,
  {id, language = context.language}: ParsedInputOf<typeof taskApi.report>,
): Promise<Download> {
  const {org_id, time_zone} = context.caller;
  const task = found(await findReadableTask(context, id));
  const rows = await earliestEntries(context, id, maxEntries + 1);
  if (rows.length > maxEntries) {
    throw brokenRule('report_too_large', {
      en: `A report holds at most ${maxEntries} entries of the log. Export the task to Excel instead.`,
      tr: `Bir rapora en fazla ${maxEntries} kayıt sığar. Bunun yerine görevi Excel’e aktarın.`,
    });
  }
  const entryFiles = await filesOfEntries(context, rows);
  const files =
    (await attachmentsOf(context, org_id, 'task', [id])).get(id) ?? [];
  const project = task.project_id
    ? await findProject(context, org_id, task.project_id)
    : undefined;
  const subtasks = await listTasks(context, {
    parent_id: id,
    limit: maxPageSize,
  });
  const report = composeReport({
    language,
    timeZone: time_zone,
    now: context.now.toISOString(),
    organisation: (await loadOrganisation(context, org_id)).name,
    task,
    project: project?.name,
    subtasks: subtasks.items,
    entries: rows.map(row => presentEntry(row, entryFiles)),
    files,
    photos: await photosOf(context, [...entryFiles.values(), files].flat()),
    names: await namesOf(context, [
      ...task.assignee_ids,
      ...rows.map(row => row.author_id),
    ]),
  });
  const name = [...report.title.replace(/[\\/:*?"<>|\s]+/g, ' ')].slice(0, 80);
  return new Download(Buffer.from(await run('drawReport', report)), {
    name: `${name.join('').trim()}.pdf`,
    mime: 'application/pdf',
  });
}
