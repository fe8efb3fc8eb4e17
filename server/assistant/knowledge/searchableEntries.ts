import { TASK_TEMPLATES, type TaskTemplate } from '@boxturtle/domain';
import lowerCase from 'lodash/lowerCase';
import { KNOWLEDGE_ENTRIES } from './index';
import type { KnowledgeEntry } from './knowledgeEntry';
import offTopicSubjects from './offTopicSubjects.json';

export interface SearchableEntry extends KnowledgeEntry {
  /** A question whose best match is `offTopic` is declined. */
  source: 'knowledge' | 'template' | 'offTopic';
}

export function getTemplateTitle({ title, roomType }: TaskTemplate): string {
  return title.replace('{room}', lowerCase(roomType));
}

function convertTemplate(template: TaskTemplate): SearchableEntry {
  const title = getTemplateTitle(template);
  return {
    source: 'template',
    id: `template:${template.key}`,
    questions: [title],
    answer: `${title}. ${template.why}\n\n${template.tips.join(' ')}`,
    moveTypes: template.moveTypes,
    taskKeys: [template.key],
  };
}

export const SEARCHABLE_ENTRIES: readonly SearchableEntry[] = [
  ...KNOWLEDGE_ENTRIES.map((entry) => ({ ...entry, source: 'knowledge' as const })),
  ...TASK_TEMPLATES.map(convertTemplate),
  ...offTopicSubjects.map((subject) => ({ ...subject, answer: '', source: 'offTopic' as const })),
];
