export const STEPS = [
  {
    name: 'details',
    title: 'When’s the big day?',
    subtitle: 'A best guess is fine for now.',
  },
  {
    name: 'moveType',
    title: 'What kind of move?',
    subtitle: 'Each one gets its own checklist.',
  },
  {
    name: 'household',
    title: 'Who’s coming along?',
    subtitle: 'We’ll leave out the tasks you don’t need.',
  },
  {
    name: 'rooms',
    title: 'Almost there',
    subtitle: 'Tap anything you’d like to change.',
  },
] as const;

export type Step = (typeof STEPS)[number];
