// The screen's margins, the card's padding and the gap between the two inputs.
const ROW_INSETS = 70;
const INPUT_INSETS = 22;
// The mean width of a digit or separator, in each layout's font size.
const CHARACTER_WIDTHS = { regular: 8.4, compact: 7.3 };

/**
 * Returns the layout that shows every character of a row's two `texts`:
 * 'regular' or 'compact' side by side, or else 'stacked'.
 */
export function getAmountLayout(texts, { width, fontScale }) {
  const textWidth = (width - ROW_INSETS) / 2 - INPUT_INSETS;
  const characterCount = Math.max(...texts.map(text => text.length));
  const canFit = layout =>
    characterCount * CHARACTER_WIDTHS[layout] * fontScale <= textWidth;
  return ['regular', 'compact'].find(canFit) ?? 'stacked';
}
