import { useTranslation } from 'react-i18next';

import { Tag } from '../../../../components';
import { getRemovalReason, getStatusTone } from '../../records';

/** Renders the source's status wording and the removal reason as sibling tags. */
export function RecordTags({ dimension, record }) {
  const { t } = useTranslation('companies');
  const status = record.payload[dimension.statusField];
  const removalReason = getRemovalReason(record);
  return (
    <>
      {status ? (
        <Tag label={String(status)} tone={getStatusTone(dimension, record)} />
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
