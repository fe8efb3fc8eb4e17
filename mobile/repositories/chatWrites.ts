import type { ChatMessage } from '@boxturtle/domain';
import type { RecordWriter } from './recordWriter';

export type Question = Pick<ChatMessage, 'id' | 'moveId' | 'text'>;

/** A question is stored as failed until its answer arrives, so closing the app leaves it retryable. */
export async function saveQuestion(
  writer: RecordWriter,
  { id, moveId, text }: Question,
): Promise<void> {
  const createdAt = writer.now.toISOString();
  await writer.createRecord('chatMessage', id, {
    moveId,
    text,
    createdAt,
    role: 'user',
    failed: true,
  });
}

/** The answer's id and `createdAt` derive from the question's, so a retry on any device replaces it. */
export async function saveAnswer(
  writer: RecordWriter,
  questionId: string,
  text: string,
): Promise<void> {
  const { moveId, createdAt } = await writer.updateRecord('chatMessage', questionId, {
    failed: false,
  });
  await writer.createRecord('chatMessage', `${questionId}:answer`, {
    moveId,
    text,
    createdAt,
    role: 'assistant',
    failed: false,
  });
}
