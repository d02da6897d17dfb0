import { BigNumber } from 'bignumber.js';
import { z } from 'zod';

import requestSchemas from '../../../api/generated/requestSchemas.json';
import { countCharacters } from '../../../utils';
import { formatAmountText, parseAmount } from '../../../utils/amountText';

/** The server's JSON Schema of each field. */
export const FIELD_RULES = requestSchemas.ReferralRequest.properties;
export const MAX_AMOUNT = FIELD_RULES.amountCny.anyOf[0].maximum;
export const STAGES = ['seed', 'growth', 'mature', 'other'];

const YUAN = 1;
const AMOUNT_ERROR_KEYS = {
  invalid: 'invalidAmount',
  ambiguous: 'invalidAmount',
  tooLarge: 'amountTooLarge',
  tooPrecise: 'amountTooPrecise',
};

const normalizePhone = text =>
  text
    .normalize('NFKC')
    .replace(/[\s()\-\u200b-\u2015\u202a-\u202e]/g, '')
    .replace(/^(\+|00)86/, '');

/** Returns `{amount}`, a decimal string in yuan, or `{errorKey}`. */
export function parseFundingNeed(text) {
  const { amount, error } = parseAmount(text, YUAN);
  if (error) return { errorKey: AMOUNT_ERROR_KEYS[error] };
  if (amount === null) return { errorKey: 'amountCny' };
  const value = new BigNumber(amount);
  if (!value.isGreaterThan(0)) return { errorKey: 'amountTooSmall' };
  if (value.isGreaterThan(MAX_AMOUNT)) return { errorKey: 'amountTooLarge' };
  return { amount };
}

function createTextSchema(name) {
  const { minLength, maxLength } = FIELD_RULES[name];
  return z
    .string()
    .trim()
    .refine(text => countCharacters(text) >= minLength, name)
    .refine(text => countCharacters(text) <= maxLength, 'tooLong');
}

/** Converts form values to a request. Each message is a key under `validation`. */
export const referralSchema = z.object({
  projectName: createTextSchema('projectName'),
  companyName: createTextSchema('companyName'),
  companyCode: z.string().nullable(),
  industry: createTextSchema('industry'),
  amountCny: z.string().transform((text, context) => {
    const { amount, errorKey } = parseFundingNeed(text);
    if (errorKey) context.addIssue({ code: 'custom', message: errorKey });
    return amount;
  }),
  stage: z.enum(STAGES, 'stage'),
  contactPhone: z
    .string()
    .overwrite(normalizePhone)
    .regex(new RegExp(FIELD_RULES.contactPhone.pattern), 'contactPhone'),
  description: createTextSchema('description'),
});

/** `accountPhone` is an E.164 number or null; only a mainland one is prefilled. */
export const createEmptyValues = accountPhone => ({
  projectName: '',
  companyName: '',
  companyCode: null,
  industry: '',
  amountCny: '',
  stage: null,
  description: '',
  contactPhone: accountPhone?.startsWith('+86')
    ? normalizePhone(accountPhone)
    : '',
});

export const convertToValues = referral => ({
  ...Object.fromEntries(
    Object.keys(FIELD_RULES).map(name => [name, referral[name]]),
  ),
  amountCny: formatAmountText(referral.amountCny, YUAN),
});
