import type {Module} from '../module.ts';

export const assistantModule: Module = {};
