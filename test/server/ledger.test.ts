import { mondayOf, shiftDay, dayAt } from '@tidyjar/dates'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { ledgerOf, makeTask, occurrencesOf, submitNext } from '../support/chores'
import type { Client } from '../support/client'
import { makeChild, makeFamily, standingOf } from '../support/family'
import { giveMoney, postKeyed, setAllowance } from '../support/money'
import { MONDAY, ZONE } from '../support/test-server'
import { useServer } from '../support/use-server'

const server = useServer()

async function earningsOf(child: Client): Promise<number[]> {
  const { weeks } = await child.get(`/children/${child.id}/money`)
  return weeks.map((week: any) => week.earnedCents)
}

test("a week's earnings end at the family's Sunday midnight, and leave out gifts and payouts", async () => {
  const { parent, child, children } = await makeFamily(server, { names: ['Maya', 'Theo'] })
  await makeTask(parent, [child])
  await setAllowance(parent, child)
  await server.goTo('2027-01-10', '23:50')
  await parent.post(`/occurrences/${(await submitNext(child)).id}/approve`)
  await server.goTo('2027-01-11', '00:05')
  await giveMoney(parent, child, 2000)
  await parent.post('/payouts', { childId: child.id, amountCents: 100, method: 'cash' })

  expect(await earningsOf(child)).toEqual([0, 0, 0, 0, 200, 500])
  const summary = await parent.get(`/children/${child.id}/money`)
  expect(summary.weeks.at(-1).monday).toBe('2027-01-11')
  expect(summary.allowance).toMatchObject({ amountCents: 500, nextDay: '2027-01-18' })

  const sibling = children[1]!
  expect(await sibling.get(`/children/${sibling.id}/money`)).toMatchObject({ allowance: null })
  expect((await sibling.send('GET', `/children/${child.id}/money`)).status).toBe(404)

  await server.goTo('2027-02-15')
  expect(await earningsOf(child)).toEqual(Array(6).fill(500))
})

test('an undo, and approving again after it, count as earnings', async () => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child], { icon: 'bed' })
  const path = `/occurrences/${(await submitNext(child)).id}`
  for (const [deed, earnedCents] of [
    ['approve', 200],
    ['undo', 0],
    ['approve', 200],
  ]) {
    await parent.post(`${path}/${deed}`)
    expect((await earningsOf(child)).at(-1)).toBe(earnedCents)
  }
  expect(await ledgerOf(child)).toMatchObject(Array(3).fill({ note: 'Make your bed', icon: 'bed' }))
})

test('the ledger pages newest first, without a gap or a repeat when an entry arrives meanwhile', async () => {
  const { parent, child } = await makeFamily(server)
  const amounts = Array.from({ length: 25 }, (_, index) => index + 1)
  for (const cents of amounts) await giveMoney(parent, child, cents)
  const first = await child.get(`/children/${child.id}/ledger`)
  await giveMoney(parent, child, 999)
  const second = await child.get(`/children/${child.id}/ledger?cursor=${first.nextCursor}`)
  expect([...first.items, ...second.items].map((entry) => entry.amountCents)).toEqual(
    amounts.reverse(),
  )
  expect(second.nextCursor).toBeNull()
})

const cents = fc.oneof(fc.integer({ min: 1, max: 600 }), fc.integer({ min: 20_000, max: 50_000 }))
const deed = fc.record({
  kind: fc.constantFrom('payout', 'advance', 'give', 'take', 'mark-done', 'undo'),
  amountCents: cents,
})
const round = fc.record({
  deeds: fc.array(deed, { minLength: 2, maxLength: 6 }),
  weekday: fc.integer({ min: 1, max: 7 }),
  daysLater: fc.integer({ min: 1, max: 9 }),
})

test("the balance is the ledger's sum, whatever happens at once", async () => {
  const { parent } = await makeFamily(server, { names: [] })
  let day = MONDAY
  await fc.assert(
    fc.asyncProperty(fc.array(round, { minLength: 2, maxLength: 4 }), async (rounds) => {
      const child = await makeChild(parent, 'Maya')
      await makeTask(parent, [child])
      for (const { deeds, weekday, daysLater } of rounds) {
        await setAllowance(parent, child, { weekday })
        const [{ id }] = await occurrencesOf(child, day)
        const replies = await Promise.all(
          deeds.map(({ kind, amountCents }) => {
            const body = { childId: child.id, amountCents, method: 'cash', note: kind }
            if (kind === 'mark-done' || kind === 'undo')
              return postKeyed(parent, `/occurrences/${id}/${kind}`, {})
            if (kind === 'give') return postKeyed(parent, '/adjustments', body)
            if (kind === 'take')
              return postKeyed(parent, '/adjustments', { ...body, amountCents: -amountCents })
            return postKeyed(parent, '/payouts', { ...body, advance: kind === 'advance' })
          }),
        )
        for (const { status } of replies) expect([200, 201, 409]).toContain(status)
        day = shiftDay(day, daysLater)
        await server.goTo(day)
      }

      const entries = (await ledgerOf(child)).reverse()
      let sumCents = 0
      for (const entry of entries)
        expect((sumCents += entry.amountCents)).toBeGreaterThanOrEqual(-50_000)
      expect((await standingOf(child)).balanceCents).toBe(sumCents)
      const paidWeeks = entries
        .filter((entry) => entry.type === 'allowance')
        .map((entry) => mondayOf(dayAt(new Date(entry.createdAt), ZONE)))
      expect(paidWeeks).toEqual([...new Set(paidWeeks)])
    }),
    { seed: 3, numRuns: 4, endOnFailure: true },
  )
})
