import {peopleImportApi} from '../../../contract/people-import.ts';
import {read, staged, write} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {exportPeople, peopleTemplate} from './export.service.ts';
import {importPeople} from './import.service.ts';
import {removeRecord} from './remove-record.ts';

export const peopleImportModule: Module = {
  routes: [
    staged(peopleImportApi.import, importPeople),
    write(peopleImportApi.remove, removeRecord),
    read(peopleImportApi.template, peopleTemplate),
    read(peopleImportApi.export, exportPeople),
  ],
};
