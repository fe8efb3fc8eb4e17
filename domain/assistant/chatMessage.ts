import type { MoveChildMetadata } from '../records/recordMetadata';

export interface ChatMessage extends MoveChildMetadata {
  role: 'user' | 'assistant';
  text: string;
  createdAt: string;
  failed: boolean;
}
