import type { JarsInput, JarTransferInput } from '@tidyjar/api/inputs/jars'
import type { Translate } from '@tidyjar/i18n'

/** The values of a subject that the server writes. It is translated on read, for each reader. */
export type ActivityDetail =
  | { streakDays: number }
  | JarsInput
  | Pick<JarTransferInput, 'from' | 'to'>

export function formatDetail(detail: ActivityDetail, t: Translate): string {
  if ('streakDays' in detail) return t('children.streak', { count: detail.streakDays })
  if ('savePercent' in detail) {
    const spendPercent = 100 - detail.savePercent - detail.givePercent
    return t('jars.split', { ...detail, spendPercent })
  }
  return t('jars.direction', {
    from: t(`jars.names.${detail.from}`),
    to: t(`jars.names.${detail.to}`),
  })
}

/** The note of a ledger entry: a bonus entry names its streak, and any other has stored text. */
export function formatEntryNote<Note>(
  { note, streakDays }: { note: Note; streakDays: number | null },
  t: Translate,
): Note | string {
  return streakDays === null ? note : formatDetail({ streakDays }, t)
}
