import { useTranslation } from 'react-i18next';

import { Tag } from '../../../../components';
import { useFormatters } from '../../../../utils';
import {
  formatFieldValue,
  getRemovalReason,
  getStatusTone,
} from '../../records';

/** Renders the source's status wording and the removal reason as sibling tags. */
export function RecordTags({ dimension, record }) {
  const { t } = useTranslation('companies');
  const formatters = useFormatters();
  const statusField = dimension.fields.find(
    ({ key }) => key === dimension.statusField,
  );
  const status = record.payload[dimension.statusField];
  const removalReason = getRemovalReason(record);
  return (
    <>
      {status ? (
        <Tag
          label={formatFieldValue(statusField, status, formatters)}
          tone={getStatusTone(dimension, record)}
        />
      ) : null}
      {removalReason && (
        <Tag
          label={t(`removal.${removalReason}.label`)}
          tone={removalReason === 'resolved' ? 'low' : 'brand'}
        />
      )}
    </>
  );
}
