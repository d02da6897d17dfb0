import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { Tag } from './Tag';

const STATUS_TONES = {
  active: 'low',
  revoked: 'high',
  cancelled: 'high',
  moved: 'info',
  unknown: 'neutral',
};

const WARNING_PATTERNS = {
  liquidation: /清算|liquidation/i,
  suspended: /[停歇]业|suspended/i,
  cancellation: /注销/,
  revocation: /吊销/,
};

/** Renders the source's `wording`, after a translation if it needs one. */
export function WarningLabel({ wording }) {
  const { t, i18n } = useTranslation();
  const isChineseWording = /[\u4e00-\u9fff]/.test(wording);
  if (isChineseWording === i18n.language.startsWith('zh')) return wording;
  const kind = Object.keys(WARNING_PATTERNS).find(key =>
    WARNING_PATTERNS[key].test(wording),
  );
  return (
    <>
      {t(`statusWarning.${kind ?? 'other'}`)} · <Text>{wording}</Text>
    </>
  );
}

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
        <Tag
          label={<WarningLabel wording={warning} />}
          tone="medium"
          icon={TriangleAlert}
          style={style}
        />
      ) : null}
    </>
  );
}
