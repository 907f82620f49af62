export interface ServicesTables {}
