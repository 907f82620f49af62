import type {Module} from '../module.ts';

export const announcementsModule: Module = {};
