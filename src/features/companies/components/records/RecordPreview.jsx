import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Touchable } from '../../../../components';
import { useStyles, useTheme } from '../../../../theme';
import { useCompanyNavigation } from '../../hooks/useCompanyNavigation';
import { getLinkedPerson } from '../../persons';
import { getLinkedCreditCode, listPreviewFields } from '../../records';
import { LinkRow } from './LinkRow';
import { PreviewField } from './PreviewField';
import { createStyles } from './RecordPreview.styles';
import { RecordTags } from './RecordTags';

/**
 * A record of `company` that opens its detail. `variant` is 'inset' inside a
 * card and 'card' on the screen background.
 */
export function RecordPreview({
  company,
  dimension,
  record,
  cachedAt,
  variant = 'inset',
  showAllFields = false,
  style,
}) {
  const { t } = useTranslation('companies');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { openCompany, openPerson, openRecord } = useCompanyNavigation(
    company,
    cachedAt,
  );
  const linkedCreditCode = getLinkedCreditCode(
    record,
    dimension.titleField,
    company.creditCode,
  );
  const person = getLinkedPerson(company, dimension, record);
  const linkLabel = t(
    linkedCreditCode ? 'record.viewCompany' : 'record.viewPerson',
  );

  return (
    <View style={[styles[variant], style]}>
      <Touchable
        accessibilityHint={t('record.openHint')}
        onPress={() => openRecord(dimension, record)}
        style={styles.body}
      >
        <View style={styles.header}>
          <View style={styles.titleAndTags}>
            <AppText
              variant="bodyStrong"
              numberOfLines={3}
              style={styles.title}
            >
              {record.title}
            </AppText>
            <RecordTags dimension={dimension} record={record} />
          </View>
          <ChevronRight
            size={16}
            color={colors.textSecondary}
            style={styles.chevron}
          />
        </View>
        {listPreviewFields(dimension, record, showAllFields).map(field => (
          <PreviewField
            key={field.key}
            field={field}
            value={record.payload[field.key]}
            lineCount={showAllFields ? 4 : 2}
          />
        ))}
      </Touchable>
      {linkedCreditCode || person ? (
        <LinkRow
          label={linkLabel}
          accessibilityLabel={`${linkLabel}, ${record.title}`}
          onPress={() =>
            linkedCreditCode
              ? openCompany(linkedCreditCode)
              : openPerson(person)
          }
          style={styles.link}
        />
      ) : null}
    </View>
  );
}
