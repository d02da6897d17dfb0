import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '../../../../components';
import { useStyles } from '../../../../theme';
import { createStyles } from './ArticleSkeleton.styles';

const LAST_LINE_WIDTHS = ['45%', '70%', '55%'];

export function ArticleSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={t('loading')}
      style={styles.article}
    >
      <Skeleton width="80%" height={26} />
      {LAST_LINE_WIDTHS.map(width => (
        <View key={width} style={styles.paragraph}>
          <Skeleton />
          <Skeleton />
          <Skeleton />
          <Skeleton width={width} />
        </View>
      ))}
    </View>
  );
}
