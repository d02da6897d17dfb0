import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '../../../components';
import { EvidenceRecords } from '../components/EvidenceRecords';
import { ReportFallback } from '../components/ReportFallback';
import { useReport } from '../hooks/useReport';

export function ReportEvidenceScreen({ navigation, route }) {
  const { t } = useTranslation('reports');
  const { reportId, evidence } = route.params;
  const query = useReport(reportId, { refetchOnMountOrArgChange: false });
  const snapshot = query.data?.snapshot;
  const header = (
    <ScreenHeader
      title={t('evidence.title')}
      subtitle={query.data?.companyName}
      onBack={navigation.goBack}
    />
  );

  if (!snapshot) return <ReportFallback header={header} query={query} />;
  return (
    <Screen scroll header={header}>
      <EvidenceRecords
        snapshot={snapshot}
        evidence={evidence}
        cachedAt={query.cachedAt}
        onOpenSection={(group, dimension) =>
          navigation.push('ReportSection', { reportId, group, dimension })
        }
      />
    </Screen>
  );
}
