import {attachmentApi} from '../../contract/attachments.ts';
import {read, staged, write} from '../http/routes.ts';
import type {Module} from '../module.ts';
import {
  listAttachments,
  openAttachment,
  openThumbnail,
  removeAttachment,
  uploadAttachment,
} from './attachments.service.ts';

export const attachmentsModule: Module = {
  routes: [
    staged(attachmentApi.upload, uploadAttachment),
    read(attachmentApi.list, listAttachments),
    read(attachmentApi.file, openAttachment),
    read(attachmentApi.thumbnail, openThumbnail),
    write(attachmentApi.remove, removeAttachment),
  ],
};
