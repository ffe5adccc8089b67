import { pickLanguage, pickLocale, type Language } from '@tidyjar/i18n'
import type { Logger } from 'pino'
import { calendarAt, type Calendar } from '../domain/calendar'
import type { Limits } from '../domain/limits'
import type { Mailer, SmsSender } from '../mail/mailer'
import type { MediaStore } from '../media/media-store'
import type { ChangeFeed } from '../repository/changes'
import type { Database } from '../repository/database'
import type { OpenFamily } from '../repository/families'
import type { KeyedRequest } from '../repository/saved-replies'
import type { Actor } from '../repository/sessions'
import type { Store } from '../repository/store'

/** What an entry point hands to the server. */
export interface Parts {
  /** The only source of business time. */
  clock: { now: () => Date }
  mailer: Mailer
  smsSender?: SmsSender
  mediaStore: MediaStore
  limits: Limits
  logger: Logger
  /** Where people open the app, for links in mail. */
  publicUrl: string
  /** Whom the privacy notice tells parents to ask. */
  operatorContact: string
}

export interface Runtime extends Parts {
  database: Database
  changes: ChangeFeed
}

/** The first argument of a use case. It is also the `Store` that the use case's queries take. */
export interface Context extends Store {
  runtime: Runtime
  now: Date
  language: Language
  /** `language` with the caller's region, for amounts and dates in messages. */
  locale: string
  /** Null for the sweep, and before sign-in. */
  actor: Actor | null
  /** Set when the request carries an `Idempotency-Key`. */
  request?: KeyedRequest
}

export interface FamilyContext extends Context, OpenFamily {
  calendar: Calendar
}

export function createContext(runtime: Runtime, languageTags: string[] = []): Context {
  const language = pickLanguage(languageTags)
  const locale = pickLocale(languageTags, language)
  const { db, keys } = runtime.database
  return { runtime, db, keys, now: runtime.clock.now(), language, locale, actor: null }
}

export function withFamily<Outer extends Context>(
  context: Outer,
  family: OpenFamily,
): Outer & FamilyContext {
  return { ...context, ...family, calendar: calendarAt(context.now, family.family.timeZone) }
}
