import type {Module} from '../module.ts';

export const payslipsModule: Module = {};
