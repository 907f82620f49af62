import type {Module} from '../module.ts';

export const peopleImportModule: Module = {};
