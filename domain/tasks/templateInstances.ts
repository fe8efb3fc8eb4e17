import type { Move, Room } from '../moves';
import { isTemplateApplicable, TASK_TEMPLATES, type TaskTemplate } from '../templates';

/** One task that a template generates for a move. */
export interface TemplateInstance {
  id: string;
  title: string;
  template: TaskTemplate;
  roomId: string | null;
}

/** Matches names that take no article, such as "Mia’s room", "Bedroom 2" and "The den". */
const PROPER_NAME_PATTERN = /['’]s\b|\d$|^(the|my|our)\s/i;

function formatRoomTitle(title: string, roomName: string): string {
  if (PROPER_NAME_PATTERN.test(roomName)) return title.replace(/(the )?\{room\}/, () => roomName);
  const lowercaseName = roomName.replace(/\p{Lu}\p{Ll}+/gu, (word) => word.toLowerCase());
  return title.replace('{room}', () => lowercaseName);
}

/** `rooms` must not contain deleted rooms. */
export function listTemplateInstances(move: Move, rooms: Room[]): TemplateInstance[] {
  const templates = TASK_TEMPLATES.filter((template) => isTemplateApplicable(template, move));
  return templates.flatMap((template): TemplateInstance[] => {
    const id = `${move.id}:${template.key}`;
    if (!template.roomType) return [{ id, title: template.title, template, roomId: null }];
    return rooms
      .filter((room) => room.isOrigin && room.roomType === template.roomType)
      .map((room) => ({
        id: `${id}:${room.id}`,
        title: formatRoomTitle(template.title, room.name),
        template,
        roomId: room.id,
      }));
  });
}
