import type { TextKey, TextValues, Translate } from '@tidyjar/i18n'
import type { z } from 'zod'

interface Wording {
  key: TextKey
  values?: TextValues
}

/** Options for `refine` that name a catalogue text, to be translated where the issue is shown. */
export function saying(key: TextKey, values?: TextValues): { params: Wording } {
  return { params: { key, values } }
}

/** Words a Zod issue, the same way in a form and in the server's reply. */
export function issueText(issue: z.core.$ZodIssue | z.core.$ZodRawIssue, t: Translate): string {
  switch (issue.code) {
    case 'custom': {
      const wording = issue.params as Wording | undefined
      return t(wording?.key ?? 'fields.invalid', wording?.values)
    }
    case 'too_small': {
      const limit = Number(issue.minimum)
      if (issue.origin === 'array') return t('fields.tooFew', { limit })
      if (issue.origin !== 'string') return t('fields.tooSmall', { limit })
      return t(limit === 1 ? 'fields.required' : 'fields.tooShort', { limit })
    }
    case 'too_big': {
      const limit = Number(issue.maximum)
      if (issue.origin === 'array') return t('fields.tooMany', { limit })
      return t(issue.origin === 'string' ? 'fields.tooLong' : 'fields.tooBig', { limit })
    }
    case 'invalid_value':
      return t('fields.oneOf', { options: issue.values.join(', ') })
    case 'invalid_type':
      return t(issue.expected === 'int' ? 'fields.wholeNumber' : 'fields.wrongType')
    default:
      return t('fields.invalid')
  }
}
