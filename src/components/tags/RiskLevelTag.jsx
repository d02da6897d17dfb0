import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Tag } from './Tag';

const LEVEL_ICONS = {
  low: ShieldCheck,
  medium: TriangleAlert,
  high: ShieldAlert,
};

/** Returns the tone of `level`; a missing or incomplete level is neutral. */
export function getRiskTone(level) {
  return level in LEVEL_ICONS ? level : 'neutral';
}

export const isElevatedRisk = level => level === 'medium' || level === 'high';

export function RiskLevelTag({ level, style }) {
  const { t } = useTranslation();
  const knownLevel = level in LEVEL_ICONS ? level : 'incomplete';
  return (
    <Tag
      label={t(`riskLevel.${knownLevel}`)}
      tone={getRiskTone(level)}
      icon={LEVEL_ICONS[level] ?? CircleQuestionMark}
      style={style}
    />
  );
}
