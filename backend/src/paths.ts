import { fileURLToPath } from 'node:url'

// `backend/src` and the build's `dist/server` have the same depth, so one relative path fits both.

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url))

/** The exported browser app. It exists only in the build. */
export const SITE_DIRECTORY = fileURLToPath(new URL('../web', import.meta.url))
