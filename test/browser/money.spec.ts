import type { Page } from '@playwright/test'
import { ledgerOf } from '../support/chores'
import { makeFamily } from '../support/family'
import { giveMoney } from '../support/money'
import { expect, test } from './support/fixtures'
import { button, field, joinAsChild, signInAsParent, tab, text } from './support/steps'

const QUESTION = 'Did the payment go through?'

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true })

async function quickAction(page: Page, name: string) {
  await button(page, 'Quick actions').click()
  await button(page, name).click()
}

/** Gives the addresses that the page tries to open. No window really opens. */
async function catchWindows(page: Page, { blocked = false } = {}) {
  const opened: string[] = []
  await page.exposeFunction('noteOpened', (url: string) => opened.push(url))
  await page.addInitScript(`window.open = (url) => (noteOpened(url), ${blocked ? 'null' : '{}'})`)
  return opened
}

test('check 7: a weekly allowance appears on Monday at 00:05', async ({ openDevice, server }) => {
  const { parent, child } = await makeFamily(server)
  const page = await signInAsParent(await openDevice(), parent)
  await page.goto('/allowance')
  await button(page, /Maya's allowance/).click()
  await button(page, '5').click()
  await radio(page, 'Monthly').click()
  await field(page, 'Day of the month (1 to 28)').fill('29')
  await button(page, 'Save allowance').click()
  await expect(page.getByRole('alert')).toContainText('from 1 to 28')
  await radio(page, 'Weekly').click()
  await radio(page, 'Monday').click()
  await button(page, 'Save allowance').click()
  await expect(button(page, /\$5\.00 every Monday.*Next: Mon, Jan 11/)).toBeVisible()

  await server.goTo('2027-01-11', '00:05')
  const tablet = await joinAsChild(
    await openDevice({ timezoneId: 'Pacific/Honolulu' }),
    parent,
    child,
  )
  await tab(tablet, 'My money').click()
  await expect(tablet.getByTestId('balance')).toHaveText('$5.00')
  await expect(tablet.getByTestId('ledger-entry')).toHaveText([/Allowance\+\$5\.00/])
  await expect(text(tablet, 'Today')).toBeVisible()
  await expect(text(tablet, 'Mon, Jan 18')).toBeVisible()
  await expect(tablet.locator('canvas')).toBeVisible()
  await expect(tablet.getByTestId('earned')).toHaveText('Earned this week$5.00')
  await radio(tablet, 'Week of Jan 4: $0.00').click()
  await expect(tablet.getByTestId('earned')).toHaveText('Earned last week$0.00')
})

test('check 9: a Venmo payout is written after a yes, and the question survives a restart', async ({
  openDevice,
  server,
}) => {
  const { parent, child } = await makeFamily(server)
  await giveMoney(parent, child, 1000)
  const page = await openDevice()
  const opened = await catchWindows(page)
  await signInAsParent(page, parent)
  await quickAction(page, 'Record payout')
  await radio(page, 'Venmo').click()
  await field(page, 'Venmo username (optional)').fill('@maya-r')
  for (const [typed, problem] of [
    ['1,234', 'Do you mean 1234 or 1.23?'],
    ['0', 'above zero'],
    ['510.01', 'The most is $510.00'],
    ['', 'Enter an amount.'],
  ] as const) {
    await field(page, 'Amount').fill(typed)
    await field(page, 'Amount').press('Enter')
    await expect(page.getByRole('alert')).toContainText(problem)
  }
  await button(page, '4').click()
  await page.keyboard.type(',00')
  await expect(field(page, 'Amount')).toHaveValue('4,00')
  await expect(text(page, '$6.00 left after this')).toBeVisible()
  await button(page, 'Open Venmo').click()
  await expect(text(page, QUESTION)).toBeVisible()
  await expect
    .poll(() => opened)
    .toEqual([
      'https://venmo.com/maya-r?txn=pay&audience=private&amount=4.00&note=Tidyjar%20payout',
    ])
  expect(await ledgerOf(child)).toHaveLength(1)

  await page.reload()
  await expect(text(page, QUESTION)).toBeVisible()
  await button(page, 'Yes, record it').click()
  await expect(text(page, '$4.00 paid to Maya')).toBeVisible()
  await expect(button(page, /Maya.*\$6\.00/)).toBeVisible()
  expect(await ledgerOf(child)).toMatchObject([{ amountCents: -400, method: 'venmo' }, {}])

  await quickAction(page, 'Record payout')
  await radio(page, 'Venmo').click()
  await expect(field(page, 'Venmo username (optional)')).toHaveValue('@maya-r')
})

test('a no writes nothing, and a payment that the balance no longer covers becomes an advance', async ({
  openDevice,
  server,
}) => {
  const { parent, child } = await makeFamily(server)
  await giveMoney(parent, child, 500)
  const page = await openDevice()
  await catchWindows(page, { blocked: true })
  await signInAsParent(page, parent)
  await quickAction(page, 'Record payout')
  await button(page, 'Pay all').click()
  await radio(page, 'Zelle').click()
  await button(page, 'Open Zelle').click()
  await expect(text(page, /Your browser blocked the Zelle window/)).toBeVisible()
  await button(page, "No, it didn't").click()

  await button(page, 'Open Zelle').click()
  await expect(text(page, QUESTION)).toBeVisible()
  await parent.post('/payouts', { childId: child.id, amountCents: 300, method: 'cash' })
  await button(page, 'Yes, record it').click()
  await expect(page.getByRole('alert')).toContainText('The balance is only $2.00')
  await button(page, 'Record it as an advance').click()
  await expect(button(page, /Maya.*-\$3\.00/)).toBeVisible()
  expect(await ledgerOf(child)).toHaveLength(3)
})

test('an adjustment needs a reason and outlives a lost reply; a cash advance asks first', async ({
  openDevice,
  server,
}) => {
  const { parent, children } = await makeFamily(server, { names: ['Maya', 'Theo'] })
  const page = await signInAsParent(
    await openDevice({ viewport: { width: 320, height: 568 } }),
    parent,
  )
  async function adjust() {
    await quickAction(page, 'Adjust balance')
    await radio(page, 'Theo').click()
    await field(page, 'Amount').fill(' $3.80 ')
    await button(page, 'Save adjustment').click()
    await expect(page.getByRole('alert')).toHaveText('Fill this in.')
    await field(page, 'Reason').fill('Tooth fairy')
    await button(page, 'Save adjustment').click()
  }
  await page.route('**/api/adjustments', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  })
  const lostReply = page.waitForEvent('requestfailed', (request) => request.method() === 'POST')
  await adjust()
  await lostReply
  await page.reload()
  await adjust()
  await expect(text(page, '$3.80 added for Theo')).toBeVisible()

  await quickAction(page, 'Record payout')
  await radio(page, 'Theo').click()
  await button(page, '5').click()
  await button(page, 'Record cash payout').click()
  await button(page, 'Pay as an advance').click()
  await expect(button(page, /Theo.*-\$1\.20/)).toBeVisible()
  expect(await ledgerOf(children[1]!)).toMatchObject([
    { amountCents: -500, method: 'cash' },
    { amountCents: 380, note: 'Tooth fairy' },
  ])
})

test("My money pages through the ledger, and works where the chart can't load", async ({
  openDevice,
  server,
}) => {
  const { parent, child } = await makeFamily(server)
  for (let gift = 1; gift <= 52; gift++) await giveMoney(parent, child, 100, `Gift ${gift}`)
  await parent.post('/payouts', { childId: child.id, amountCents: 400, method: 'venmo' })
  const page = await openDevice()
  await page.addInitScript('HTMLCanvasElement.prototype.getContext = () => null')
  await joinAsChild(page, parent, child)
  await tab(page, 'My money').click()
  await expect(page.getByTestId('ledger-entry').first()).toHaveText(/Paid with Venmo-\$4\.00/)
  await radio(page, 'Week of Dec 21: $0.00').click()
  await expect(page.getByTestId('earned')).toHaveText('Week of Dec 21$0.00')
  await expect(async () => {
    await page.mouse.wheel(0, 2000)
    expect(await text(page, 'Gift 1').count()).toBe(1)
  }).toPass()
})
