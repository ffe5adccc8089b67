import type { TextKey } from '@tidyjar/i18n'
import { z } from 'zod'
import { saying } from './issues'

/** Text that a person typed. Its length counts characters, so an emoji is not two. */
export function typedText(minLength: 0 | 1, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => text.length >= minLength, saying('fields.required'))
    .refine(
      (text) => Array.from(text).length <= maxLength,
      saying('fields.tooLong', { limit: maxLength }),
    )
    .refine((text) => !/[^\P{Cc}\t\n\r]/u.test(text), saying('fields.controlCharacters'))
    .meta({ minLength, maxLength })
}

/** A code as people copy it: letter case, spaces and hyphens don't matter. */
export function typedCode(pattern: RegExp, problem: TextKey): z.ZodString {
  return z
    .string()
    .overwrite((code) =>
      code
        .normalize('NFKC')
        .replace(/[\s\u2010-\u2015-]/g, '')
        .toUpperCase(),
    )
    .refine((code) => pattern.test(code), saying(problem))
}

function formatted(format: z.ZodType, name: string, problem: TextKey): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => format.safeParse(text).success, saying(problem))
    .meta({ format: name })
}

// Other years are typing slips, and PostgreSQL refuses some of them.
const PLAUSIBLE_YEAR = /^(19|2\d)/

export const idField = z.guid().toLowerCase()
export const dayField = formatted(z.iso.date().regex(PLAUSIBLE_YEAR), 'date', 'fields.day')
export const timeField = formatted(z.iso.time({ precision: -1 }), 'HH:mm', 'fields.time')
export const weekdayField = z.int().min(1).max(7)
export const emailField = formatted(
  z.email({ pattern: z.regexes.html5Email }).regex(/@.+\./).max(254),
  'email',
  'fields.email',
).toLowerCase()
export const mailedCodeField = typedCode(/^\d{6}$/, 'fields.mailedCode')

export const instantField = formatted(
  z.iso.datetime({ offset: true }).regex(PLAUSIBLE_YEAR),
  'date-time',
  'fields.instant',
).transform((text) => new Date(text))
