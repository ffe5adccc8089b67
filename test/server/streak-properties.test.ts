import { instantAt, shiftDay } from '@tidyjar/dates'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { ledgerOf, makeTask, occurrencesOf } from '../support/chores'
import { standingOf } from '../support/family'
import { StreakModel } from '../support/streak-model'
import { familyWithStory } from '../support/streaks'
import { MONDAY, ZONE } from '../support/test-server'
import { useServer } from '../support/use-server'

const server = useServer()

const SEEDED = { seed: 20270104, endOnFailure: true }

// A list repeats what should be likelier, so that streaks grow long enough to pay.
const MOVES: Record<string, string[]> = {
  todo: ['mark-done', 'mark-done', 'submit', 'excuse'],
  submitted: ['approve', 'approve', 'approve', 'reject'],
  approved: ['undo'],
  rejected: ['submit', 'mark-done', 'excuse', 'undo'],
  missed: ['mark-done', 'mark-done', 'excuse', 'submit'],
  excused: ['undo', 'submit'],
}

const anyRule = fc.record({ days: fc.integer({ min: 1, max: 4 }), repeatable: fc.boolean() })
const anyStep = fc.record({
  kind: fc.oneof(
    { arbitrary: fc.constant('move'), weight: 24 },
    { arbitrary: fc.constant('done day'), weight: 8 },
    { arbitrary: fc.constant('idle day'), weight: 4 },
    { arbitrary: fc.constantFrom('rule', 'extra task'), weight: 2 },
  ),
  target: fc.nat(6),
  move: fc.nat(3),
  rule: anyRule,
})

test('after any history, streak and bonuses are what a count of the whole history gives', async () => {
  let takenBack = 0
  const history = fc.noBias(fc.array(anyStep, { minLength: 60, maxLength: 60 }))
  const property = fc.asyncProperty(fc.noBias(anyRule), history, async (firstRule, steps) => {
    await server.reset()
    const { parent, child } = await familyWithStory(server, '.', null)
    const model = new StreakModel()
    let today = MONDAY
    let rows: any[] = []

    async function compare(undoneDay?: string) {
      rows = await occurrencesOf(child, MONDAY, today)
      const { rewards, bonusCents, ...streaks } = model.update(rows, today, undoneDay)
      expect(await standingOf(child)).toMatchObject({
        ...streaks,
        balanceCents: rewards * 200 + bonusCents,
      })
    }
    async function addRule(rule: typeof firstRule) {
      const made = await parent.post('/streak-rules', {
        ...rule,
        bonusCents: 101 + model.rules.length,
      })
      model.rules.push({ ...made, madeOn: today, paidDays: [] })
      await compare()
    }
    async function move(row: any, action: string) {
      const completedAt = instantAt(row.dueDate, '10:00', ZONE)
      const actor = action === 'submit' ? child : parent
      const { status } = await actor.send('POST', `/occurrences/${row.id}/${action}`, {
        completedAt,
        reason: 'Try again',
      })
      expect([200, 409]).toContain(status)
      await compare(action === 'undo' && status === 200 ? row.dueDate : undefined)
    }

    await addRule(firstRule)
    for (const step of steps) {
      if (step.kind === 'rule') await addRule(step.rule)
      else if (step.kind === 'move') {
        const row = rows.at(-1 - (step.target % rows.length))
        const moves = MOVES[row.status]!
        await move(row, moves[step.move % moves.length]!)
      } else {
        if (step.kind === 'extra task') await makeTask(parent, [child], { recurrence: 'once' })
        else await server.goTo((today = shiftDay(today, 1)))
        await compare()
        if (step.kind === 'done day') await move(rows.at(-1), 'mark-done')
      }
    }
    takenBack += (await ledgerOf(child)).filter(
      (entry) => entry.type === 'bonus' && entry.amountCents < 0,
    ).length
  })
  await fc.assert(property, { ...SEEDED, numRuns: 8 })
  expect(takenBack).toBeGreaterThan(5)
})

test('the order of reviews never changes streak or bonus', async () => {
  const anyDay = fc.record({ letter: fc.constantFrom('S', 'S', 'S', 'S', '.'), turn: fc.nat() })
  const property = fc.asyncProperty(
    anyRule,
    fc.array(anyDay, { minLength: 9, maxLength: 9 }),
    async (rule, days) => {
      await server.reset()
      const story = days.map((day) => day.letter).join('')
      const { child, decide, bonuses } = await familyWithStory(server, `${story}.`, rule)
      const shuffled = days
        .map((day, index) => ({ ...day, number: index + 1 }))
        .toSorted((a, b) => a.turn - b.turn)
      for (const day of shuffled) if (day.letter === 'S') await decide('approve', day.number)

      const lengths = story.split('.').map((run) => run.length)
      const marks = lengths.map((length) =>
        Math.min(Math.floor(length / rule.days), rule.repeatable ? Infinity : 1),
      )
      expect(await standingOf(child)).toMatchObject({
        currentStreak: lengths.at(-1),
        bestStreak: Math.max(...lengths),
      })
      expect(await bonuses()).toEqual(marks.flatMap((count) => Array(count).fill(100)))
    },
  )
  await fc.assert(property, { ...SEEDED, numRuns: 10 })
})
