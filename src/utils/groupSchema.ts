import {z} from 'zod';

import type {GroupPurpose} from '../api/generated';
import {i18n} from '../i18n/i18n';
import {MAX_NAME_LENGTH, createTextSchema} from './schemas';

export const groupSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH, () =>
    i18n.t('groups:fields.nameRequired'),
  ),
  purpose: z.custom<GroupPurpose>(),
  timeZone: z.string(),
});

export type GroupValues = z.infer<typeof groupSchema>;
