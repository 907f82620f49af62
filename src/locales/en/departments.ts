export const departments = {
  screens: {
    AdminDepartments: {
      title: 'Departments',
      help: 'Departments form a tree. Choose a person’s department and site on their page, or bring them in with the people import.\n\nA department’s head has a manager’s rights over everyone in it and in the departments below: they see those people’s tasks, requests and balances. A head decides a request only where an approval chain names the head. Every change here is in the audit log.',
    },
  },
  fields: {
    name: 'Name',
    parent_id: 'Part of',
    head_id: 'Head',
    department_id: 'Department',
    site: 'Site',
  },
  knownSites: 'Sites in use',
  headHint:
    'Sees the tasks, requests and balances of everyone in it and below it.',
  add: 'Add a department',
  remove: 'Remove',
  removeTitle: 'Remove {{name}}?',
  empty: 'No departments yet',
  emptyHint: 'Add them here, or import people with a Department column.',
  people_one: '{{count}} person',
  people_other: '{{count}} people',
  headedBy: 'Head: {{name}}',
  noHead: 'No head',
};
