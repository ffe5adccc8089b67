import { familyWithStory } from '../support/streaks'
import { expect, test } from './support/fixtures'
import { button, field, joinAsChild, signInAsParent, tab, text } from './support/steps'

test('check 8: three approved days pay the bonus, and an undo warns before taking it back', async ({
  openDevice,
  server,
}) => {
  const { parent, child, live, bonuses } = await familyWithStory(server, '', null)
  const page = await signInAsParent(await openDevice(), parent)
  await page.goto('/allowance')
  await button(page, 'Add a bonus').click()
  await field(page, 'Days in a row').fill('0')
  await field(page, 'Bonus (USD)').fill('1,00')
  await button(page, 'Save').click()
  await expect(text(page, 'Use 1 or more.')).toBeVisible()
  await field(page, 'Days in a row').fill('3')
  await button(page, 'Save').click()
  await expect(button(page, /3-day streak.*Pays every 3 days.*\$1\.00/)).toBeVisible()

  await live('ASA')
  const tablet = await joinAsChild(await openDevice(), parent, child)
  await tab(tablet, 'Bonuses').click()
  await expect(text(tablet, /A parent still has to check Tuesday, January 5/)).toBeVisible()
  await expect(tablet.getByRole('img', { name: 'Monday, January 4: All done' })).toBeVisible()

  await page.goto('/review')
  await button(page, 'Approve').click()
  await expect(tablet.getByRole('status').filter({ hasText: 'Streak bonus!' })).toContainText(
    '+$1.00',
  )
  await expect(tablet.getByRole('img', { name: '3-day streak' })).toBeVisible()

  await button(page, 'Undo').click()
  await expect(text(page, /\$1\.00 of bonus money is taken back/)).toBeVisible()
  expect(await bonuses()).toEqual([100])
  await button(page, 'Undo anyway').click()
  await expect(text(page, 'Decision undone')).toBeVisible()
  expect(await bonuses()).toEqual([100, -100])

  await page.goto('/allowance')
  await button(page, /3-day streak/).click()
  await button(page, 'Remove this bonus').click()
  await button(page, 'Remove').click()
  await expect(text(tablet, 'No bonus yet. Ask a parent to add one.')).toBeVisible()
})

test('a parent excuses an earlier day, marks today done and undoes it, and Activity tells of it', async ({
  openDevice,
  server,
}) => {
  const { parent } = await familyWithStory(server, '.....A..')
  await parent.post('/children', { displayName: 'Theo' })
  const page = await signInAsParent(await openDevice(), parent)
  await button(page, /^Maya/).click()

  await button(page, /Make your bed.*To do/).click()
  await button(page, 'Mark done').click()
  await expect(text(page, '1-day streak')).toBeVisible()
  await button(page, 'Earlier week').click()
  await button(page, /Make your bed.*Missed/).click()
  await button(page, 'Excuse').click()
  await expect(page.getByRole('radio', { name: 'Sunday, January 10: Day off' })).toBeChecked()
  await expect(text(page, '2-day streak')).toBeVisible()
  await expect(text(page, '$4.00')).toBeVisible()

  await page.getByRole('radio', { name: 'Saturday' }).click()
  await button(page, /Make your bed.*Approved/).click()
  await button(page, 'Undo approval').click()
  await button(page, /Make your bed.*Submitted/).click()
  await button(page, 'Reject').click()
  await button(page, 'Not finished yet').click()
  await button(page, 'Send back').click()
  await expect(text(page, 'Sent back to Maya')).toBeVisible()

  await button(page, 'Back').click()
  await button(page, 'Activity').click()
  await expect(text(page, "Sam marked Maya's task done")).toBeVisible()
  await expect(text(page, 'Sam excused Maya from a task')).toBeVisible()
  await page.getByRole('radio', { name: 'Theo' }).click()
  await expect(text(page, 'Sam excused Maya from a task')).toBeHidden()
  await expect(text(page, 'Sam added Theo')).toBeVisible()
})
