import type { Page } from '@playwright/test'
import { PASSWORD } from '../../../support/family'
import { getRadio } from '../controls'
import { field, text } from '../steps'
import type { TourFamily } from './family'
import type { TourScreen } from './visit'

const fillField = (name: string, value: string) => (page: Page) => field(page, name).fill(value)
const selectRadio = (name: string) => (page: Page) => getRadio(page, name).last().click()
const waitForText = (content: string | RegExp) => (page: Page) =>
  text(page, content).first().waitFor()
/** Keeps the payment app's site from being requested. */
const blockPopups = (page: Page) => page.evaluate('void (window.open = () => null)')
const disconnect = (page: Page) => page.context().setOffline(true)
const getChildId = ({ child }: TourFamily) => child.id

export const SIGNED_OUT: TourScreen[] = [
  { route: '/welcome', heading: 'Tidyjar', views: { language: [/^Language/] } },
  { route: '/sign-up', heading: 'Create your account', views: { errors: ['Create account'] } },
  { route: '/sign-in', heading: 'Welcome back' },
  {
    route: '/forgot-password',
    heading: 'Reset your password',
    views: { code: [fillField('E-mail', 'sam@tidyjar.test'), 'I already have a code'] },
  },
  { route: '/join', heading: 'Join your family', views: { scanner: ['Scan the QR code'] } },
  { route: '/privacy', heading: 'Privacy notice' },
  { route: '/+not-found', heading: 'Tidyjar' },
]

export const NEW_PARENT: TourScreen[] = [
  {
    route: '/create-family',
    heading: 'Create your family',
    views: {
      currency: [/^Currency/],
      invite: ['I have an invite'],
      created: [
        fillField('Family name', 'The Riveras'),
        'Create family',
        waitForText('Your family is ready'),
      ],
    },
  },
  { route: '/review', heading: 'Review' },
  { route: '/tasks', heading: 'Tasks' },
  { route: '/children/new', heading: 'Your consent' },
  {
    route: '/co-parent',
    heading: 'Co-parent',
    views: {
      invite: ['Invite a co-parent'],
      sent: ['Invite a co-parent', fillField('Their e-mail', 'alex@tidyjar.test'), 'Send invite'],
      offline: [waitForText('Cancel invite'), disconnect, waitForText('Offline')],
    },
  },
  // Not cached, so these show the compact and the full-size state of a failed load.
  { route: '/allowance', heading: 'Allowance and bonuses' },
  { route: '/pauses', heading: 'Pauses' },
]

export const PARENT_TASKS: TourScreen[] = [
  {
    route: '/home',
    heading: /Riveras/,
    views: {
      decline: ['Decline'],
      payout: ['Quick actions', 'Record payout'],
      actions: ['Quick actions'],
    },
  },
  {
    route: '/review',
    heading: 'Review',
    views: {
      photo: [/^Open photo/],
      reject: ['Reject'],
      praise: ['Approve with praise'],
      selection: ['Select'],
    },
  },
  { route: '/tasks', heading: 'Tasks' },
  { route: '/tasks/[id]', heading: 'Edit task', getId: ({ occurrence }) => occurrence.taskId },
  { route: '/ideas', heading: 'Ideas' },
  { route: '/week', heading: 'Week', views: { day: [/^Maya.*Thursday/] } },
  { route: '/activity', heading: 'Activity' },
  { route: '/pauses', heading: 'Pauses', views: { remove: [/^Remove pause/] } },
  { route: '/pauses/new', heading: 'New pause' },
  // Last, because its unsaved input blocks navigation.
  {
    route: '/tasks/new',
    heading: 'New task',
    views: {
      icon: [/^Icon/],
      expanded: ['Notes and checklist', 'Add a step', selectRadio('More'), 'Save task'],
      discard: ['Close'],
    },
  },
]

export const PARENT_MONEY: TourScreen[] = [
  {
    route: '/allowance',
    heading: 'Allowance and bonuses',
    views: { allowance: [/^Maya.*allowance/], bonus: [/^7-day streak/] },
  },
  {
    route: '/children/[id]',
    heading: /^Maya/,
    getId: getChildId,
    views: {
      adjustment: ['Adjust balance'],
      occurrence: [/^Tidy up/],
      question: [
        'Record payout',
        fillField('Amount', '2'),
        selectRadio('Zelle'),
        blockPopups,
        'Open Zelle',
        waitForText('Did the payment go through?'),
      ],
    },
  },
  {
    route: '/children/[id]/savings',
    heading: /savings$/,
    getId: getChildId,
    views: {
      transfer: ['Move money'],
      split: ['Change split'],
      goal: [/^Helmet/],
      interest: [/^10% a month/],
    },
  },
]

export const PARENT_SETTINGS: TourScreen[] = [
  { route: '/settings', heading: 'Settings' },
  { route: '/family', heading: 'Family' },
  { route: '/co-parent', heading: 'Co-parent' },
  {
    route: '/children/[id]/settings',
    heading: /^Maya/,
    getId: getChildId,
    views: {
      profile: [/^Name and color/],
      pin: [/^PIN/],
      delete: [/^Delete Maya/],
      code: ['Make a new code', waitForText('Copy')],
      send: ['E-mail'],
    },
  },
  { route: '/children/new', heading: 'Add a child' },
  {
    route: '/your-data',
    heading: 'Privacy and data',
    views: { family: [/^Delete family/], account: [/^Delete account/] },
  },
  {
    route: '/account',
    heading: 'Your account',
    views: { name: [/^Change name/], password: ['Change password'] },
  },
  {
    route: '/change-email',
    heading: 'Change e-mail',
    views: {
      code: [
        fillField('New e-mail', 'new@tidyjar.test'),
        fillField('Password', PASSWORD),
        'Use this e-mail',
        waitForText('Check your e-mail'),
      ],
    },
  },
  // Last, because the hand-over signs the parent out.
  {
    route: '/children/[id]',
    heading: /^Maya/,
    getId: getChildId,
    views: { 'handed over': [/^Hand this phone/, 'Hand over', 'My profile'] },
  },
  { route: '/parent-return', heading: "Back to the parent's side" },
  { route: '/parent-reset', heading: 'Reset your password' },
]

export const CHILD: TourScreen[] = [
  { route: '/my-tasks', heading: /^Hi, Maya/, views: { profile: ['My profile'] } },
  {
    route: '/my-money',
    heading: 'My money',
    views: { goal: ['Add a goal'], request: ['Never mind', 'Ask for money'] },
  },
  { route: '/bonuses', heading: 'Bonuses' },
  {
    route: '/submit/[id]',
    heading: 'Make your bed',
    getId: ({ occurrence }) => occurrence.id,
    views: { preview: ['Take photo', waitForText('Retake')], retake: ['Retake'] },
  },
  {
    route: '/share-device',
    heading: 'Share this device',
    views: { shared: ['4', '3', '2', '1', waitForText("Who's here?")] },
  },
  { route: '/profiles/new', heading: 'Join your family' },
  { route: '/profiles', heading: "Who's here?" },
  { route: '/profiles/[id]', heading: /^Maya/, getId: getChildId },
]
