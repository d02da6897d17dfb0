import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup, Skeleton } from '../../../components';
import { radii, useStyles } from '../../../theme';
import { createStyles } from './AnalysisSkeleton.styles';

const HERO_HEIGHT = 112;
const ROW_COUNT = 5;

export function AnalysisSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={t('loading')}
      style={styles.content}
    >
      <Skeleton height={HERO_HEIGHT} radius={radii.hero} />
      <ListGroup>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.heading}>
              <Skeleton width="36%" height={16} />
              <Skeleton width="16%" height={16} />
            </View>
            <Skeleton width="52%" height={12} />
            <Skeleton height={8} />
          </View>
        ))}
      </ListGroup>
    </View>
  );
}
