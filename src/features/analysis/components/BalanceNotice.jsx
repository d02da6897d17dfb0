import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useFormatters } from '../../../utils';

export function BalanceNotice({ analysis: { balanceCheck, currency } }) {
  const { t } = useTranslation('analysis');
  const { formatMoney } = useFormatters();
  const { state, difference } = balanceCheck;

  if (state === 'balanced') return null;
  if (state === 'unknown') {
    return <Notice tone="neutral" message={t('balance.unknown')} />;
  }
  return (
    <Notice
      tone="high"
      icon={TriangleAlert}
      title={t('balance.warning')}
      message={t(
        Number(difference) > 0 ? 'balance.assetsAbove' : 'balance.assetsBelow',
        { amount: formatMoney(difference.replace('-', ''), currency) },
      )}
    />
  );
}
