import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components';
import { useStyles, useTheme } from '../../../../theme';
import { getRelationLabel } from '../../labels';
import { getRiskMark } from '../../parties';
import { createStyles } from './OwnershipChain.styles';

const formatStake = ({ shareRatio }, t) =>
  getRelationLabel({ role: 'shareholder', shareRatio }, t);

function PartyName({ party, style }) {
  const { t } = useTranslation('ownership');
  const riskMark = getRiskMark(party, t);
  return (
    <AppText variant="caption" tone={riskMark?.tone} style={style}>
      {riskMark
        ? t('chain.riskyParty', { name: party.name, risk: riskMark.text })
        : party.name}
    </AppText>
  );
}

/** A chain from its holder to the company, with one line for each stake. */
export function OwnershipChain({ chain }) {
  const { t } = useTranslation('ownership');
  const styles = useStyles(createStyles);
  const { tones } = useTheme();
  const [firstStep, ...heldSteps] = chain.steps;
  const hasProduct = heldSteps.length > 1 && chain.shareRatio !== null;

  const company = (
    <>
      <AppText variant="caption" style={styles.name}>
        {t('chain.company')}
      </AppText>
      {hasProduct && (
        <AppText variant="caption" weight="semibold">
          {t('chain.product', { ratio: formatStake(chain, t) })}
        </AppText>
      )}
    </>
  );

  return (
    <View accessible style={styles.chain}>
      <PartyName party={firstStep.party} />
      {heldSteps.map(({ party }, index) => (
        <View key={index} style={styles.step}>
          <View style={styles.stake}>
            <CornerDownRight size={12} color={tones.info.text} />
            <AppText variant="caption" weight="semibold" tone="info">
              {formatStake(chain.steps[index], t)}
            </AppText>
          </View>
          {index === heldSteps.length - 1 ? (
            company
          ) : (
            <PartyName party={party} style={styles.name} />
          )}
        </View>
      ))}
    </View>
  );
}
