export interface TasksTables {}
