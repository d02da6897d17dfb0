import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../../../components';
import { ControlCard } from './ControlCard';
import { EquityCard } from './EquityCard';
import { GraphPreviewCard } from './GraphPreviewCard';

/** The cards at the top of a profile's Ownership tab. They make no request. */
export function OwnershipOverview({ profile }) {
  const { t } = useTranslation('ownership');
  const navigation = useNavigation();
  const { creditCode, isBranch, ownership } = profile;
  const { holderCount, investeeCount } = ownership.neighborhood;
  // A branch is not a legal person, so it has no equity of its own.
  const hasEquity = !isBranch || holderCount > 0;
  return (
    <>
      {hasEquity && <EquityCard ownership={ownership} />}
      {holderCount + investeeCount > 0 && (
        <GraphPreviewCard
          neighborhood={ownership.neighborhood}
          onExpand={initialView =>
            navigation.push('OwnershipGraph', { creditCode, initialView })
          }
        />
      )}
      {hasEquity && <ControlCard ownership={ownership} />}
      <ListGroup>
        <ListRow
          icon={Route}
          tone="brand"
          title={t('findConnection.title')}
          subtitle={t('findConnection.subtitle')}
          onPress={() => navigation.push('FindConnection', { creditCode })}
        />
      </ListGroup>
    </>
  );
}
