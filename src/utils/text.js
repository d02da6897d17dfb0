const HAN_PATTERN = /[\u3400-\u9fff\uf900-\ufaff]/;

export function containsChinese(text) {
  return HAN_PATTERN.test(text);
}

/** Counts code points without the outer whitespace, as the server does. */
export const countCharacters = text => [...text.trim()].length;

const WORD_JOINER = '\u2060';

/** Prevents a line break between a minus sign and a currency symbol, as in "-¥5". */
export function attachMinusSigns(text) {
  return text.replace(/-(?=[A-Z]{0,3}[¥$€£₩])/g, `-${WORD_JOINER}`);
}
