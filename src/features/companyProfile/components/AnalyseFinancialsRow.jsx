import { useNavigation } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../../components';

export function AnalyseFinancialsRow({ creditCode }) {
  const { t } = useTranslation('statements');
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={ChartNoAxesColumn}
        tone="info"
        title={t('home:shortcuts.analyse')}
        subtitle={t('profileEntry')}
        onPress={() => navigation.navigate('NewStatement', { creditCode })}
      />
    </ListGroup>
  );
}
