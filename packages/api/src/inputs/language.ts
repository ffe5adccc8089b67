import { LANGUAGES } from '@tidyjar/i18n'
import { z } from 'zod'

export const languageInput = z.object({
  language: z.enum(LANGUAGES).describe('The language of the e-mails that the parent gets'),
})
