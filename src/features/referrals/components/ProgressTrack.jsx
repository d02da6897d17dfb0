import { View } from 'react-native';

import { useStyles, useTheme } from '../../../theme';
import { STATUS_TONES, SUCCESS_SEQUENCE } from '../utils/statuses';
import { createStyles } from './ProgressTrack.styles';

/** Decorative: the status tag beside it carries the same information. */
export function ProgressTrack({ status }) {
  const styles = useStyles(createStyles);
  const { graphic } = useTheme().tones[STATUS_TONES[status]];
  const currentIndex = SUCCESS_SEQUENCE.indexOf(status);
  return (
    <View aria-hidden style={styles.track}>
      {SUCCESS_SEQUENCE.map((step, index) => (
        <View
          key={step}
          style={[
            styles.segment,
            index <= currentIndex && { backgroundColor: graphic },
          ]}
        />
      ))}
    </View>
  );
}
