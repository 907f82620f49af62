export const performance = {
  screens: {
    Performance: {
      title: 'Performance',
      help: "Read your evaluations, keep your goals up to date, and look up what each position involves. Your manager sees your goals.\n\nYour task totals cover all your organisations and are shown only to you. An evaluator sees only this organisation's.",
    },
    PerformanceEntry: {
      title: 'Performance',
      help: 'A draft evaluation is seen only by its evaluator. Once submitted it cannot change, and the person and the administrators can read it.\n\nUse the pencil to update a goal’s progress.',
    },
    PerformanceForm: {
      title: 'Performance',
      help: 'An evaluation is saved as a draft; you submit it from its page once every criterion has a score. Changing its kind clears the scores. A goal’s progress is a whole number from 0 to 100.\n\nSaving needs a connection. If something is wrong, the message appears under its field and what you typed stays.',
    },
  },
  evaluations: {
    tab: 'Evaluations',
    singular: 'Evaluation',
    add: 'Evaluate',
    empty: 'No evaluations yet',
    emptyHint:
      'An evaluation of you appears here once your manager submits it.',
  },
  goals: {
    tab: 'Goals',
    singular: 'Goal',
    add: 'Add goal',
    empty: 'No goals yet',
    emptyHint: 'Set a goal and record your progress.',
  },
  analyses: {
    tab: 'Job analyses',
    singular: 'Job analysis',
    add: 'Add job analysis',
    empty: 'No job analyses yet',
    emptyHint:
      'What each position involves appears here once an administrator writes it.',
  },
  kinds: {
    task: 'Task performance',
    competency: 'Competency',
  },
  criteria: {
    quality: 'Quality of work',
    timeliness: 'Finishing on time',
    planning: 'Planning and follow-up',
    safety: 'Working safely',
    knowledge: 'Job knowledge',
    communication: 'Communication',
    teamwork: 'Teamwork',
    initiative: 'Initiative',
  },
  scale: '1 is well below expectations, 3 meets them, 5 is well above.',
  scores: 'Scores',
  average: 'Average',
  by: 'By {{name}}',
  draftHint: 'Only you can see this draft.',
  submit: 'Submit evaluation',
  clearTitle: 'Clear the scores?',
  clearMessage:
    'The other kind has other criteria, so the scores that you gave are lost.',
  clear: 'Change and clear',
  submitTitle: 'Submit this evaluation?',
  submitMessage:
    'The person will be able to read it, and it can no longer be changed or deleted.',
  progress: 'Progress',
  percent: '{{amount}}%',
  target: 'Target: {{date}}',
  totals: {
    mine: 'My tasks',
    theirs: 'Their tasks',
    asSubmitted: 'As they stood when it was submitted',
    here: 'In this organisation, to date',
    across: 'Across your {{total}} organisations. Only you see this.',
    done: 'Done',
    open: 'Open',
    overdue: 'Overdue',
  },
};
