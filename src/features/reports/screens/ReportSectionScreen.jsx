import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '../../../components';
import { ReportFallback } from '../components/ReportFallback';
import { SectionRecords } from '../components/SectionRecords';
import { useReport } from '../hooks/useReport';

export function ReportSectionScreen({ navigation, route }) {
  const { t } = useTranslation('companies');
  const { reportId, group, dimension } = route.params;
  const query = useReport(reportId, { refetchOnMountOrArgChange: false });
  const snapshot = query.data?.snapshot;
  const header = (
    <ScreenHeader
      title={t(`tabs.${group}`)}
      subtitle={query.data?.companyName}
      onBack={navigation.goBack}
    />
  );

  if (!snapshot) return <ReportFallback header={header} query={query} />;
  return (
    <Screen header={header}>
      <SectionRecords
        snapshot={snapshot}
        group={group}
        targetKey={dimension}
        cachedAt={query.cachedAt}
      />
    </Screen>
  );
}
