import {
  admin,
  fresh,
  members,
  person,
  the,
  unique,
  type Examples,
  type RecordKinds,
} from './example.ts';

export const departmentRecords: RecordKinds = {
  department: {from: 'POST /admin/departments'},
};

export const departmentExamples: Examples = {
  'GET /departments': {who: members},
  'POST /admin/departments': {
    who: admin,
    input: {name: unique('Department '), head_id: person('manager')},
  },
  'PATCH /admin/departments/:id': {
    who: admin,
    input: {id: fresh('department'), parent_id: the('department')},
  },
  'DELETE /admin/departments/:id': {
    who: admin,
    input: {id: fresh('department')},
  },
};
