import { z } from 'zod';

import { LANGUAGES } from '../../../i18n';
import { emailSchema } from '../../../utils/emailSchema';

export const resendSchema = z.object({ emailTo: emailSchema });

export const reportRequestSchema = resendSchema.extend({
  groups: z.array(z.string()).min(1),
  language: z.enum(LANGUAGES),
});
