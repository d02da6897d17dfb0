import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { attachMinusSigns } from '../../utils/text';
import { Touchable } from '../buttons/Touchable';
import { Tag } from '../tags/Tag';
import { AppText } from '../text/AppText';
import { createStyles } from './FindingRow.styles';
import { IconTile } from './IconTile';

/** A conclusion with its severity, its explanation and optional advice. */
export function FindingRow({
  icon,
  tone,
  title,
  severityLabel,
  text,
  advice,
  onPress,
}) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      accessibilityLabel={[title, severityLabel, text, advice]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.labels}>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          <View>
            <Tag tone={tone} label={severityLabel} />
          </View>
        </View>
        {onPress && <ChevronRight size={18} color={colors.textSecondary} />}
      </View>
      <AppText variant="bodySmall">{attachMinusSigns(text)}</AppText>
      {advice ? (
        <AppText variant="caption" color="textSecondary">
          {advice}
        </AppText>
      ) : null}
    </Container>
  );
}
