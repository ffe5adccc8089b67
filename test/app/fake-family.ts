import type { Schemas } from '@tidyjar/api'
import { CHILD_ID } from './fake-sign-in'

export const PARENT_ID = 'sam'

const child: Schemas['Child'] = {
  id: CHILD_ID,
  familyId: 'family',
  displayName: 'Maya',
  avatarColor: '#7443e0',
  hasPin: false,
  balanceCents: 1250,
  jars: null,
  savePercent: 0,
  givePercent: 0,
  payoutRequest: null,
  currentStreak: 0,
  bestStreak: 0,
  streakOpenDay: null,
  deviceIds: [],
  active: true,
  pendingReviews: 0,
  dueToday: 0,
  doneToday: 0,
}

export const FAMILY: Schemas['Family'] = {
  id: 'family',
  name: 'The Riveras',
  currency: 'USD',
  timeZone: 'America/New_York',
  ownerParentId: PARENT_ID,
  consentedAt: '2027-01-01T12:00:00Z',
  mediaRetentionDays: 30,
  createdAt: '2027-01-01T12:00:00Z',
  today: '2027-01-04',
  days: [{ day: '2027-01-04', endsAt: '2027-01-05T05:00:00Z' }],
  children: [child],
}

/** The response bodies that no test changes, by path. */
export const STATIC_RESPONSES: Record<string, unknown> = {
  '/family': FAMILY,
  '/me': { id: PARENT_ID, displayName: 'Sam', email: 'sam@tidyjar.test', language: 'en' },
  '/pauses': { items: [], nextCursor: null },
  '/reviews': { items: [], total: 0, nextCursor: null },
  '/tasks': { items: [], nextCursor: null },
}
