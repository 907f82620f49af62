export const assistant = {
  screens: {
    Assistant: {
      title: 'Assistant',
      help: 'Write a note in your own words. The assistant suggests a title, a due date and a priority, which you can change before they go into the task form.\n\nThe note stays on your organisation’s own servers.',
    },
  },
  hint: 'Turn a short note into a task',
  intro: 'For example: “Replace the pump seal by Friday, urgent”.',
  note: 'Note',
  suggest: 'Suggest a task',
  unavailable: 'Assistant unavailable. You can take your note to the form.',
  byHand: 'Fill in the form myself',
  suggestion: 'Suggested task',
  dueWords: 'The date was read from “{{words}}”.',
  accept: 'Use the suggestion',
  editNote: 'Back to the note',
};
