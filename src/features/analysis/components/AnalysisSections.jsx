import { useTranslation } from 'react-i18next';

import { isCoreRatio } from '../ratios';
import { BalanceNotice } from './BalanceNotice';
import { RatioCard } from './RatioCard';
import { TrendCard } from './TrendCard';
import { WarningSigns } from './WarningSigns';

/** Everything below the hero. Warning signs precede the ratios when there are any. */
export function AnalysisSections({ analysis }) {
  const { t } = useTranslation('analysis');
  const { ratios, currency } = analysis;
  const hasWarningSigns = analysis.warningSigns.length > 0;
  return (
    <>
      <BalanceNotice analysis={analysis} />
      {hasWarningSigns && <WarningSigns analysis={analysis} />}
      <RatioCard
        title={t('ratios.coreTitle')}
        ratios={ratios.filter(isCoreRatio)}
        currency={currency}
      />
      {!hasWarningSigns && <WarningSigns analysis={analysis} />}
      <TrendCard analysis={analysis} />
      <RatioCard
        title={t('ratios.furtherTitle')}
        ratios={ratios.filter(ratio => !isCoreRatio(ratio))}
        currency={currency}
      />
    </>
  );
}
