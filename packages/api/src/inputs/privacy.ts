import { z } from 'zod'
import { currentPasswordField } from './auth'

/** Recorded with each consent. Raise it whenever the meaning of `privacy.notice` changes. */
export const NOTICE_VERSION = 1

export const NOTICE_SECTIONS = ['collect', 'use', 'keep', 'rights', 'contact'] as const

export const deletionInput = z.object({ password: currentPasswordField })
