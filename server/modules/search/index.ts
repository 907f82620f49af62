import {searchApi} from '../../../contract/search.ts';
import {read} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {search} from './search.service.ts';

export const searchModule: Module = {routes: [read(searchApi.search, search)]};
