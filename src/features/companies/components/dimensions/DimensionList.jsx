import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Divider } from '../../../../components';
import { useStyles } from '../../../../theme';
import { getDimensionGroup } from '../../dimensions';
import { DimensionHeader } from './DimensionHeader';
import { createStyles } from './DimensionList.styles';
import { DimensionPreview } from './DimensionPreview';

/**
 * Adjacent collapsed dimensions of one group share a card. The rows stay
 * siblings, so a toggle keeps its accessibility focus when the cards regroup.
 * `targetRef` is attached to the row of `targetKey`. `targetRecord` is the
 * `{dimension, itemId}` of a record to highlight.
 */
export function DimensionList({
  company,
  dimensions,
  cachedAt,
  expandedKeys,
  onToggle,
  targetKey,
  targetRef,
  targetRecord,
}) {
  const { t } = useTranslation('companies');
  const styles = useStyles(createStyles);
  const groups = dimensions.map(getDimensionGroup);
  const isExpanded = index => expandedKeys.includes(dimensions[index].key);
  const isCardBoundary = index =>
    groups[index] !== groups[index - 1] ||
    isExpanded(index) ||
    isExpanded(index - 1);

  return (
    <View>
      {dimensions.map((dimension, index) => (
        <Fragment key={dimension.key}>
          {groups[index] !== groups[index - 1] &&
            groups[index] !== 'populated' && (
              <AppText
                role="heading"
                variant="label"
                color="textSecondary"
                style={styles.groupTitle}
              >
                {t(`groups.${groups[index]}`)}
              </AppText>
            )}
          <View
            ref={dimension.key === targetKey ? targetRef : undefined}
            testID={`dimension-${dimension.key}`}
            style={[
              styles.row,
              isCardBoundary(index) && styles.firstRow,
              isCardBoundary(index + 1) && styles.lastRow,
            ]}
          >
            {!isCardBoundary(index) && <Divider style={styles.divider} />}
            <DimensionHeader
              dimension={dimension}
              isExpanded={isExpanded(index)}
              onToggle={() => onToggle(dimension.key)}
            />
            {isExpanded(index) && (
              <DimensionPreview
                company={company}
                dimension={dimension}
                cachedAt={cachedAt}
                targetItemId={
                  dimension.key === targetRecord?.dimension
                    ? targetRecord.itemId
                    : null
                }
              />
            )}
          </View>
        </Fragment>
      ))}
    </View>
  );
}
