import { z } from 'zod';
import { translate } from '../../i18n';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_LOG_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '../../types/log';
import { createLineSchema } from '../forms/fieldSchemas';

export const logDetailsSchema = z.object({
  name: createLineSchema(MAX_LOG_NAME_LENGTH).refine(
    name => name !== '',
    translate('forms.text.nameRequired'),
  ),
  description: z
    .string()
    .trim()
    .max(
      MAX_DESCRIPTION_LENGTH,
      translate('forms.text.tooLong', { maxLength: MAX_DESCRIPTION_LENGTH }),
    ),
});

export const noteSchema = z.object({
  text: createLineSchema(MAX_NOTE_LENGTH).refine(
    text => text !== '',
    translate('logs.noteRequired'),
  ),
});
