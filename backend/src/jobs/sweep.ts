import { pruneAccountCodes } from '../service/account-codes'
import { payAllowances } from '../service/allowance'
import { createContext, type Context, type Runtime } from '../service/context'
import { startDueDays } from '../service/day-start'
import { payInterest } from '../service/interest'
import { expireMedia, removeDiscardedMedia } from '../service/media-retention'
import { mailReviewReminders } from '../service/review-reminders'
import { pruneSignIns } from '../service/sessions'

const STEPS: ((context: Context) => Promise<void>)[] = [
  startDueDays,
  payAllowances,
  payInterest,
  mailReviewReminders,
  expireMedia,
  removeDiscardedMedia,
  pruneSignIns,
  pruneAccountCodes,
]

/** Does whatever has come due. Running it twice, late or on two servers gives the same result. */
export async function sweep(runtime: Runtime): Promise<void> {
  for (const step of STEPS) {
    await step(createContext(runtime)).catch((err: unknown) =>
      runtime.logger.error({ err, step: step.name }, 'sweep step failed'),
    )
  }
}
