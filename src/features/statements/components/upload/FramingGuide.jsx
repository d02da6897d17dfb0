import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components';
import { useStyles } from '../../../../theme';
import { createStyles } from './FramingGuide.styles';

const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'];

export function FramingGuide() {
  const { t } = useTranslation('statements');
  const styles = useStyles(createStyles);
  return (
    <View style={styles.guide}>
      <View style={styles.frame}>
        {CORNERS.map(corner => (
          <View key={corner} style={[styles.corner, styles[corner]]} />
        ))}
      </View>
      <View style={styles.hint}>
        <AppText variant="label" color="heroText" align="center">
          {t('camera.framingHint')}
        </AppText>
      </View>
    </View>
  );
}
