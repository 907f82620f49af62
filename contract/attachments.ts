import * as z from 'zod';
import {endpoint, fileReply} from './endpoint.ts';
import {byId, id, nothing, pageOf, paging, requiredText} from './fields.ts';

export const maxAttachmentBytes = 25 * 1024 * 1024;

export const maxPhotoMegapixels = 110;

export const ownerTypes = [
  'task',
  'activity',
  'leave',
  'announcement',
  'message',
  'portal_item',
  'service_request',
] as const;

export type OwnerType = (typeof ownerTypes)[number];

export const attachment = z.object({
  id,
  owner_type: z.enum(ownerTypes),
  owner_id: id,
  name: z.string(),
  mime: z.string(),
  size_bytes: z.number(),
  has_thumbnail: z.boolean(),
  uploaded_by: id,
  created_at: z.string(),
});

export type Attachment = z.output<typeof attachment>;

export type AttachmentOwner = Pick<Attachment, 'owner_type' | 'owner_id'>;

const owner = {owner_type: z.enum(ownerTypes), owner_id: id};

export const attachmentApi = {
  upload: endpoint({
    method: 'POST',
    path: '/attachments',
    summary: 'Attach a file to a record',
    access: 'member',
    input: z.object({
      ...owner,
      id: id.optional(),
      name: requiredText(255).optional(),
    }),
    upload: {maxBytes: maxAttachmentBytes, maxFiles: 1},
    reply: attachment,
    topics: ['attachments'],
  }),
  list: endpoint({
    method: 'GET',
    path: '/attachments',
    summary: "A record's attachments, oldest first",
    access: 'member',
    input: paging.extend(owner),
    reply: pageOf(attachment),
    topics: ['attachments'],
  }),
  file: endpoint({
    method: 'GET',
    path: '/attachments/:id/file',
    summary: "An attachment's content",
    access: 'member',
    input: byId,
    reply: fileReply,
    topics: [],
  }),
  thumbnail: endpoint({
    method: 'GET',
    path: '/attachments/:id/thumbnail',
    summary: 'A small picture of an image attachment',
    access: 'member',
    input: byId,
    reply: fileReply,
    topics: [],
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/attachments/:id',
    summary: 'Delete an attachment',
    access: 'member',
    input: byId,
    reply: nothing,
    topics: ['attachments'],
  }),
};
