import type {Module} from '../module.ts';

export const mailModule: Module = {};
