export interface PayslipsTables {}
