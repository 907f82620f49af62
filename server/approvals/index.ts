import type {Module} from '../module.ts';

export const approvalsModule: Module = {};
