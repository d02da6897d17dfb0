const HAN_PATTERN = /[\u3400-\u9fff\uf900-\ufaff]/;

export function containsChinese(text) {
  return HAN_PATTERN.test(text);
}
