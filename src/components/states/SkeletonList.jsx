import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, useStyles } from '../../theme';
import { Card } from '../layout/Card';
import { Skeleton } from './Skeleton';
import { createStyles } from './SkeletonList.styles';

export function SkeletonList({ count = 4, style }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={t('loading')}
      style={[styles.list, style]}
    >
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={44} height={44} radius={radii.input} />
          <View style={styles.lines}>
            <Skeleton width="62%" height={16} />
            <Skeleton width="92%" height={13} />
            <Skeleton width="34%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}
