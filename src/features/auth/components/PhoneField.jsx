import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PhoneInput from 'react-native-international-phone-number';

import { AppText, FieldError } from '../../../components';
import { createStyles as createInputStyles } from '../../../components/inputs/InputBox.styles';
import { useStyles, useTheme } from '../../../theme';
import { createRegionListStyles, createStyles } from './PhoneField.styles';
import { RegionRow } from './RegionRow';

const POPULAR_REGIONS = ['CN', 'HK', 'MO', 'TW'];
const LIBRARY_LANGUAGES = { en: 'eng', zh: 'zho-Hans' };

// The library draws a flag emoji unless `customFlag` returns an element.
const renderNoFlag = () => <View />;

export function PhoneField({
  value,
  country,
  error,
  onChange,
  onChangeCountry,
  onSubmit,
}) {
  const { t, i18n } = useTranslation('auth');
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const inputStyles = useStyles(createInputStyles);
  const regionListStyles = useStyles(createRegionListStyles);
  const [isFocused, setIsFocused] = useState(false);
  const libraryLanguage = LIBRARY_LANGUAGES[i18n.language];

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {t('phone.label')}
      </AppText>
      <PhoneInput
        value={value}
        selectedCountry={country}
        defaultCountry={country.cca2}
        onChangePhoneNumber={onChange}
        onChangeSelectedCountry={onChangeCountry}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoComplete="tel-national"
        placeholder={t('phone.placeholder')}
        accessibilityLabelPhoneInput={t('phone.label')}
        accessibilityLabelCountriesButton={t('phone.region', {
          callingCode: country.idd.root,
        })}
        language={libraryLanguage}
        theme={isDark ? 'dark' : 'light'}
        popularCountries={POPULAR_REGIONS}
        modalPopularCountriesTitle={t('phone.popularRegions')}
        modalAllCountriesTitle={t('phone.allRegions')}
        modalSearchInputPlaceholder={t('phone.searchRegions')}
        modalSearchInputPlaceholderTextColor={colors.textSecondary}
        modalNotFoundCountryMessage={t('phone.noRegions')}
        showModalAlphabetFilter={false}
        showModalCloseButton
        modalStyles={regionListStyles}
        modalCountryItemComponent={item => (
          <RegionRow country={item} libraryLanguage={libraryLanguage} />
        )}
        customFlag={renderNoFlag}
        customCaret={() => (
          <ChevronDown size={16} color={colors.textSecondary} />
        )}
        phoneInputPlaceholderTextColor={colors.textSecondary}
        phoneInputSelectionColor={colors.brandFill}
        phoneInputStyles={{
          container: [
            inputStyles.box,
            styles.box,
            isFocused && inputStyles.focused,
            error && inputStyles.invalid,
            isFocused && error && inputStyles.invalidFocused,
          ],
          flagContainer: styles.regionButton,
          divider: styles.divider,
          callingCode: styles.callingCode,
          input: [inputStyles.input, styles.input],
        }}
      />
      <FieldError message={error} />
    </View>
  );
}
