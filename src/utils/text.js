const HAN_PATTERN = /[\u3400-\u9fff\uf900-\ufaff]/;

export function containsChinese(text) {
  return HAN_PATTERN.test(text);
}

/** Counts code points without the outer whitespace, as the server does. */
export const countCharacters = text => [...text.trim()].length;
