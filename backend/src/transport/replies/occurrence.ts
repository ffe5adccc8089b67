import { OCCURRENCE_STATUSES } from '@tidyjar/api/inputs/occurrence'
import { ASSIGNMENTS, PROOF_TYPES, TASK_ICONS } from '@tidyjar/api/inputs/task'
import { z } from 'zod'
import { EXCUSE_CAUSES } from '../../domain/occurrence'

export const occurrenceReply = z
  .object({
    id: z.uuid(),
    taskId: z.uuid(),
    childId: z.uuid().describe('For an unclaimed job, the child in whose list it appears'),
    assignment: z.enum(ASSIGNMENTS),
    claimedAt: z.iso.datetime().nullable().describe('When the child claimed this extra job'),
    dueDate: z.iso.date(),
    availableFrom: z.iso.date().describe('The first day on which it can be submitted'),
    postponedAt: z.iso
      .datetime()
      .nullable()
      .describe('When an edit or a zone change moved its day while it was available'),
    dueTime: z.string().nullable(),
    title: z.string(),
    notes: z.string(),
    checklist: z.array(z.string()),
    icon: z.enum(TASK_ICONS),
    rewardCents: z.int(),
    proofType: z.enum(PROOF_TYPES),
    autoApprove: z.boolean(),
    status: z.enum(OCCURRENCE_STATUSES),
    expiresAt: z.iso.datetime().describe('When a todo or a rejected one becomes missed'),
    closedAt: z.iso.datetime().nullable().describe('When it became missed or excused'),
    excuseCause: z.enum(EXCUSE_CAUSES).nullable(),
    proofId: z.uuid().nullable(),
    submittedAt: z.iso.datetime().nullable(),
    completedAt: z.iso.datetime().nullable(),
    arrivedLate: z.boolean(),
    samePhoto: z.boolean().describe('The photo is the same as one that was sent before'),
    takenBackAt: z.iso.datetime().nullable().describe('When a submission was last taken back'),
    rejectReason: z.string().nullable(),
    praise: z.string().nullable(),
    decidedBy: z.uuid().nullable(),
    decidedAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'Occurrence' })
