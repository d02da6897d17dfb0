import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, ListGroup, SectionTitle } from '../../../components';
import { useStyles } from '../../../theme';
import { useFormatters } from '../../../utils';
import { createStyles } from './RatioCard.styles';
import { RatioRow } from './RatioRow';

function Legend() {
  const { t } = useTranslation('analysis');
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.legend}>
      {['company', 'band', 'median'].map(mark => (
        <View key={mark} style={styles.legendEntry}>
          <View style={styles[mark]} />
          <AppText variant="caption" color="textSecondary">
            {t(`legend.${mark}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** A benchmark caption that all bands share is shown once, in the footer. */
export function RatioCard({ title, ratios, currency }) {
  const { t } = useTranslation('analysis');
  const styles = useStyles(createStyles);
  const { getLabel } = useFormatters();
  const captions = [
    ...new Set(
      ratios.flatMap(({ benchmark }) =>
        benchmark ? getLabel(benchmark.caption) : [],
      ),
    ),
  ];
  const hasSharedCaption = captions.length === 1;

  return (
    <ListGroup>
      <View style={styles.section}>
        <SectionTitle title={title} style={styles.title} />
        {captions.length > 0 && <Legend />}
      </View>
      {ratios.map(ratio => (
        <RatioRow
          key={ratio.key}
          ratio={ratio}
          currency={currency}
          showCaption={!hasSharedCaption}
        />
      ))}
      {hasSharedCaption && (
        <AppText variant="caption" color="textSecondary" style={styles.section}>
          {t('ratios.benchmark', { caption: captions[0] })}
        </AppText>
      )}
    </ListGroup>
  );
}
