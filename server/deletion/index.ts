import type {Module} from '../module.ts';

export const deletionModule: Module = {};
