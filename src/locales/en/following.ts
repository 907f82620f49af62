export const following = {
  screens: {},
  followers: 'Followers',
  start: 'Follow',
  stop: 'Stop following',
  started: 'You will hear of this task’s comments and changes.',
  stopped: 'You will hear of this task only if you are mentioned.',
  mention: 'Mention someone',
  nobody: 'You can mention only people who see this task.',
  mentioned: 'Mentioned: {{names}}',
};
