import { useTranslation } from 'react-i18next';

import { Divider, ListRow } from '../../../components';

/** A row of the calling-code list. `libraryLanguage` selects the default name. */
export function RegionRow({ country, libraryLanguage }) {
  const { t } = useTranslation('auth');
  const defaultName =
    country.translations[libraryLanguage]?.common ?? country.name.common;
  return (
    <>
      <ListRow
        title={t(`phone.regionNames.${country.cca2}`, defaultName.trim())}
        value={country.idd.root}
      />
      <Divider />
    </>
  );
}
