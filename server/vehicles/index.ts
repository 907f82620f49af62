import type {Module} from '../module.ts';

export const vehiclesModule: Module = {};
