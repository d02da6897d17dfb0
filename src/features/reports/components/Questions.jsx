import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, ExpandableCard } from '../../../components';
import { useStyles } from '../../../theme';
import { useFormatters } from '../../../utils';
import { createStyles } from './Questions.styles';

export function Questions({ snapshot: { questions } }) {
  const { t } = useTranslation('reports');
  const styles = useStyles(createStyles);
  const { getLabel } = useFormatters();
  return (
    <ExpandableCard
      title={t('questions.title')}
      items={questions}
      renderItem={({ text }, index) => (
        <View key={index} style={styles.row}>
          <AppText
            variant="bodyStrong"
            tone="brand"
            align="center"
            style={styles.number}
          >
            {index + 1}
          </AppText>
          <AppText selectable style={styles.text}>
            {getLabel(text)}
          </AppText>
        </View>
      )}
    />
  );
}
