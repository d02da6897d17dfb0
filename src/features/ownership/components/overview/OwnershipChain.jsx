import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components';
import { useStyles, useTheme } from '../../../../theme';
import { getRelationLabel } from '../../labels';
import { getRiskMark } from '../../parties';
import { createStyles } from './OwnershipChain.styles';

/** A chain from its holder to the company, wrapped over as many lines as it needs. */
export function OwnershipChain({ chain }) {
  const { t } = useTranslation('ownership');
  const styles = useStyles(createStyles);
  const { tones } = useTheme();
  const formatStake = ({ shareRatio }) =>
    getRelationLabel({ role: 'shareholder', shareRatio }, t);
  return (
    <View accessible style={styles.chain}>
      {chain.steps.map((step, index) => {
        const isLast = index === chain.steps.length - 1;
        const riskMark = isLast ? null : getRiskMark(step.party, t);
        return (
          <Fragment key={index}>
            <AppText
              variant="caption"
              tone={riskMark?.tone}
              style={styles.name}
            >
              {isLast ? t('chain.company') : step.party.name}
              {riskMark && ` (${riskMark.text})`}
            </AppText>
            {!isLast && (
              <View style={styles.stake}>
                <AppText variant="tag" tone="info">
                  {formatStake(step)}
                </AppText>
                <ArrowRight size={12} color={tones.info.text} />
              </View>
            )}
          </Fragment>
        );
      })}
      {chain.steps.length > 2 && chain.shareRatio !== null && (
        <AppText variant="tag" color="textSecondary">
          {t('chain.product', { ratio: formatStake(chain) })}
        </AppText>
      )}
    </View>
  );
}
