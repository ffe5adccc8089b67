import { makeTask, occurrencesOf, TUESDAY } from '../support/chores'
import { makeFamily } from '../support/family'
import { MONDAY } from '../support/test-server'
import { expect, test } from './support/fixtures'
import { button, joinAsChild, text } from './support/steps'

test("check 2: a join code opens that child's empty My Tasks", async ({ server, openDevice }) => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child])
  const theo = await parent.post('/children', { displayName: 'Theo' })
  const page = await joinAsChild(await openDevice(), parent, theo)
  for (const shown of [
    'Hi, Theo',
    'No tasks today',
    '$0.00',
    'Your parents can see what you send.',
  ])
    await expect(text(page, shown)).toBeVisible()
})

test("a tablet on Tokyo time follows the family's day, from late to sent to rejected", async ({
  server,
  openDevice,
}) => {
  const { parent, child } = await makeFamily(server)
  await makeTask(parent, [child], { recurrence: 'once', dueTime: '14:00', notes: 'Pillow on top' })
  await makeTask(parent, [child], { title: 'Dishes', startDate: TUESDAY, dueTime: '19:00' })
  await server.goTo(MONDAY, '15:00')
  const page = await joinAsChild(await openDevice({ timezoneId: 'Asia/Tokyo' }), parent, child)
  for (const shown of ['Monday', 'Late', 'Pillow on top', 'Still to earn today'])
    await expect(text(page, shown)).toBeVisible()
  await expect(text(page, 'Dishes')).toBeHidden()

  await button(page, 'I did it: Make your bed').click()
  await expect(text(page, 'Submitted')).toBeVisible()
  await expect(text(page, /^All done for today/)).toBeVisible()
  const [sent] = await occurrencesOf(child)

  await server.goTo(TUESDAY)
  await page.reload()
  await expect(text(page, /Your streak is waiting, not lost/)).toBeVisible()
  await expect(button(page, 'Streak waiting for a parent')).toBeVisible()
  await expect(text(page, 'Late')).toBeHidden()

  await parent.post(`/occurrences/${sent.id}/reject`, { reason: 'Bed not made' })
  for (const shown of ['Rejected', '“Bed not made”', '$2.00 · Yesterday', /^Finish your task/])
    await expect(text(page, shown)).toBeVisible()
})
