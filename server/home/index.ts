import type {Module} from '../module.ts';

export const homeModule: Module = {};
