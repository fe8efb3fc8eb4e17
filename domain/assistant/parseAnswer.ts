import partition from 'lodash/partition';

const RELATED_QUESTION_PATTERN = /^• (.+\?)$/;
const LIST_ITEM_PATTERN = /^(\d+)\. (.+?)(?: \(([^()]+)\))?$/;

export type AnswerBlock =
  | { type: 'paragraph'; text: string }
  | { type: 'listItem'; number: number; text: string; caption: string | undefined };

function parseBlock(line: string): AnswerBlock {
  const [, number, text, caption] = LIST_ITEM_PATTERN.exec(line) ?? [];
  if (text === undefined) return { type: 'paragraph', text: line };
  return { type: 'listItem', number: Number(number), text, caption };
}

/** A line "• …?" is a related question, and a line "1. text (caption)" is a list item. */
export function parseAnswer(text: string): { blocks: AnswerBlock[]; relatedQuestions: string[] } {
  const lines = text.split('\n').filter((line) => line !== '');
  const [questionLines, bodyLines] = partition(lines, (line) =>
    RELATED_QUESTION_PATTERN.test(line),
  );
  return {
    blocks: bodyLines.map(parseBlock),
    relatedQuestions: questionLines.map((line) => line.replace(RELATED_QUESTION_PATTERN, '$1')),
  };
}
