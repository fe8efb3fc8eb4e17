import { parseBoxNumber, parseSearchTerms } from '@boxturtle/domain';
import { and, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from './database';
import type { SearchField } from './searchIndex';

export interface BoxSearchRequest {
  moveId: string;
  /** Null searches all rooms. */
  roomId: string | null;
  query: string;
  /** The maximum number of text matches to read. */
  limit: number;
}

export interface BoxMatch {
  boxId: string;
  field: SearchField | 'number';
  /** The item or the notes; empty for a number or room match. */
  text: string;
}

export interface BoxSearchResult {
  /** Best first. */
  matches: BoxMatch[];
  hasMore: boolean;
}

export const SEARCH_PAGE_SIZE = 40;

/** The trigram tokenizer cannot look up a shorter term. */
const MIN_INDEXED_TERM_LENGTH = 3;

async function selectMatches(database: Database, query: SQL): Promise<BoxMatch[]> {
  const rows = await database.values<[string, BoxMatch['field'], string]>(query);
  return rows.map(([boxId, field, text]) => ({ boxId, field, text }));
}

/** Returns undefined, which means a table scan, when all `terms` are too short for the index. */
function buildIndexCondition(terms: string[]): SQL | undefined {
  const indexedTerms = terms.filter((term) => [...term].length >= MIN_INDEXED_TERM_LENGTH);
  if (indexedTerms.length === 0) return undefined;
  // A normalized term contains no double quote, so quoting disables all FTS5 query syntax.
  const phrases = indexedTerms.map((term) => `"${term}"`).join(' ');
  const expression = terms.length === 1 ? `index_text: ${phrases}` : phrases;
  return sql`id IN (SELECT rowid FROM search_index WHERE search_index MATCH ${expression})`;
}

/**
 * An entry matches when it contains at least one term, and each other term starts a word of its
 * room's name, as in "kitchen mugs". Entries that contain every term rank first.
 */
function buildTextQuery(terms: string[], scope: SQL | undefined, limit: number): SQL {
  const containsTerm = (term: string): SQL => sql`instr(index_text, ${term}) > 0`;
  const startsWord = (term: string): SQL => sql`instr(index_text, ${` ${term}`}) > 0`;
  const matchesTerm = (term: string): SQL =>
    sql`(${containsTerm(term)} OR instr(room_index_text, ${` ${term}`}) > 0)`;
  // With one term, these expressions would be constant and only slow down a table scan.
  const hasSeveralTerms = terms.length > 1;
  const allTermsCondition = and(...terms.map(matchesTerm))?.if(hasSeveralTerms);
  const allTermsOrder = sql`${and(...terms.map(containsTerm))} DESC,`.if(hasSeveralTerms);
  const anyTermCondition = or(...terms.map(containsTerm));
  return sql`
    SELECT box_id, field, source_text FROM search_entries
    WHERE ${and(buildIndexCondition(terms), anyTermCondition, allTermsCondition, scope)}
    ORDER BY
      ${and(...terms.map(startsWord))} DESC,
      ${allTermsOrder}
      CASE field WHEN 'item' THEN 0 WHEN 'notes' THEN 1 ELSE 2 END,
      box_number,
      id
    LIMIT ${limit}`;
}

/** Every box has exactly one room entry. */
function buildNumberQuery(boxNumber: number, scope: SQL | undefined): SQL {
  return sql`
    SELECT box_id, 'number', '' FROM search_entries
    WHERE box_number = ${boxNumber} AND field = 'room' AND ${scope}`;
}

function omitRedundantRoomMatches(matches: BoxMatch[]): BoxMatch[] {
  const listedBoxIds = new Set<string>();
  return matches.filter(({ boxId, field }) => {
    const isRedundant = field === 'room' && listedBoxIds.has(boxId);
    listedBoxIds.add(boxId);
    return !isRedundant;
  });
}

/** Lists the boxes whose number is `query`, then the matching items, notes and rooms. */
export async function searchBoxes(
  database: Database,
  { moveId, roomId, query, limit }: BoxSearchRequest,
): Promise<BoxSearchResult> {
  const scope = and(sql`move_id = ${moveId}`, sql`room_id = ${roomId}`.if(roomId !== null));
  const boxNumber = parseBoxNumber(query);
  const terms = parseSearchTerms(query);

  const numberMatches =
    boxNumber === undefined
      ? []
      : await selectMatches(database, buildNumberQuery(boxNumber, scope));
  const textMatches =
    terms.length === 0
      ? []
      : await selectMatches(database, buildTextQuery(terms, scope, limit + 1));
  return {
    matches: omitRedundantRoomMatches([...numberMatches, ...textMatches.slice(0, limit)]),
    hasMore: textMatches.length > limit,
  };
}
