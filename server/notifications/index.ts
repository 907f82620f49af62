import type {Module} from '../module.ts';

export const notificationsModule: Module = {};
