import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';

import { IconButton, Screen, ScreenHeader } from '../../../components';
import { EditReferralForm } from '../components/EditReferralForm';
import { NewReferralForm } from '../components/NewReferralForm';
import { ReferralFallback } from '../components/ReferralFallback';
import { useReferral } from '../hooks/useReferral';
import { useReferralDraft } from '../hooks/useReferralDraft';

function NewReferral({ navigation }) {
  const { t } = useTranslation('referrals');
  const draft = useReferralDraft();
  const header = (
    <ScreenHeader
      title={t('form.title')}
      onBack={navigation.goBack}
      right={
        <IconButton
          icon={ListChecks}
          label={t('list.title')}
          onPress={() => navigation.popTo('Referrals')}
        />
      }
    />
  );
  return draft ? (
    <NewReferralForm header={header} draft={draft} />
  ) : (
    <Screen header={header} />
  );
}

function ExistingReferral({ navigation, referralId }) {
  const { t } = useTranslation('referrals');
  const query = useReferral(referralId);
  const header = (
    <ScreenHeader title={t('form.editTitle')} onBack={navigation.goBack} />
  );
  return query.data ? (
    <EditReferralForm header={header} referral={query.data} />
  ) : (
    <ReferralFallback header={header} query={query} />
  );
}

/** Edits the referral that the route's `referralId` names, or starts a new one. */
export function ReferralFormScreen({ navigation, route }) {
  const referralId = route.params?.referralId;
  return referralId ? (
    <ExistingReferral navigation={navigation} referralId={referralId} />
  ) : (
    <NewReferral navigation={navigation} />
  );
}
