import type {Module} from '../module.ts';

export const servicesModule: Module = {};
