import partition from 'lodash/partition';

const RELATED_QUESTION_PATTERN = /^• (.+\?)$/;

/** Separates the related questions, the lines "• …?", from the rest of an answer. */
export function splitAnswer(text: string): { body: string; relatedQuestions: string[] } {
  const [questionLines, bodyLines] = partition(text.split('\n'), (line) =>
    RELATED_QUESTION_PATTERN.test(line),
  );
  return {
    body: bodyLines.join('\n').trim(),
    relatedQuestions: questionLines.map((line) => line.replace(RELATED_QUESTION_PATTERN, '$1')),
  };
}
