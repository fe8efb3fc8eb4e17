import type { AssistantRequest, AssistantResponse } from '@boxturtle/domain';
import { KNOWLEDGE_ENTRIES } from './knowledge';
import { createSearchIndex } from './retrieval/searchIndex';

const MIN_ANSWER_CONFIDENCE = 0.55;

const searchIndex = createSearchIndex(KNOWLEDGE_ENTRIES);

export function answerQuestion(request: AssistantRequest): AssistantResponse {
  const [bestMatch] = searchIndex.findMatches(
    searchIndex.parseQuestion(request.text),
    request.type,
  );
  if (!bestMatch || bestMatch.confidence < MIN_ANSWER_CONFIDENCE) {
    return { text: "I don't have a good answer for that." };
  }
  return { text: bestMatch.entry.answer };
}
