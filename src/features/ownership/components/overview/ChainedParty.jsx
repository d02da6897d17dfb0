import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button } from '../../../../components';
import { useStyles } from '../../../../theme';
import { PartyRow } from '../PartyRow';
import { createStyles } from './ChainedParty.styles';
import { OwnershipChain } from './OwnershipChain';

/** A controller or owner above the chains through which it holds the company. */
export function ChainedParty({
  party,
  details,
  chains,
  hasMoreChains = false,
  initialChainCount = 2,
}) {
  const { t } = useTranslation('ownership');
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleChains = isExpanded
    ? chains
    : chains.slice(0, initialChainCount);
  const hiddenCount = chains.length - visibleChains.length;
  return (
    <View style={styles.container}>
      <PartyRow party={party} details={details} style={styles.party} />
      {visibleChains.map((chain, index) => (
        <OwnershipChain key={index} chain={chain} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={t(visibleChains.length > 0 ? 'chain.showMore' : 'chain.show', {
            count: hiddenCount,
          })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {hasMoreChains && hiddenCount === 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('chain.truncated')}
        </AppText>
      )}
    </View>
  );
}
