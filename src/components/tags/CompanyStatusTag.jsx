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

/** Renders the status tag, then a sibling tag for the `warning` text. */
export function CompanyStatusTag({ status, warning, style }) {
  const { t } = useTranslation();
  const knownStatus = status in STATUS_TONES ? status : 'unknown';
  return (
    <>
      <Tag
        label={t(`companyStatus.${knownStatus}`)}
        tone={STATUS_TONES[knownStatus]}
        style={style}
      />
      {warning ? (
        <Tag label={warning} tone="medium" icon={TriangleAlert} style={style} />
      ) : null}
    </>
  );
}
