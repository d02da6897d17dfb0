import { LinearGradient } from 'expo-linear-gradient';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CompanyTile } from '../../../components';
import { darkTheme, useStyles, useTheme } from '../../../theme';
import { useFormatters } from '../../../utils';
import { describePeriod } from '../../statements';
import { getAmount } from '../ratios';
import { createStyles } from './AnalysisHero.styles';

// The hero is dark in both themes.
const BALANCE_APPEARANCES = {
  balanced: { icon: CircleCheck, color: darkTheme.colors.heroTextBrand },
  unbalanced: { icon: TriangleAlert, color: darkTheme.colors.riskHighText },
  unknown: { icon: CircleDashed, color: darkTheme.colors.heroTextSecondary },
};

function HeroFact({ label, value, icon: Icon, color }) {
  const styles = useStyles(createStyles);
  return (
    <View accessible style={styles.fact}>
      <AppText variant="micro" color="heroTextSecondary">
        {label}
      </AppText>
      <View style={styles.value}>
        {Icon && <Icon size={14} color={color} />}
        <AppText
          variant="bodyStrong"
          color="heroText"
          style={color && { color }}
        >
          {value}
        </AppText>
      </View>
    </View>
  );
}

export function AnalysisHero({ analysis }) {
  const { t } = useTranslation('analysis');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { formatMoney, getLabel } = useFormatters();
  const { companyName, currency, industry, items, balanceCheck } = analysis;
  const formatItem = code => formatMoney(getAmount(items, code), currency);

  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.hero}
    >
      <View style={styles.company}>
        <CompanyTile
          name={companyName}
          creditCode={analysis.companyCode}
          size={36}
        />
        <View style={styles.names}>
          <AppText variant="subheading" color="heroText">
            {companyName}
          </AppText>
          <AppText variant="caption" color="heroTextSecondary">
            {[
              describePeriod(analysis.period, t),
              industry && getLabel(industry),
            ]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
        </View>
      </View>
      <View style={styles.factsClip}>
        <View style={styles.facts}>
          <HeroFact
            label={t('metrics.revenue')}
            value={formatItem('revenue')}
          />
          <HeroFact
            label={t('metrics.netProfit')}
            value={formatItem('net_profit')}
          />
          <HeroFact
            label={t('balance.title')}
            value={t(`balance.states.${balanceCheck.state}`)}
            {...BALANCE_APPEARANCES[balanceCheck.state]}
          />
        </View>
      </View>
    </LinearGradient>
  );
}
