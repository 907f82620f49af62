export interface OvertimeTables {}
