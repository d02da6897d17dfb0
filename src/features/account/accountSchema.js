import { z } from 'zod';

import { emailSchema } from '../../utils/emailSchema';

export const MAX_DISPLAY_NAME_LENGTH = 50;

const optionalText = z.string().transform(text => text.trim() || null);

/** Parses the account form into `AccountUpdate`; a blank field becomes null. */
export const accountSchema = z.object({
  displayName: optionalText.pipe(
    z.string().max(MAX_DISPLAY_NAME_LENGTH).nullable(),
  ),
  reportEmail: optionalText.pipe(emailSchema.nullable()),
});
