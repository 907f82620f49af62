import type {Module} from '../module.ts';

export const projectsModule: Module = {};
