import { useState } from 'react';

import { ExpandButton } from '../buttons/ExpandButton';
import { DetailCard } from './DetailCard';

/** Lists `items`, the first `collapsedCount` until expanded. Renders nothing when it has no content. */
export function ExpandableCard({
  title,
  caption,
  header,
  footer,
  items,
  renderItem,
  collapsedCount = 3,
}) {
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
        <ExpandButton
          isExpanded={isExpanded}
          totalCount={items.length}
          onChange={setIsExpanded}
        />
      )}
      {footer}
    </DetailCard>
  );
}
