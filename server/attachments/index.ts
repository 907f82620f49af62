import type {Module} from '../module.ts';

export const attachmentsModule: Module = {};
