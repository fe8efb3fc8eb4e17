import type { TaskTemplate } from './taskTemplate';

export const TASK_TEMPLATES: readonly TaskTemplate[] = [];
