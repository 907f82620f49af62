import type {Module} from '../module.ts';

export const qualityModule: Module = {};
