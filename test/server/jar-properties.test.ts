import fc from 'fast-check'
import { expect, test } from 'vitest'
import { ledgerOf, makeTask, occurrencesOf } from '../support/chores'
import { makeFamily, standingOf } from '../support/family'
import { postKeyed, sendPayout, setJars } from '../support/money'
import { useServer } from '../support/use-server'

const server = useServer()

type Jar = 'spend' | 'save' | 'give'

/** An independent model of the jar rules. It tracks Spend explicitly, unlike the server. */
class JarModel {
  jars = { spend: 0, save: 0, give: 0 }
  percentages = { save: 50, give: 10 }

  get balance() {
    return this.jars.spend + this.jars.save + this.jars.give
  }

  splitEarning(cents: number) {
    const save = Math.floor((cents * this.percentages.save) / 100)
    const give = Math.floor((cents * this.percentages.give) / 100)
    return { spend: cents - save - give, save, give }
  }

  addToJar(jar: Jar, cents: number) {
    this.jars[jar] += cents
    if (jar === 'spend' || this.jars[jar] >= 0) return
    this.jars.spend += this.jars[jar]
    this.jars[jar] = 0
  }
}

const jar = fc.constantFrom<Jar>('spend', 'save', 'give')
const step = fc.record({
  action: fc.constantFrom(
    'decide',
    'decide',
    'decide',
    'payout',
    'payAll',
    'adjust',
    'transfer',
    'transfer',
    'setJars',
  ),
  taskIndex: fc.nat(1),
  cents: fc.integer({ min: 1, max: 300 }),
  from: jar,
  to: jar,
  percent: fc.nat(100),
})
const rewards = fc.array(fc.integer({ min: 101, max: 999 }), { minLength: 2, maxLength: 2 })
const steps = fc.array(step, { minLength: 40, maxLength: 40 })

test('no sequence of earnings, undos, payouts, transfers and splits creates or loses a cent', async () => {
  const property = fc.asyncProperty(rewards, steps, async (rewardAmounts, sequence) => {
    const { parent, child } = await makeFamily(server)
    const model = new JarModel()
    await setJars(parent, child, 50, 10)
    for (const rewardCents of rewardAmounts) await makeTask(parent, [child], { rewardCents })
    const tasks = await occurrencesOf(child)

    for (const { action, taskIndex, cents, from, to, percent } of sequence) {
      if (action === 'decide') {
        const task = tasks[taskIndex]
        await parent.post(`/occurrences/${task.id}/${task.isPaid ? 'undo' : 'mark-done'}`)
        task.split ??= model.splitEarning(task.rewardCents)
        for (const name of ['spend', 'save', 'give'] as const)
          model.addToJar(name, task.isPaid ? -task.split[name] : task.split[name])
        task.isPaid = !task.isPaid
      } else if (action === 'payout' || action === 'payAll') {
        const amountCents = action === 'payAll' && model.balance > 0 ? model.balance : cents
        await sendPayout(parent, child, amountCents, { jar: from, advance: true })
        if (amountCents === model.balance) model.jars = { spend: 0, save: 0, give: 0 }
        else model.addToJar(from, -amountCents)
      } else if (action === 'adjust') {
        await parent.post('/adjustments', {
          childId: child.id,
          amountCents: cents,
          note: 'Gift',
          jar: to,
        })
        model.addToJar(to, cents)
      } else if (action === 'transfer') {
        await postKeyed(parent, `/children/${child.id}/jar-transfers`, {
          from,
          to,
          amountCents: cents,
        })
        if (cents <= model.jars[from]) {
          model.addToJar(from, -cents)
          model.addToJar(to, cents)
        }
      } else {
        model.percentages = { save: percent, give: cents % (101 - percent) }
        await setJars(parent, child, model.percentages.save, model.percentages.give)
      }
      const { spend, save, give } = model.jars
      expect(await standingOf(child)).toMatchObject({
        balanceCents: model.balance,
        jars: { spendCents: spend, saveCents: save, giveCents: give },
      })
    }

    const entries = await ledgerOf(child)
    const sums = ['amountCents', 'saveCents', 'giveCents'].map((field) =>
      entries.reduce((sum, entry) => sum + entry[field], 0),
    )
    expect(sums).toEqual([model.balance, model.jars.save, model.jars.give])
  })
  await fc.assert(property, { seed: 7, numRuns: 4, unbiased: true, endOnFailure: true })
})
