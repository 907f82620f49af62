export interface PerformanceTables {}
