import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import Search from 'lucide-react-native/icons/search';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components';
import { useStyles } from '../../../theme';
import { countCharacters, formatMoney, useFormatters } from '../../../utils';
import { FIELD_RULES, parseFundingNeed } from '../utils/referralSchema';
import { FormTextField } from './FormTextField';
import { createStyles } from './ReferralFields.styles';
import { StageField } from './StageField';

export function ReferralFields({ form: { control, setFocus, setValue } }) {
  const { t } = useTranslation('referrals');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { formatCount, formatExactMoney } = useFormatters();
  const creditCode = useWatch({ control, name: 'companyCode' });

  const createNextKeyProps = nextName => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextName),
  });

  // Officers quote amounts in 万 and 亿, whichever language the app is in.
  function describeAmount(text) {
    const { amount } = parseFundingNeed(text);
    if (!amount) return undefined;
    const exact = formatExactMoney(amount);
    const compact = formatMoney(amount, 'CNY', 'zh');
    return exact === compact
      ? exact
      : t('form.amountReadback', { exact, compact });
  }

  const describeLength = text =>
    t('form.characterCount', {
      length: formatCount(countCharacters(text)),
      min: FIELD_RULES.description.minLength,
      max: formatCount(FIELD_RULES.description.maxLength),
    });

  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="projectName"
        {...createNextKeyProps('companyName')}
      />
      <FormTextField
        control={control}
        name="companyName"
        getHint={() => creditCode && t('form.linkedCompany', { creditCode })}
        onChangeText={() => setValue('companyCode', null)}
        trailing={
          <IconButton
            icon={Search}
            variant="plain"
            label={t('form.searchCompany')}
            onPress={() => navigation.navigate('ReferralCompany')}
            style={styles.searchButton}
          />
        }
        {...createNextKeyProps('industry')}
      />
      <FormTextField
        control={control}
        name="industry"
        {...createNextKeyProps('amountCny')}
      />
      <FormTextField
        control={control}
        name="amountCny"
        getHint={describeAmount}
        keyboardType="numbers-and-punctuation"
        enterKeyHint="done"
        autoComplete="off"
      />
      <StageField control={control} />
      <FormTextField
        control={control}
        name="contactPhone"
        getHint={() => t('form.phoneHint')}
        icon={Phone}
        inputMode="tel"
        autoComplete="tel-national"
      />
      <FormTextField
        control={control}
        name="description"
        getHint={describeLength}
        multiline
      />
    </View>
  );
}
