import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Tag } from './Tag';

const STATUS_TONES = {
  active: 'low',
  revoked: 'high',
  cancelled: 'high',
  moved: 'info',
  unknown: 'neutral',
};

/**
 * Renders the status tag, then a sibling tag for `warning`, which is a
 * `companyStatus` translation key or the source's own wording.
 */
export function CompanyStatusTag({ status, warning, style }) {
  const { t } = useTranslation();
  const knownStatus = status in STATUS_TONES ? status : 'unknown';
  const warningLabels = t('companyStatus', { returnObjects: true });
  return (
    <>
      <Tag
        label={t(`companyStatus.${knownStatus}`)}
        tone={STATUS_TONES[knownStatus]}
        style={style}
      />
      {warning ? (
        <Tag
          label={warningLabels[warning] ?? warning}
          tone="medium"
          icon={TriangleAlert}
          style={style}
        />
      ) : null}
    </>
  );
}
