export interface KnowledgeEntry {
  id: string;
  /** Phrasings of one question. The first is the title, which is offered as a related question. */
  questions: string[];
  /** Further words that `answer` applies to, separated by spaces. */
  keywords?: string;
  /** Plain text. */
  answer: string;
  /** The entry ranks higher for these move types and lower for the others. */
  moveTypes?: string[];
  /** Set per subject. The entry ranks slightly higher for this move type, and no lower for others. */
  typicalMoveType?: string;
  /** Task templates whose due date answers a "when" question, in order of preference. */
  taskKeys?: string[];
}
