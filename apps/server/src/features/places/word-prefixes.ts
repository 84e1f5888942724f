import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** A last word of one or two letters is still being typed, and is shorter than any index key. */
const UNFINISHED_WORD_PATTERN = /(?<=\S)[\s,.-]+[^\s,.-]{1,2}$/;

/** True when the label in `column` has every word of `query`, and its name has at least one. */
export function hasWordPrefixes(column: string, query: string): RawBuilder<SqlBool> {
  const indexableQuery = query.replace(UNFINISHED_WORD_PATTERN, '');
  // The longest prefix of a word implies the shorter ones. The subquery lets the plan be reused.
  const prefixes = sql`(select to_word_prefixes(${indexableQuery}, min_length => 5))`;
  return sql`(
    to_word_prefixes(${sql.ref(column)}) @> ${prefixes}
    and to_word_prefixes(split_part(${sql.ref(column)}, ',', 1)) && ${prefixes}
  )`;
}
