import { containsChinese } from '../../utils';
import { AppText } from './AppText';

/** A title that ends in an `accent` phrase in the brand colour. */
export function AccentTitle({
  text,
  accent,
  onHero = false,
  variant = 'display',
  style,
}) {
  const separator = containsChinese(text) ? '' : ' ';
  return (
    <AppText
      role="heading"
      variant={variant}
      color={onHero ? 'heroText' : 'textPrimary'}
      style={style}
    >
      {text.trimEnd() + separator}
      <AppText
        variant={variant}
        weight="italic"
        color={onHero ? 'heroTextBrand' : 'textBrand'}
      >
        {accent}
      </AppText>
    </AppText>
  );
}
