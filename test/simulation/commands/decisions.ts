import { payBonuses } from '../model/bonuses'
import { addDays } from '../model/calendar'
import { isUnfinished } from '../model/deadlines'
import {
  approveSubmission,
  excuseOccurrence,
  isAwaitingReview,
  markDone,
  payReward,
  rejectSubmission,
  undoDecision,
} from '../model/decisions'
import { refuseUnless, type Family, type Occurrence } from '../model/state'
import type { Random } from '../random'
import {
  createOccurrenceRequest,
  describeOccurrence,
  formatInstant,
  pickOccurrence,
  type CommandGenerator,
} from './command'

function isSubmitted({ state }: Occurrence): boolean {
  return state.status === 'submitted'
}

function pickUnfinished(family: Family, random: Random): Occurrence | undefined {
  const lastDay = addDays(family.today, random.pickItem([-1, 0, 0, 0, 2]))
  return pickOccurrence(
    family,
    random,
    (occurrence) => occurrence.child && occurrence.dueDate <= lastDay && isUnfinished(occurrence),
  )
}

// A delayed decision stands for a parent who acts on an outdated list.
const DELIVERY = { delayProbability: 0.1, allowsRace: true }

export const DECISION_GENERATORS: CommandGenerator[] = [
  {
    name: 'approve',
    weight: 20,
    ...DELIVERY,
    generateCommand(family, random) {
      const occurrence = pickOccurrence(family, random, isSubmitted)
      if (!occurrence) return undefined
      const submittedAt = occurrence.state.submittedAt!
      return {
        ...createOccurrenceRequest(occurrence, 'approve'),
        body: { submittedAt: formatInstant(submittedAt) },
        applyToModel: () => approveSubmission(family, occurrence, submittedAt),
      }
    },
  },
  {
    name: 'approve all',
    weight: 10,
    ...DELIVERY,
    generateCommand(family) {
      const items = family.occurrences
        .filter(isSubmitted)
        .map((occurrence) => ({ occurrence, submittedAt: occurrence.state.submittedAt! }))
      if (items.length === 0) return undefined
      return {
        subject: items.map(({ occurrence }) => describeOccurrence(occurrence)).join(', '),
        method: 'POST',
        path: '/reviews/approve',
        body: {
          items: items.map(({ occurrence, submittedAt }) => ({
            id: occurrence.id,
            submittedAt: formatInstant(submittedAt),
          })),
        },
        applyToModel() {
          refuseUnless(
            items.some(
              ({ occurrence }) => occurrence.child && family.occurrences.includes(occurrence),
            ),
            'every item was given back or removed',
          )
          for (const { occurrence, submittedAt } of items) {
            if (!isAwaitingReview(occurrence, submittedAt)) continue
            payReward(family, occurrence)
            payBonuses(family, occurrence.child!)
          }
        },
      }
    },
  },
  {
    name: 'reject',
    weight: 6,
    ...DELIVERY,
    generateCommand(family, random) {
      const occurrence = pickOccurrence(family, random, isSubmitted)
      if (!occurrence) return undefined
      const submittedAt = occurrence.state.submittedAt!
      return {
        ...createOccurrenceRequest(occurrence, 'reject'),
        body: { reason: 'Not finished', submittedAt: formatInstant(submittedAt) },
        applyToModel: () => rejectSubmission(family, occurrence, submittedAt),
      }
    },
  },
  {
    name: 'mark done',
    weight: 12,
    ...DELIVERY,
    generateCommand(family, random) {
      const occurrence = pickUnfinished(family, random)
      if (!occurrence) return undefined
      return {
        ...createOccurrenceRequest(occurrence, 'mark-done'),
        applyToModel: () => markDone(family, occurrence),
      }
    },
  },
  {
    name: 'excuse',
    weight: 3,
    ...DELIVERY,
    generateCommand(family, random) {
      const occurrence = pickUnfinished(family, random)
      if (!occurrence) return undefined
      return {
        ...createOccurrenceRequest(occurrence, 'excuse'),
        applyToModel: () => excuseOccurrence(family, occurrence),
      }
    },
  },
  {
    name: 'undo',
    weight: 7,
    ...DELIVERY,
    generateCommand(family, random) {
      const occurrence = pickOccurrence(family, random, ({ state }) => state.decision)
      if (!occurrence) return undefined
      const { decidedAt } = occurrence.state.decision!
      const unlessBonusLost = random.drawBoolean(0.2)
      return {
        ...createOccurrenceRequest(occurrence, 'undo'),
        body: { decidedAt: formatInstant(decidedAt), unlessBonusLost },
        applyToModel: () => undoDecision(family, occurrence, { decidedAt, unlessBonusLost }),
      }
    },
  },
]
