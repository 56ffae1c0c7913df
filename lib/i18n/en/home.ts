export const home = {
  firstTitle: 'How strong are your fingers?',
  firstText: 'Three pulls a hand give you a benchmark. Training loads and plans are built on it.',
  firstTest: 'Run your first test',
  train: 'Train',
  lastSession: 'Last session',
  modes: {
    max: 'Pull as hard as you can',
    hold: 'Stay above a set load',
    speed: 'Build force quickly',
    power: 'Hard and fast at once',
  },
} as const;
