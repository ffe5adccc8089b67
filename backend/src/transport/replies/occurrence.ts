import { OCCURRENCE_STATUSES } from '@tidyjar/api/inputs/occurrence'
import { PROOF_TYPES, TASK_ICONS } from '@tidyjar/api/inputs/task'
import { z } from 'zod'
import { EXCUSE_CAUSES } from '../../domain/occurrence'

export const occurrenceReply = z
  .object({
    id: z.uuid(),
    taskId: z.uuid(),
    childId: z.uuid(),
    dueDate: z.iso.date(),
    postponedAt: z.iso.datetime().nullable().describe('When it was moved to a later day while due'),
    dueTime: z.string().nullable(),
    title: z.string(),
    notes: z.string(),
    icon: z.enum(TASK_ICONS),
    rewardCents: z.int(),
    proofType: z.enum(PROOF_TYPES),
    status: z.enum(OCCURRENCE_STATUSES),
    expiresAt: z.iso.datetime().describe('When a todo or a rejected one becomes missed'),
    closedAt: z.iso.datetime().nullable().describe('When it became missed or excused'),
    excuseCause: z.enum(EXCUSE_CAUSES).nullable(),
    proofId: z.uuid().nullable(),
    submittedAt: z.iso.datetime().nullable(),
    completedAt: z.iso.datetime().nullable(),
    arrivedLate: z.boolean(),
    rejectReason: z.string().nullable(),
    decidedBy: z.uuid().nullable(),
    decidedAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'Occurrence' })
