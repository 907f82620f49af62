export {
  enqueueAttachments,
  loadThumbnail,
  type NewAttachments,
} from './attachments.effects';
export {
  type KnownAttachments,
  type QueuedAttachment,
  useAttachments,
} from './attachments.hooks';
export {viewerOpened} from './attachments.reducer';
