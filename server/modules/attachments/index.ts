import {attachmentApi} from '../../../contract/attachments.ts';
import {read, staged, write} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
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
