import type {Module} from '../module.ts';

export const tasksModule: Module = {};
