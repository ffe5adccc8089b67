import { addDays } from '../model/calendar'
import { hasTimeLeft } from '../model/deadlines'
import { isAvailable, listChildren } from '../model/plan'
import type { Family, Occurrence } from '../model/state'
import { claimJob, giveBackJob, submitOccurrence, takeBackSubmission } from '../model/submissions'
import type { Random } from '../random'
import { REQUEST_LATENCY_MS } from '../timeline'
import {
  createOccurrenceRequest,
  formatInstant,
  pickOccurrence,
  type Command,
  type CommandGenerator,
} from './command'

function createSubmission(family: Family, random: Random, occurrence: Occurrence): Command {
  const child = occurrence.child ?? random.pickItem(listChildren(family, occurrence.task))
  const completion = {
    completedAt: family.now - REQUEST_LATENCY_MS,
    wasAvailable: isAvailable(family, occurrence),
  }
  return {
    ...createOccurrenceRequest(occurrence, 'submit'),
    child,
    body: { completedAt: formatInstant(completion.completedAt) },
    applyToModel: () => submitOccurrence(family, occurrence, child, completion),
  }
}

export const SUBMIT: CommandGenerator = {
  name: 'submit',
  weight: 60,
  delayProbability: 0.15,
  generateCommand(family, random) {
    const occurrence = pickOccurrence(
      family,
      random,
      (candidate) => hasTimeLeft(family, candidate) && isAvailable(family, candidate),
    )
    return occurrence && createSubmission(family, random, occurrence)
  },
}

export const TAKE_BACK: CommandGenerator = {
  name: 'take back',
  weight: 3,
  generateCommand(family, random) {
    const occurrence = pickOccurrence(family, random, ({ state }) => state.status === 'submitted')
    if (!occurrence) return undefined
    return {
      ...createOccurrenceRequest(occurrence, 'take-back'),
      child: occurrence.child,
      applyToModel: () => takeBackSubmission(family, occurrence),
    }
  },
}

export const SUBMISSION_GENERATORS: CommandGenerator[] = [
  SUBMIT,
  {
    name: 'submit in any state',
    weight: 2,
    generateCommand(family, random) {
      const tomorrow = addDays(family.today, 1)
      const occurrence = pickOccurrence(family, random, ({ dueDate }) => dueDate <= tomorrow)
      return occurrence && createSubmission(family, random, occurrence)
    },
  },
  {
    name: 'claim job',
    weight: 20,
    delayProbability: 0.15,
    generateCommand(family, random) {
      const job = pickOccurrence(
        family,
        random,
        (candidate) =>
          !candidate.child && candidate.state.status === 'todo' && isAvailable(family, candidate),
      )
      if (!job) return undefined
      const child = random.pickItem(family.children)
      return {
        ...createOccurrenceRequest(job, 'claim'),
        child,
        applyToModel: () => claimJob(family, job, child),
      }
    },
  },
  {
    name: 'give back job',
    weight: 20,
    changesPlan: true,
    generateCommand(family, random) {
      const job = pickOccurrence(
        family,
        random,
        (candidate) =>
          candidate.task.assignment === 'claim' &&
          candidate.child &&
          hasTimeLeft(family, candidate),
      )
      if (!job) return undefined
      return {
        ...createOccurrenceRequest(job, 'give-back'),
        child: job.child,
        applyToModel: () => giveBackJob(family, job),
      }
    },
  },
]
