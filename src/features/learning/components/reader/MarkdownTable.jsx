import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText, Card } from '../../../../components';
import { getTextStyle, useStyles } from '../../../../theme';
import { createStyles } from './MarkdownTable.styles';

const MIN_COLUMN_WIDTH = 94;

/** `rows[0]` is the header. A table wider than the screen scrolls sideways. */
export function MarkdownTable({ rows, isChinese }) {
  const { t } = useTranslation('learning');
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(0);
  const fittedWidth = availableWidth / rows[0].length;
  const columnWidth = Math.max(fittedWidth, MIN_COLUMN_WIDTH * fontScale);
  const isScrollable = availableWidth > 0 && columnWidth > fittedWidth;

  function renderCell(content, rowIndex, columnIndex) {
    const weight = rowIndex === 0 ? 'semibold' : 'regular';
    return (
      <View
        key={columnIndex}
        role={rowIndex === 0 ? 'columnheader' : 'cell'}
        style={[styles.cell, { width: columnWidth }]}
      >
        <AppText
          // The parser puts a column's alignment on its inline nodes.
          align={content[0]?.props.style?.textAlign}
          style={getTextStyle('bodySmall', { weight, isChinese })}
        >
          {content}
        </AppText>
      </View>
    );
  }

  return (
    <Card padded={false} style={styles.table}>
      <ScrollView
        horizontal
        persistentScrollbar
        onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}
      >
        <View role="table">
          {rows.map((cells, rowIndex) => (
            <View
              key={rowIndex}
              role="row"
              style={rowIndex === 0 ? styles.headerRow : styles.row}
            >
              {cells.map((content, columnIndex) =>
                renderCell(content, rowIndex, columnIndex),
              )}
            </View>
          ))}
        </View>
      </ScrollView>
      {isScrollable && (
        <AppText
          variant="caption"
          color="textSecondary"
          align="right"
          style={styles.cell}
        >
          {t('article.tableHint')}
        </AppText>
      )}
    </Card>
  );
}
