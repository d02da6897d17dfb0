import { isValidPhoneNumber } from 'react-native-international-phone-number';
import { z } from 'zod';

import { emailSchema } from '../../utils/emailSchema';

// The library also accepts China's landline lengths, from 7 digits.
const isMobileNumber = (digits, country) =>
  country.cca2 === 'CN'
    ? /^1\d{10}$/.test(digits)
    : isValidPhoneNumber(digits, country);

/** Each schema parses the sign-in form into the API's `{identifier}`. */
export const IDENTIFIER_SCHEMAS = {
  email: z
    .object({ email: emailSchema })
    .transform(({ email }) => ({ identifier: email })),
  phone: z
    .object({
      phone: z.string().transform(text => text.replace(/\D/g, '')),
      country: z.any(),
    })
    .refine(({ phone, country }) => isMobileNumber(phone, country), {
      path: ['phone'],
    })
    .transform(({ phone, country }) => ({
      identifier: country.idd.root + phone,
    })),
};
