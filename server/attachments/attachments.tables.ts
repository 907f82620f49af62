export interface AttachmentsTables {}
