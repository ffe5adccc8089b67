import type { Page } from '@playwright/test'
import { ledgerOf, makeTask } from '../support/chores'
import { makeFamily } from '../support/family'
import { addGoal, fillJars, giveMoney, setInterest } from '../support/money'
import type { TestServer } from '../support/test-server'
import { expect, test, type OpenDevice } from './support/fixtures'
import { goOffline } from './support/offline'
import { button, field, joinAsChild, signInAsParent, tab, text } from './support/steps'

test.use({ serviceWorkers: 'allow' })

/** Opens My money on the child's `tablet`, and Home on the parent's `phone`. */
async function openBothSides(server: TestServer, openDevice: OpenDevice) {
  const { parent, child } = await makeFamily(server)
  await giveMoney(parent, child, 1000)
  const phone = await signInAsParent(await openDevice(), parent)
  const tablet = await joinAsChild(await openDevice(), parent, child)
  await tab(tablet, 'My money').click()
  return { parent, child, phone, tablet }
}

async function openSavings(phone: Page) {
  await button(phone, /Maya.*\$10\.00/).click()
  await button(phone, /Goals, jars and interest/).click()
}

test('jars split an earning, allow a transfer, and are emptied by Pay all', async ({
  openDevice,
  server,
}) => {
  const { parent, child, phone, tablet } = await openBothSides(server, openDevice)
  await expect(tablet.getByTestId('balance')).toHaveText('$10.00')
  await expect(tablet.getByTestId('jars')).toBeHidden()
  await openSavings(phone)
  await button(phone, 'Set up jars').click()
  await field(phone, 'Save (%)').fill('95')
  await button(phone, 'Save split').click()
  await expect(phone.getByRole('alert')).toContainText('more than 100%')
  await field(phone, 'Save (%)').fill('50 %')
  await button(phone, 'Save split').click()
  await expect(text(phone, 'Spend 40% · Save 50% · Give 10%')).toBeVisible()

  await makeTask(parent, [child])
  const [occurrence] = (await parent.get(`/children/${child.id}/occurrences`)).items
  await parent.post(`/occurrences/${occurrence.id}/mark-done`)
  await expect(tablet.getByTestId('jars')).toHaveText('Spend$10.80Save$1.00Give$0.20')

  await button(phone, 'Move money').click()
  await field(phone, 'Amount').fill('11')
  await button(phone, 'Move to Save').click()
  await expect(phone.getByRole('alert')).toHaveText('The Spend jar holds only $10.80.')
  await field(phone, 'Amount').fill('4')
  await button(phone, 'Move to Save').click()
  await expect(tablet.getByTestId('jars')).toHaveText('Spend$6.80Save$5.00Give$0.20')

  await button(phone, 'Back').click()
  await button(phone, 'Record payout').click()
  await button(phone, 'Pay all').click()
  await button(phone, 'Record cash payout').click()
  await expect(tablet.getByTestId('jars')).toHaveText('Spend$0.00Save$0.00Give$0.00')
})

test("a child's goal fills, is celebrated, and is closed by a payout", async ({
  openDevice,
  server,
}) => {
  const { parent, child, phone, tablet } = await openBothSides(server, openDevice)
  await button(tablet, 'Add a goal').click()
  await field(tablet, 'Saving for').fill('Bike helmet')
  await tablet.getByRole('radio', { name: 'Bike' }).click()
  await field(tablet, 'Amount').fill('40')
  await button(tablet, 'Save goal').click()
  await expect(tablet.getByTestId('goal')).toContainText('Bike helmet$30.00 to go$10 / $40')

  await openSavings(phone)
  await giveMoney(parent, child, 3250)
  await expect(text(tablet, 'You saved enough!')).toBeVisible()
  await button(phone, 'Record payout and close').click()
  await expect(field(phone, 'Amount')).toHaveValue('40.00')
  await button(phone, 'Record cash payout').click()
  await expect(tablet.getByTestId('balance')).toHaveText('$2.50')
  await expect(tablet.getByTestId('goal')).toBeHidden()
})

test('the child sees what interest would earn, and receives it on the first', async ({
  openDevice,
  server,
}) => {
  const { phone, tablet } = await openBothSides(server, openDevice)
  await openSavings(phone)
  await button(phone, 'Set up interest').click()
  await field(phone, 'Monthly rate (%)').fill('2,5')
  await field(phone, 'Amount').fill('3')
  await button(phone, 'Save interest').click()
  await expect(button(phone, /2\.5% a month, up to \$3\.00.*\$0\.25 on Feb 1/)).toBeVisible()
  await expect(tablet.getByTestId('interest-forecast')).toContainText('On Feb 1+$0.25')

  await server.goTo('2027-02-01', '00:05')
  await tablet.reload()
  await expect(tablet.getByTestId('balance')).toHaveText('$10.25')
  await expect(tablet.getByTestId('ledger-entry').filter({ hasText: 'Interest' })).toContainText(
    '+$0.25',
  )
})

test('a payout request appears beside the reviews, and is declined or paid', async ({
  openDevice,
  server,
}) => {
  const { phone, tablet } = await openBothSides(server, openDevice)
  async function submitRequest(amount: string) {
    await field(tablet, 'Amount').fill(amount)
    await field(tablet, 'What is it for?').fill('Book fair')
    await button(tablet, 'Ask a parent').click()
  }
  await button(tablet, 'Ask for money').click()
  await submitRequest('10.01')
  await expect(tablet.getByRole('alert')).toContainText('You have $10.00')
  await submitRequest('9')

  await tab(phone, 'Review, 1 waiting').click()
  await button(phone, 'Decline').click()
  await field(phone, 'A word for Maya').fill('Try a little less')
  await button(phone, 'Decline request').click()
  await expect(tablet.getByTestId('request-status')).toContainText('Try a little less')

  await button(tablet, 'Ask for money').click()
  await submitRequest('4')
  await expect(text(phone, 'Maya asks for $4.00')).toBeVisible()
  await button(phone, 'Pay Maya').click()
  await expect(field(phone, 'Amount')).toHaveValue('4.00')
  await expect(tablet.getByTestId('balance')).toHaveText('$10.00')
  await button(phone, 'Record cash payout').click()
  await expect(tablet.getByTestId('balance')).toHaveText('$6.00')
  await expect(tablet.getByTestId('request-status')).toBeHidden()
  await expect(text(tablet, 'Book fair')).toBeVisible()
})

test('a payment sent for a request that closed meanwhile can still be recorded', async ({
  openDevice,
  server,
}) => {
  const { parent, child } = await makeFamily(server)
  await fillJars(parent, child, { spend: 100, give: 500 })
  const request = await child.post('/payout-requests', { amountCents: 400, jar: 'give' })
  const phone = await openDevice()
  await phone.addInitScript('window.open = () => ({})')
  await signInAsParent(phone, parent)
  await button(phone, 'Pay Maya').click()
  await phone.getByRole('radio', { name: 'Venmo' }).click()
  await button(phone, 'Open Venmo').click()
  await expect(button(phone, 'Yes, record it')).toBeVisible()
  await child.post(`/payout-requests/${request.id}/cancel`)
  await button(phone, 'Yes, record it').click()
  await expect(phone.getByRole('alert')).toContainText('This request was taken back.')
  await button(phone, 'Record it as a separate payout').click()
  await expect(text(phone, '$4.00 paid to Maya')).toBeVisible()
  expect((await ledgerOf(child))[0]).toMatchObject({ method: 'venmo', giveCents: -400 })
})

test('My money shows jars, goals, interest and the pending request offline', async ({
  openDevice,
  server,
}) => {
  const { parent, child } = await makeFamily(server)
  await fillJars(parent, child, { save: 2400 })
  await addGoal(child)
  await setInterest(parent, child)
  await child.post('/payout-requests', { amountCents: 100 })
  const tablet = await joinAsChild(await openDevice(), parent, child)
  await tab(tablet, 'My money').click()
  await expect(tablet.getByTestId('goal')).toBeVisible()

  await goOffline(tablet)
  await tablet.reload()
  await expect(tablet.getByTestId('jars')).toContainText('Save$24.00')
  await expect(tablet.getByTestId('goal')).toContainText('$24 / $40')
  await expect(tablet.getByTestId('interest-forecast')).toContainText('+$2.40')
  await expect(tablet.getByTestId('request-status')).toContainText('You asked for $1.00')
})
