import { fireEvent, render, screen } from '@testing-library/react-native'
import { openURL } from 'expo-linking'
import { Platform } from 'react-native'
import { currentMember } from '@/shared/api/session'
import { createFormat, FormatContext } from '@/shared/lib/format'
import { openQuestion, restoreQuestion } from '../model/payout-question'
import { startPayment } from '../model/start-payment'
import { OpenPayoutQuestion } from './open-payout-question'

const mockRecord = jest.fn()
jest.mock('expo-linking', () => ({ openURL: jest.fn() }))
jest.mock('@/entities/family', () => ({
  useFamily: () => ({ children: [{ id: 'maya', displayName: 'Maya' }] }),
}))
jest.mock('@/entities/ledger', () => ({ useRecordPayout: () => ({ mutate: mockRecord }) }))

const isIos = Platform.OS === 'ios'
const PAYMENT = {
  childId: 'maya',
  amountCents: 400,
  method: 'venmo',
  advance: false,
  handle: '',
} as const
const VENMO = 'venmo://paycharge?txn=pay&audience=private'
const NOTE = 'note=Tidyjar%20payout'
const UPI = isIos ? 'gpay://upi/pay' : 'upi://pay'

beforeEach(() => {
  jest.mocked(openURL).mockReset().mockResolvedValue(true)
  currentMember.set({ role: 'parent', memberId: 'sam' })
})

test.each([
  ['venmo', 'USD', '@maya-r', `${VENMO}&recipients=maya-r&amount=4.00&${NOTE}`],
  [
    'venmo',
    'USD',
    'https://venmo.com/u/maya-r?x=1',
    `${VENMO}&recipients=maya-r&amount=4.00&${NOTE}`,
  ],
  ['venmo', 'USD', 'a&amount=99', `${VENMO}&recipients=a%26amount%3D99&amount=4.00&${NOTE}`],
  ['venmo', 'JPY', '', `${VENMO}&${NOTE}`],
  ['zelle', 'USD', 'maya@tidyjar.test', 'https://www.zelle.com/get-started'],
  ['googlepay', 'INR', 'maya@bank', `${UPI}?pa=maya%40bank&am=4.00&cu=INR`],
  ['googlepay', 'INR', '', UPI],
  ['googlepay', 'USD', 'maya@bank', UPI],
] as const)('%s in %s to %j opens its link', async (method, currency, handle, link) => {
  await startPayment({ ...PAYMENT, method, handle }, currency)
  expect(jest.mocked(openURL).mock.calls).toEqual([[link]])
})

test('the question is saved before the other app opens, and only for the parent who paid', async () => {
  await new Promise((opened) => {
    // The phone closes this app, so the call never returns.
    jest.mocked(openURL).mockImplementation(() => new Promise(() => opened(true)))
    void startPayment({ ...PAYMENT, amountCents: 725 }, 'USD')
  })
  currentMember.set({ role: 'parent', memberId: 'alex' })
  await restoreQuestion()
  expect(openQuestion.get()).toBeNull()
  currentMember.set({ role: 'parent', memberId: 'sam' })
  await restoreQuestion()
  expect(openQuestion.get()).toMatchObject({ amountCents: 725 })
})

test("the child's payment handle is not stored with the question", async () => {
  await startPayment({ ...PAYMENT, handle: '@maya-r' }, 'USD')
  expect(openQuestion.get()).toMatchObject({ handle: '@maya-r' })
  await restoreQuestion()
  expect(openQuestion.get()).toMatchObject({ handle: '' })
})

test('a missing app offers its store page and cash, and the payment can still be confirmed', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No app for this link'))
  await startPayment(PAYMENT, 'USD')
  render(
    <FormatContext value={createFormat('USD', 'America/New_York', '2027-01-04')}>
      <OpenPayoutQuestion />
    </FormatContext>,
  )
  expect(await screen.findByText(/Venmo isn't on this device/)).toBeTruthy()

  fireEvent.press(screen.getByRole('button', { name: /^Get it on/ }))
  expect(openURL).toHaveBeenLastCalledWith(
    isIos
      ? 'https://apps.apple.com/app/id351727428'
      : 'https://play.google.com/store/apps/details?id=com.venmo',
  )
  expect(mockRecord).not.toHaveBeenCalled()

  fireEvent.press(screen.getByRole('button', { name: 'I paid in cash instead' }))
  fireEvent.press(screen.getByRole('button', { name: 'Yes, record it' }))
  const { key } = openQuestion.get()!
  expect(mockRecord.mock.calls.map(([payout]) => payout)).toMatchObject([
    { key, amountCents: 400, method: 'cash' },
    { key, amountCents: 400, method: 'venmo' },
  ])
})
