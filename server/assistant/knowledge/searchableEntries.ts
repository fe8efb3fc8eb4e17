import { ROOM_TYPE_LABELS, TASK_TEMPLATES, type TaskTemplate } from '@boxturtle/domain';
import { KNOWLEDGE_ENTRIES } from './index';
import type { KnowledgeEntry } from './knowledgeEntry';
import generalSubjects from './offTopic/generalSubjects.json';
import homonymSubjects from './offTopic/homonymSubjects.json';

export interface SearchableEntry extends KnowledgeEntry {
  /** A question whose best match is `offTopic` is declined. */
  source: 'knowledge' | 'template' | 'offTopic';
}

/** A knowledge entry answers the timing question of these templates. */
const LINKED_TASK_KEYS = new Set(KNOWLEDGE_ENTRIES.flatMap(({ taskKeys = [] }) => taskKeys));

/** A request has no room names, so a room's task is named after the room type. */
const ROOM_NAMES = {
  ...ROOM_TYPE_LABELS,
  laundry: 'Laundry room',
  storage: 'Storage areas',
  outdoor: 'Outdoor things',
  other: 'Other rooms',
};

export function getTemplateTitle({ title, roomType }: TaskTemplate): string {
  return roomType ? title.replace('{room}', ROOM_NAMES[roomType].toLowerCase()) : title;
}

function convertTemplate(template: TaskTemplate): SearchableEntry {
  const title = getTemplateTitle(template);
  const timingQuestion = `When should I ${title.replace(/\byour\b/g, 'my')}`;
  return {
    source: 'template',
    id: `template:${template.key}`,
    questions: LINKED_TASK_KEYS.has(template.key) ? [title] : [title, timingQuestion],
    answer: `${title}. ${template.why}\n\n${template.tips.join(' ')}`,
    moveTypes: template.moveTypes,
    taskKeys: [template.key],
  };
}

export const SEARCHABLE_ENTRIES: readonly SearchableEntry[] = [
  ...KNOWLEDGE_ENTRIES.map((entry) => ({ ...entry, source: 'knowledge' as const })),
  ...TASK_TEMPLATES.map(convertTemplate),
  ...[...generalSubjects, ...homonymSubjects].map((subject) => ({
    ...subject,
    answer: '',
    source: 'offTopic' as const,
  })),
];
