import { View } from 'react-native';

import { useHasLargeText, useStyles } from '../../theme';
import { UNKNOWN_VALUE } from '../../utils';
import { AppText } from '../text/AppText';
import { createStyles } from './FactsStrip.styles';

export function FactsStrip({ facts, onHero = false, style }) {
  const styles = useStyles(createStyles);
  const isColumn = useHasLargeText();
  const getRowCellStyle = index => [
    styles.fact,
    index > 0 && styles.divided,
    index === facts.length - 1 && styles.lastFact,
    onHero && styles.onHero,
  ];
  return (
    <View style={[isColumn ? styles.column : styles.row, style]}>
      {facts.map(({ label, value }, index) => (
        <View key={label} style={!isColumn && getRowCellStyle(index)}>
          <AppText
            variant="micro"
            color={onHero ? 'heroTextSecondary' : 'textSecondary'}
          >
            {label}
          </AppText>
          <AppText
            variant="bodyStrong"
            color={onHero ? 'heroText' : 'textPrimary'}
          >
            {value ?? UNKNOWN_VALUE}
          </AppText>
        </View>
      ))}
    </View>
  );
}
