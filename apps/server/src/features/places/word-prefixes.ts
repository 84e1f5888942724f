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

/**
 * True when each word of `searchText` starts a word of the name in `column`. An index covers the
 * first five letters of each word, and the second condition checks the rest. The subquery hides the
 * words from the planner, which for a common one would compute every row's prefixes again.
 */
export function hasNameWords(column: string, searchText: string): RawBuilder<SqlBool> {
  return sql`(
    to_word_prefixes(${sql.ref(column)}, 1) @> (select to_word_prefixes(${searchText}, 5))
    and ${containsLongWords(column, searchText)}
  )`;
}

/** `hasNameWords` for rows that another index has found. It tests a row in a fifth of the time. */
export function hasNameWordsUnindexed(column: string, searchText: string): RawBuilder<SqlBool> {
  const wordStartPatterns = sql`array(
    select '(?:^|[[:space:][:punct:]])' || regexp_replace(prefix, '\\W', '\\\\\\&', 'g')
    from unnest(to_word_prefixes(${searchText}, 5)) as prefix
  )`;
  return sql`(
    lower(translate(unaccent(${sql.ref(column)}), '''\`', '')) ~ all(${wordStartPatterns})
    and ${containsLongWords(column, searchText)}
  )`;
}

function containsLongWords(column: string, searchText: string): RawBuilder<SqlBool> {
  return sql`not exists (
    select from regexp_split_to_table(lower(unaccent(${searchText})), '[[:space:][:punct:]]+') as word
    where char_length(word) > 5 and strpos(lower(replace(unaccent(${sql.ref(column)}), '''', '')), word) = 0
  )`;
}
