import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { formatCount } from '../../../utils';
import { createStyles } from './RiskLine.styles';

const TONE_ICONS = { low: ShieldCheck, medium: ShieldAlert, high: ShieldAlert };

/** Renders the result of `summarizeRisk`. */
export function RiskLine({ summary: { tone, counts, noteKey } }) {
  const { t } = useTranslation('search');
  const styles = useStyles(createStyles);
  const { colors, tones } = useTheme();
  const Icon =
    TONE_ICONS[tone] ??
    (noteKey === 'risk.clean' ? Shield : CircleQuestionMark);
  return (
    <View style={styles.line}>
      <Icon size={15} color={tones[tone].text} />
      <View style={styles.items}>
        {counts.map(item => (
          <AppText key={item.key} variant="caption" color="textSecondary">
            {t(`risk.dimensions.${item.key}`)}{' '}
            <AppText variant="caption" weight="semibold" tone={item.tone}>
              {formatCount(item.count)}
            </AppText>
          </AppText>
        ))}
        {noteKey && (
          <AppText variant="caption" tone={tone === 'low' ? 'low' : 'neutral'}>
            {t(noteKey)}
          </AppText>
        )}
      </View>
      <ChevronRight size={16} color={colors.textSecondary} />
    </View>
  );
}
