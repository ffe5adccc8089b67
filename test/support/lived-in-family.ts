import { makeTask, submitNext } from './chores'
import { addCoParent, makeFamily } from './family'
import { submitWithPhoto } from './media'
import { addGoal, setInterest, setJars } from './money'
import type { TestServer } from './test-server'

/** Two parents, and two children who each have photos and use every money feature. */
export async function makeLivedInFamily(server: TestServer, names = ['Maya', 'Theo']) {
  const home = await makeFamily(server, { names })
  const { parent, children } = home
  const coParent = await addCoParent(server, parent)
  await parent.post('/streak-rules', { days: 1, bonusCents: 100, repeatable: true })
  const sharedTask = await makeTask(parent, children, { title: 'Tidy up', proofType: 'photo' })
  for (const [index, child] of children.entries()) {
    const childId = child.id
    await setJars(parent, child)
    await makeTask(parent, [child], { title: `Feed the fish of ${names[index]}` })
    for (const { id } of [await submitWithPhoto(child), await submitNext(child)])
      await coParent.post(`/occurrences/${id}/approve`, {})
    await parent.post('/payouts', { childId, amountCents: 150, method: 'cash' })
    await parent.put(`/children/${childId}/allowance`, {
      amountCents: 500,
      frequency: 'weekly',
      weekday: 5,
      enabled: true,
    })
    await setInterest(parent, child)
    const goal = await addGoal(child, { name: `Helmet for ${names[index]}` })
    const request = await child.post('/payout-requests', { amountCents: 100, goalId: goal.id })
    await parent.post(`/payout-requests/${request.id}/decline`, {
      reason: `Later, ${names[index]}`,
    })
    await parent.patch(`/children/${childId}/payment-handles`, { venmo: `kid-number-${index}` })
    await parent.patch(`/children/${childId}`, { pin: '4321' })
  }
  return { ...home, coParent, sharedTask }
}
