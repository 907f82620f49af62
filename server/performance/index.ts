import type {Module} from '../module.ts';

export const performanceModule: Module = {};
