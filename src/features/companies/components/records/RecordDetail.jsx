import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, ListGroup, Notice } from '../../../../components';
import { useStyles } from '../../../../theme';
import { formatDate, useFormatters } from '../../../../utils';
import { useCompanyNavigation } from '../../hooks/useCompanyNavigation';
import {
  formatFieldValue,
  getLinkedCreditCode,
  getRemovalReason,
} from '../../records';
import { DimensionIcon } from './DimensionIcon';
import { createStyles } from './RecordDetail.styles';
import { RecordField } from './RecordField';
import { RecordTags } from './RecordTags';

export function RecordDetail({ company, dimension, record, person }) {
  const { t } = useTranslation('companies');
  const styles = useStyles(createStyles);
  const formatters = useFormatters();
  const { openCompany, openPerson } = useCompanyNavigation(company);
  const removalReason = getRemovalReason(record);

  function getLinkHandler({ key }) {
    const creditCode = getLinkedCreditCode(record, key, company.creditCode);
    if (creditCode) return () => openCompany(creditCode);
    if (person && key === dimension.titleField) return () => openPerson(person);
    return undefined;
  }

  return (
    <>
      <Card style={styles.summary}>
        <DimensionIcon
          dimension={dimension}
          count={removalReason ? 0 : 1}
          size={40}
        />
        <View style={styles.titleAndTags}>
          <AppText
            selectable
            role="heading"
            variant="heading"
            style={styles.title}
          >
            {record.title}
          </AppText>
          <RecordTags dimension={dimension} record={record} />
        </View>
      </Card>
      {removalReason && (
        <Notice
          message={t(`removal.${removalReason}.explanation`, {
            date: formatDate(record.removedAt),
          })}
        />
      )}
      <ListGroup>
        {dimension.fields.map(field => (
          <RecordField
            key={field.key}
            label={formatters.getLabel(field.label)}
            text={formatFieldValue(
              field,
              record.payload[field.key],
              formatters,
            )}
            onPress={getLinkHandler(field)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <RecordField label={t('record.source')} text={record.source} />
        <RecordField label={t('record.asOf')} text={formatDate(record.asOf)} />
      </ListGroup>
    </>
  );
}
