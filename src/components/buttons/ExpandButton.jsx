import { useTranslation } from 'react-i18next';

import { Button } from './Button';

/** Toggles between the first few and all `totalCount` items of a list. */
export function ExpandButton({ isExpanded, totalCount, onChange }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="link"
      aria-expanded={isExpanded}
      label={
        isExpanded
          ? t('expansion.collapse')
          : t('expansion.expand', { total: totalCount })
      }
      onPress={() => onChange(!isExpanded)}
    />
  );
}
