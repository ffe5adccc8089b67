import { shiftDay } from '@tidyjar/dates'
import { ledgerOf, makeTask, occurrencesOf, submitNext } from './chores'
import { makeFamily } from './family'
import { MONDAY, type TestServer } from './test-server'

export const RULE = { days: 3, bonusCents: 100, repeatable: true }

/**
 * A child with a daily task of 2.00 and a rule of 3 days for 1.00, who has lived through a story.
 * Each letter is a day from Monday on: Approved, Submitted, or a dot for nothing done.
 */
export async function familyWithStory(
  server: TestServer,
  story: string,
  fields: object | null = {},
) {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child])
  const rule = fields && (await parent.post('/streak-rules', { ...RULE, ...fields }))
  let daysLived = 0

  async function live(days: string) {
    for (const letter of days) {
      if (daysLived > 0) await server.goTo(shiftDay(MONDAY, daysLived))
      daysLived++
      if (letter !== '.') await submitNext(child)
      if (letter === 'A') await decide('approve', daysLived)
    }
  }
  /** Monday is day 1. */
  async function pathOf(day: number) {
    return `/occurrences/${(await occurrencesOf(child, shiftDay(MONDAY, day - 1)))[0].id}`
  }
  async function decide(action: string, day: number, body?: object) {
    return parent.post(`${await pathOf(day)}/${action}`, body)
  }
  /** The amounts of the bonus entries, oldest first. */
  async function bonuses() {
    const entries = (await ledgerOf(child)).filter((entry) => entry.type === 'bonus')
    return entries.map((entry) => entry.amountCents).toReversed()
  }

  await live(story)
  return { parent, child, rule, live, pathOf, decide, bonuses }
}
