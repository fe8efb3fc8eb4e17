import choosingMovers from './entries/choosingMovers.json';
import moverProblems from './entries/moverProblems.json';
import moverTerms from './entries/moverTerms.json';
import type { KnowledgeEntry } from './knowledgeEntry';

export const KNOWLEDGE_ENTRIES: readonly KnowledgeEntry[] = [
  ...choosingMovers,
  ...moverProblems,
  ...moverTerms,
];
