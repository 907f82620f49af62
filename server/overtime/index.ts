import type {Module} from '../module.ts';

export const overtimeModule: Module = {};
