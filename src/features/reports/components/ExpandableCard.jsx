import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { DetailCard } from './DetailCard';

/** Lists `items`, the first `collapsedCount` until expanded. Renders nothing when it has no content. */
export function ExpandableCard({
  title,
  caption,
  header,
  items,
  renderItem,
  collapsedCount = 3,
}) {
  const { t } = useTranslation('reports');
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0 && !header) return null;

  // The button takes the space of one row, so it never hides a single item.
  const isExpandable = items.length > collapsedCount + 1;
  const visibleItems =
    isExpandable && !isExpanded ? items.slice(0, collapsedCount) : items;
  return (
    <DetailCard title={title} caption={caption}>
      {header}
      {visibleItems.map(renderItem)}
      {isExpandable && (
        <Button
          variant="link"
          aria-expanded={isExpanded}
          label={
            isExpanded
              ? t('expansion.collapse')
              : t('expansion.expand', { total: items.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </DetailCard>
  );
}
