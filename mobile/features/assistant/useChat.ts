import type { ChatMessage } from '@boxturtle/domain';
import { useMutation, useMutationState } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';
import { saveAnswer, saveQuestion, type Question } from '../../repositories/chatWrites';
import type { ApiFailure } from '../../services/api/apiResult';
import { useLazyRecords } from '../common/useRecords';
import { useWrite } from '../common/useWrite';
import { useCurrentMove } from '../moves/MoveSelectionProvider';
import { useRequestAnswer } from './useRequestAnswer';

interface Submission {
  question: Question;
  /** Called once the question is stored, before the request. */
  onSaved?: () => void;
}

export interface Chat {
  /** Oldest first; undefined until loaded. */
  messages: ChatMessage[] | undefined;
  /** The question that awaits its answer, also if it was sent before this screen opened. */
  pendingQuestionId: string | undefined;
  lastFailure: ApiFailure | undefined;
  submitQuestion: (submission: Submission) => void;
}

export function useChat(): Chat {
  const move = useCurrentMove();
  const messages = useLazyRecords('chatMessage', move.id);
  const runWrite = useWrite();
  const requestAnswer = useRequestAnswer();
  const mutationKey = ['assistantQuestion', move.id];

  const mutation = useMutation({
    mutationKey,
    mutationFn: async ({ question, onSaved }: Submission) => {
      if (!(await runWrite((writer) => saveQuestion(writer, question)))) return undefined;
      onSaved?.();
      const result = await requestAnswer(question.text);
      if (!result.ok) return result.failure;
      await runWrite((writer) => saveAnswer(writer, question.id, result.data.text));
      return undefined;
    },
  });
  const [pendingQuestionId] = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => (state.variables as Submission).question.id,
  });

  return {
    messages: messages && sortBy(messages, ['createdAt', 'id']),
    pendingQuestionId,
    lastFailure: mutation.data,
    submitQuestion: mutation.mutate,
  };
}
