export const STEPS = [
  {
    name: 'details',
    title: 'When’s the big day?',
    subtitle: 'A best guess is fine. You can change it later.',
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
    title: 'Any rooms to pack?',
    subtitle: 'Each gets a packing task. Tap one to edit it.',
  },
] as const;

export type Step = (typeof STEPS)[number];
