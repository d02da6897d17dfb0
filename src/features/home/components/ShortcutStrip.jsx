import { useNavigation } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Handshake from 'lucide-react-native/icons/handshake';
import Radio from 'lucide-react-native/icons/radio';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, IconTile, Touchable } from '../../../components';
import { useStyles } from '../../../theme';
import { createStyles } from './ShortcutStrip.styles';

// `target` holds the arguments of `navigation.navigate`.
const SHORTCUTS = [
  {
    key: 'analyse',
    icon: ChartNoAxesColumn,
    tone: 'info',
    target: ['Statements'],
  },
  { key: 'refer', icon: Handshake, tone: 'brand', target: ['ReferralForm'] },
  {
    key: 'live',
    icon: Radio,
    tone: 'info',
    target: ['Learning', { tab: 'live' }],
  },
];

export function ShortcutStrip({ style }) {
  const { t } = useTranslation('home');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  return (
    <Card padded={false} style={[styles.strip, style]}>
      {SHORTCUTS.map(({ key, icon, tone, target }, index) => (
        <Fragment key={key}>
          {index > 0 && <View style={styles.divider} />}
          <Touchable
            accessibilityLabel={t(`shortcuts.${key}`)}
            onPress={() => navigation.navigate(...target)}
            style={styles.shortcut}
          >
            <IconTile icon={icon} tone={tone} size={34} />
            <AppText
              variant="caption"
              weight="semibold"
              maxFontSizeMultiplier={1.5}
              style={styles.label}
            >
              {t(`shortcuts.${key}`)}
            </AppText>
          </Touchable>
        </Fragment>
      ))}
    </Card>
  );
}
