import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api } from '../../../../api';
import { AppText, Button, Notice, Skeleton } from '../../../../components';
import { useCachedQuery } from '../../../../hooks/useCachedQuery';
import { useStyles } from '../../../../theme';
import { RecordPreview } from '../records/RecordPreview';
import { createStyles } from './TargetRecord.styles';

/** The record that an alert refers to, fetched unless the profile has it. */
export function TargetRecord({ company, dimension, itemId, cachedAt }) {
  const { t } = useTranslation('monitoring');
  const styles = useStyles(createStyles);
  const loadedRecord = dimension.records.find(item => item.itemId === itemId);
  const query = useCachedQuery(
    api.endpoints.getRecord,
    { creditCode: company.creditCode, dimension: dimension.key, itemId },
    { skip: Boolean(loadedRecord) },
  );
  const record = loadedRecord ?? query.data;

  if (record) {
    return (
      <View testID="target-record" style={styles.frame}>
        <AppText variant="tag" tone="brand" style={styles.label}>
          {t('target.label')}
        </AppText>
        <RecordPreview
          company={company}
          dimension={dimension}
          record={record}
          cachedAt={loadedRecord ? cachedAt : query.cachedAt}
          showAllFields={dimension.tab === 'basic' && dimension.count === 1}
        />
      </View>
    );
  }
  if (!query.error) return <Skeleton height={96} />;
  if (query.error.status === 404) {
    return <Notice message={t('target.missing')} />;
  }
  return (
    <Notice
      tone="medium"
      message={t('target.failed')}
      action={
        <Button
          variant="link"
          label={t('common:actions.retry')}
          onPress={() => query.refetch()}
        />
      }
    />
  );
}
