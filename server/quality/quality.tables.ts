export interface QualityTables {}
