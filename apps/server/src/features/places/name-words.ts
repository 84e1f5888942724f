import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { hideFromPlanner } from '../../db/expressions.ts';

/** It is ignored, so that "women's" finds both "Women" and "Women's". "O'S" is the start of a name. */
const POSSESSIVE_SUFFIX = /(?<=\p{Letter}{2})['’]s(?!\p{Letter})/giu;

/** True when each word of `searchText` starts a word of the name in `column`. It selects rows by index. */
export function hasNameWords(column: string, searchText: string): RawBuilder<SqlBool> {
  return sql`to_name_prefixes(${sql.ref(column)}) @> (select ${toSearchWords(searchText)})`;
}

/** `hasNameWords` for rows that another index has found. It tests a row several times faster. */
export function hasNameWordsUnindexed(column: string, searchText: string): RawBuilder<SqlBool> {
  // Most names have only spaces as separators, and are then tested without a replacement.
  const words = sql`regexp_replace(normalize_name(${sql.ref(column)}), '[[:punct:]]|[^\\S ]', ' ', 'g')`;
  // A search word has no punctuation, so it has no wildcard to escape.
  return sql`' ' || ${words} like all (array(
    select '% ' || word || '%' from unnest(${toSearchWords(searchText)}) as word
  ))`;
}

/** If it saw a common word, the planner would skip the index and compute every row's prefixes. */
function toSearchWords(searchText: string): RawBuilder<string[]> {
  return sql`to_name_words(${hideFromPlanner(searchText.replace(POSSESSIVE_SUFFIX, ''), 'text')})`;
}
