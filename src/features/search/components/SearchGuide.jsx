import FileSearch from 'lucide-react-native/icons/file-search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../../components';
import { SearchMethods } from './SearchMethods';

export function SearchGuide() {
  const { t } = useTranslation('search');
  return (
    <View>
      <EmptyState
        icon={FileSearch}
        title={t('guide.title')}
        message={t('guide.message')}
      />
      <SearchMethods />
    </View>
  );
}
