import { zodResolver } from '@hookform/resolvers/zod';
import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { referralSchema } from '../utils/referralSchema';

/** Also applies the company that the ReferralCompany route returns in the params. */
export function useReferralForm(defaultValues) {
  const company = useRoute().params?.company;
  const form = useForm({
    defaultValues,
    mode: 'onTouched',
    resolver: zodResolver(referralSchema),
  });
  const { setValue } = form;

  useEffect(() => {
    if (!company) return;
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('companyName', company.name, options);
    setValue('companyCode', company.creditCode, options);
  }, [company, setValue]);

  return form;
}
