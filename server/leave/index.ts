import type {Module} from '../module.ts';

export const leaveModule: Module = {};
