export const manyTasks = {
  screens: {},
  start: 'Select tasks',
  end: 'Stop selecting',
  tools: 'Change the selected tasks',
  selected_one: '{{count}} selected',
  selected_other: '{{count}} selected',
  all: 'All ({{amount}})',
  allOpen: 'All open ({{amount}})',
  tooMany: 'Up to {{amount}} tasks can be changed at once. Narrow the filters.',
  changed_one: '{{count}} task changed',
  changed_other: '{{count}} tasks changed',
  nothingChanged: 'These tasks were already like that.',
  undone: 'Changed back',
  refused_one: '{{count}} task could not be changed, and is still selected.',
  refused_other:
    '{{count}} tasks could not be changed, and are still selected.',
  inPlaceOf: 'In place of {{name}}',
  replaceTitle: 'Assign only {{name}}?',
  replaceMessage_one:
    '{{count}} task has several assignees, who would all be replaced. To replace just one person, filter by that assignee first.',
  replaceMessage_other:
    '{{count}} tasks have several assignees, who would all be replaced. To replace just one person, filter by that assignee first.',
  replace: 'Replace them all',
  otherDate: 'Another date',
  keepsTime: 'Each task keeps its time of day.',
  keepsSeries: 'The later ones of a repeating task do not move.',
  statusTitle: 'Change the status?',
  openWork_one: '{{count}} task has unticked lines or open subtasks.',
  openWork_other: '{{count}} tasks have unticked lines or open subtasks.',
  approved_one:
    '{{count}} task was approved, and would need a new approval, even after Undo.',
  approved_other:
    '{{count}} tasks were approved, and would need new approvals, even after Undo.',
  changeAnyway: 'Change anyway',
  addLabels: 'Add labels',
  removeLabels: 'Or take these off',
  noProject: 'No project',
};
