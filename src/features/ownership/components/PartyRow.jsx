import Building2 from 'lucide-react-native/icons/building-2';
import Landmark from 'lucide-react-native/icons/landmark';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { ListRow, Tag } from '../../../components';
import { useOpenParty } from '../hooks/useOpenParty';
import { getRiskMark } from '../parties';

const KIND_ICONS = { person: UserRound, government: Landmark };

/** A party that opens its page. `details` are the parts of its subtitle. */
export function PartyRow({ party, details, ...rowProps }) {
  const { t } = useTranslation('ownership');
  const getOpenHandler = useOpenParty();
  const riskMark = getRiskMark(party, t);
  const subtitle = [
    ...details,
    party.isMatchedByName && t('party.matchedByName'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow
      accessible
      accessibilityLabel={[party.name, subtitle, riskMark?.text]
        .filter(Boolean)
        .join(', ')}
      icon={KIND_ICONS[party.kind] ?? Building2}
      tone={riskMark?.tone ?? 'info'}
      title={party.name}
      subtitle={subtitle}
      trailing={riskMark && <Tag label={riskMark.text} tone={riskMark.tone} />}
      onPress={getOpenHandler(party)}
      {...rowProps}
    />
  );
}
