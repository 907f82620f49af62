import type {Module} from '../module.ts';

export const portalModule: Module = {};
