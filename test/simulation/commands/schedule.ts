import { addDays, getLaterDay, getMonthDay } from '../model/calendar'
import { addPause, changeTimeZone, listActiveTasks, removePause } from '../model/days'
import { replanTask } from '../model/plan'
import { hasDaysLeft } from '../model/schedule'
import type { Family, PauseFields, Task, TaskFields } from '../model/state'
import type { Random } from '../random'
import { TIME_ZONES } from '../timeline'
import type { CommandGenerator } from './command'

const MAX_ACTIVE_TASK_COUNT = 3
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7]

function pickChildIds(family: Family, random: Random, assignment: Task['assignment']): string[] {
  return random.pickSubset(family.children, assignment === 'rotate' ? 2 : 1).map(({ id }) => id)
}

function drawReward(random: Random): number {
  return random.drawBoolean(0.05) ? 0 : random.drawInteger(1, 500)
}

function drawTaskFields(family: Family, random: Random): TaskFields {
  const recurrence = random.pickItem([
    ...(['daily', 'daily', 'weekdays', 'weekdays'] as const),
    ...(family.tasks.length > 0 ? (['once', 'once', 'monthly'] as const) : []),
  ])
  const isOnce = recurrence === 'once'
  const assignment = random.pickItem(['each', 'each', 'claim', isOnce ? 'each' : 'rotate'] as const)
  const startDate = addDays(family.today, random.pickItem([0, 0, 1, 3]))
  const hasEndDate = !isOnce && random.drawBoolean(0.4)
  return {
    title: `task-${family.tasks.length + 1}`,
    rewardCents: drawReward(random),
    childIds: pickChildIds(family, random, assignment),
    assignment,
    recurrence,
    weekdays: random.pickSubset(WEEKDAYS, 1),
    intervalWeeks: random.pickItem([1, 1, 2, 3]),
    monthDay: random.pickItem([31, getMonthDay(addDays(startDate, 2))]),
    startDate,
    endDate: hasEndDate ? addDays(startDate, random.drawInteger(2, 30)) : null,
    allowEarly: recurrence !== 'daily' && random.drawBoolean(0.3),
    autoApprove: random.drawBoolean(0.35),
    archived: false,
  }
}

function drawTaskPatch(family: Family, random: Random, task: Task): Partial<TaskFields> {
  if (task.archived) return { archived: false }
  const laterDay = addDays(family.today, random.drawInteger(0, 4))
  return random.pickItem<Partial<TaskFields>>([
    { archived: true },
    { rewardCents: drawReward(random) },
    { childIds: pickChildIds(family, random, task.assignment) },
    task.recurrence === 'weekdays'
      ? { weekdays: random.pickSubset(WEEKDAYS, 1) }
      : { autoApprove: !task.autoApprove },
    task.recurrence === 'once'
      ? { startDate: laterDay }
      : { endDate: task.endDate ? null : getLaterDay(laterDay, task.startDate) },
  ])
}

function drawPauseFields(family: Family, random: Random): PauseFields {
  const from = addDays(family.today, random.drawInteger(-4, 4))
  const to = addDays(from, random.pickItem([0, 0, 1, 2, 5]))
  const repeatWeeks = random.pickItem([null, null, null, 1, 2])
  const hasLastDay = repeatWeeks && random.drawBoolean(0.7)
  const repeatUntil = hasLastDay ? addDays(to, random.drawInteger(0, 30)) : null
  return { from, to, repeatWeeks, repeatUntil, pausesAllowance: random.drawBoolean(0.5) }
}

export const CREATE_TASK: CommandGenerator = {
  name: 'create task',
  weight: 1.5,
  changesPlan: true,
  generateCommand(family, random) {
    if (listActiveTasks(family).length >= MAX_ACTIVE_TASK_COUNT) return undefined
    const fields = drawTaskFields(family, random)
    return {
      subject: fields.title,
      method: 'POST',
      path: '/tasks',
      body: { ...fields, proofType: 'none' },
      applyToModel(id) {
        const task = { ...fields, id, createdAt: family.now }
        family.tasks.push(task)
        replanTask(family, task)
      },
    }
  },
}

export const SCHEDULE_GENERATORS: CommandGenerator[] = [
  CREATE_TASK,
  {
    name: 'edit task',
    weight: 4,
    changesPlan: true,
    generateCommand(family, random) {
      const canReactivate = listActiveTasks(family).length < MAX_ACTIVE_TASK_COUNT
      const candidates = family.tasks.filter(
        (task) =>
          hasDaysLeft(task, family.today) ||
          (canReactivate && family.tasks.slice(-3).includes(task)),
      )
      if (candidates.length === 0) return undefined
      const task = random.pickItem(candidates)
      const patch = drawTaskPatch(family, random, task)
      return {
        subject: task.title,
        method: 'PATCH',
        path: `/tasks/${task.id}`,
        body: patch,
        applyToModel: () => replanTask(family, Object.assign(task, patch)),
      }
    },
  },
  {
    name: 'add pause',
    weight: 1.5,
    changesPlan: true,
    generateCommand(family, random) {
      const child = random.drawBoolean(0.75) ? random.pickItem(family.children) : undefined
      const fields = drawPauseFields(family, random)
      return {
        subject: child?.name ?? 'family',
        method: 'POST',
        path: child ? `/children/${child.id}/pauses` : '/family/pauses',
        body: fields,
        applyToModel: (id) => addPause(family, { ...fields, id, child }),
      }
    },
  },
  {
    name: 'remove pause',
    weight: 1,
    changesPlan: true,
    generateCommand(family, random) {
      if (family.pauses.length === 0) return undefined
      const pause = random.pickItem(family.pauses.slice(-2))
      return {
        subject: `${pause.child?.name ?? 'family'} ${pause.from} to ${pause.to}`,
        method: 'DELETE',
        path: `/pauses/${pause.id}`,
        applyToModel: () => removePause(family, pause),
      }
    },
  },
  {
    name: 'change time zone',
    weight: 0.6,
    changesPlan: true,
    generateCommand(family, random) {
      const timeZone = random.pickItem(TIME_ZONES.filter((zone) => zone !== family.timeZone))
      return {
        subject: `from ${family.timeZone}`,
        method: 'PATCH',
        path: '/family',
        body: { timeZone },
        applyToModel: () => changeTimeZone(family, timeZone),
      }
    },
  },
]
