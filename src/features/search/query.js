export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;

// The iOS pinyin keyboard separates uncommitted syllables with U+2006.
const COMPOSITION_SEPARATOR = /\u2006/g;

/** Derives the request's query. The input's own text is never rewritten. */
export function normalizeQuery(text) {
  return text.replace(COMPOSITION_SEPARATOR, '').replace(/\s+/g, ' ').trim();
}

/** Returns 'short', 'long' or 'valid', counting code points as the API does. */
export function classifyQuery(query) {
  const { length } = Array.from(query);
  if (length < MIN_QUERY_LENGTH) return 'short';
  return length > MAX_QUERY_LENGTH ? 'long' : 'valid';
}
