import { addCoParent, makeFamily } from '../support/family'
import type { Command, CommandGenerator } from './commands/command'
import { DECISION_GENERATORS } from './commands/decisions'
import { MONEY_GENERATORS } from './commands/money'
import { CREATE_TASK, SCHEDULE_GENERATORS } from './commands/schedule'
import { ADD_STREAK_RULE, STREAK_RULE_GENERATORS } from './commands/streak-rules'
import { SUBMISSION_GENERATORS, SUBMIT, TAKE_BACK } from './commands/submissions'
import {
  compareLedgers,
  compareOccurrenceReply,
  compareOccurrences,
  compareSummaries,
} from './comparisons'
import { Device, type Reply } from './device'
import { addDays, formatLocalTime, HOUR_MS } from './model/calendar'
import { isAvailable } from './model/plan'
import { payBonuses } from './model/bonuses'
import { listActiveTasks, runSweep, setClock, startDay } from './model/days'
import { createFamily, ExpectedRefusal, type Family } from './model/state'
import { Random } from './random'
import type { SimulationServer } from './server'
import { TIME_ZONES, type Tick } from './timeline'

/** Their result depends on which days are closed, so they must not wait for a late sweep. */
const DAY_STARTING_GENERATORS = [
  TAKE_BACK,
  ...DECISION_GENERATORS,
  ...SCHEDULE_GENERATORS,
  ...STREAK_RULE_GENERATORS,
]
const GENERATORS = [...SUBMISSION_GENERATORS, ...MONEY_GENERATORS, ...DAY_STARTING_GENERATORS]

const CHILD_NAMES = ['Maya', 'Theo', 'Zoe']
const DELAY_HOURS = [0, 1, 1, 12, 24, 72, 190]

interface Request {
  generator: CommandGenerator
  command: Command
  device: Device
  idempotencyKey: string
  arrivesAt: number
  /** The server has accepted it before, and its reply was lost. */
  isRetry?: boolean
}

/** One family, on the server and in the model. All its choices come from its seed. */
export class SimulatedFamily {
  readonly trace: string[] = []
  /** One `name: outcome` for each request. */
  readonly outcomes: string[] = []
  private delayedRequests: Request[] = []
  private hasPlanChanged = false
  /** Each family favors other commands, which makes rare sequences likely in some families. */
  private readonly weights: Map<CommandGenerator, number>

  private constructor(
    readonly seed: number,
    readonly model: Family,
    private readonly random: Random,
    private readonly parents: [Device, Device],
    private readonly devicesByChildId: Map<string, Device>,
  ) {
    this.weights = new Map(
      GENERATORS.map((generator) => [
        generator,
        generator.weight * random.pickItem([0.5, 1, 1, 3]),
      ]),
    )
  }

  static async create(server: SimulationServer, seed: number, now: number) {
    const random = new Random(`family ${seed}`)
    const timeZone = random.pickItem(TIME_ZONES)
    const names = CHILD_NAMES.slice(0, random.pickItem([2, 2, 2, 3]))
    const { parent, children } = await makeFamily(server, { names, timeZone })
    const coParent = await addCoParent(server, parent)
    const members = children.map(({ id }, index) => ({ id, name: names[index]! }))
    const model = createFamily(now, timeZone, members)
    return new SimulatedFamily(
      seed,
      model,
      random,
      [new Device(server, parent), new Device(server, coParent)],
      new Map(children.map((child) => [child.id, new Device(server, child)])),
    )
  }

  async runStep(tick: Tick): Promise<void> {
    setClock(this.model, tick.now)
    if (tick.serverState === 'down') return this.queueOfflineSubmission()
    if (tick.serverState === 'unswept') return this.deliverBeforeSweep()
    if (tick.runsSweep) {
      runSweep(this.model)
      await this.compareChangedPlan()
    }
    await this.deliverRequest(this.takeNextRequest())
    await this.compareChangedPlan()
    await compareSummaries(this.model, this.parents[0])
    if (!tick.endsMonth) return
    await this.compareHistory()
    // A child without tasks would otherwise be signed out after 90 idle days.
    for (const device of this.devicesByChildId.values()) await device.fetchBody('/family')
  }

  async compareHistory(): Promise<void> {
    await compareOccurrences(this.model, this.parents[0], '2000-01-01')
    await compareLedgers(this.model, this.parents[0])
  }

  /** Also runs when an occurrence is due whose id the model lacks, which is about weekly. */
  private async compareChangedPlan(): Promise<void> {
    const { model } = this
    const isIdMissing = model.occurrences.some(
      (occurrence) =>
        !occurrence.id && occurrence.state.status === 'todo' && isAvailable(model, occurrence),
    )
    if (!this.hasPlanChanged && !isIdMissing) return
    await compareOccurrences(model, this.parents[0], addDays(model.today, -8))
    this.hasPlanChanged = false
  }

  private createRequest(generator: CommandGenerator): Request | undefined {
    const command = generator.generateCommand(this.model, this.random)
    if (!command) return undefined
    const device = command.child
      ? this.devicesByChildId.get(command.child.id)!
      : this.parents[this.random.drawBoolean(0.8) ? 0 : 1]
    const idempotencyKey = crypto.randomUUID()
    return { generator, command, device, idempotencyKey, arrivesAt: this.model.now }
  }

  private queueOfflineSubmission(): void {
    this.addTrace('the server is down')
    const request = this.createRequest(SUBMIT)
    if (request) this.delayedRequests.push(request)
  }

  /** Reads may be outdated until the sweep has run, so the next step compares the totals. */
  private async deliverBeforeSweep(): Promise<void> {
    this.addTrace('the sweep is late')
    const request = this.takeNextRequest()
    if (DAY_STARTING_GENERATORS.includes(request.generator)) startDay(this.model)
    await this.deliverRequest(request)
  }

  private delayRequest(request: Request): void {
    const arrivesAt = this.model.now + this.random.pickItem(DELAY_HOURS) * HOUR_MS
    this.delayedRequests.push({ ...request, arrivesAt })
  }

  private pickGenerator(): CommandGenerator {
    if (listActiveTasks(this.model).length === 0) return CREATE_TASK
    if (this.model.streakRules.length === 0) return ADD_STREAK_RULE
    return this.random.pickWeighted(GENERATORS, (generator) => this.weights.get(generator)!)
  }

  private takeNextRequest(): Request {
    const dueIndex = this.delayedRequests.findIndex(({ arrivesAt }) => arrivesAt <= this.model.now)
    if (dueIndex !== -1 && this.random.drawBoolean(0.7))
      return this.delayedRequests.splice(dueIndex, 1)[0]!
    for (;;) {
      const request = this.createRequest(this.pickGenerator())
      if (!request) continue
      if (!this.random.drawBoolean(request.generator.delayProbability ?? 0)) return request
      this.delayRequest(request)
    }
  }

  /** Sometimes adds a simultaneous copy: from the other parent, or a retry with the same key. */
  private addConcurrentRequest(request: Request): Request[] {
    if (request.isRetry || request.command.method !== 'POST') return [request]
    if (this.random.drawBoolean(0.04)) return [request, request]
    if (!request.generator.allowsRace || !this.random.drawBoolean(0.06)) return [request]
    const device = this.parents.find((parent) => parent !== request.device)!
    return [request, { ...request, device, idempotencyKey: crypto.randomUUID() }]
  }

  private async deliverRequest(request: Request): Promise<void> {
    const { generator, command } = request
    const requests = this.addConcurrentRequest(request)
    const isDuplicate = requests[1] === request
    const replies = await Promise.all(requests.map(sendRequest))
    replies.sort((first, second) => first.status - second.status)

    const outcomes = [request.isRetry ? 'accepted again' : this.applyCommand(command, replies[0]!)]
    if (replies[1])
      outcomes.push(isDuplicate ? outcomes[0]! : this.applyCommand(command, replies[1]))
    this.outcomes.push(...outcomes.map((outcome) => `${generator.name}: ${outcome}`))
    const sender = command.child?.name ?? 'parent'
    const body = JSON.stringify(command.body ?? {})
    this.addTrace(
      `${sender}: ${generator.name} ${command.subject} ${body} -> ${outcomes.join('; ')}`,
    )

    replies.forEach((reply, index) => checkReplyStatus(reply, outcomes[index]!))
    if (outcomes[0] !== 'accepted') return
    if (command.occurrence && this.model.occurrences.includes(command.occurrence))
      compareOccurrenceReply(command.occurrence, replies[0]!.body)
    if (generator.changesPlan) this.hasPlanChanged = true
    const isReplyLost = requests.length === 1 && this.random.drawBoolean(0.05)
    if (isReplyLost && command.method === 'POST') this.delayRequest({ ...request, isRetry: true })
  }

  /** Returns the outcome that the model expects. */
  private applyCommand(command: Command, reply: Reply): string {
    try {
      command.applyToModel(reply.body.id)
    } catch (error) {
      if (error instanceof ExpectedRefusal) return `refused (${error.message})`
      throw error
    }
    for (const child of this.model.children) payBonuses(this.model, child)
    return 'accepted'
  }

  private addTrace(text: string): void {
    const { now, timeZone, children } = this.model
    const namedText = children.reduce((line, { id, name }) => line.replaceAll(id, name), text)
    this.trace.push(`${formatLocalTime(now, timeZone)} ${namedText.replaceAll('"', '')}`)
  }
}

function sendRequest({ device, command, idempotencyKey }: Request): Promise<Reply> {
  const { method, path, body } = command
  const headers = method === 'POST' ? { 'idempotency-key': idempotencyKey } : undefined
  return device.sendRequest(method, path, body, headers)
}

function checkReplyStatus({ status, body }: Reply, expectedOutcome: string): void {
  const expectedStatuses = expectedOutcome.startsWith('refused') ? [404, 409, 422] : [200, 201, 204]
  if (!expectedStatuses.includes(status))
    throw new Error(
      `Mismatch in the outcome\n  model:  ${expectedOutcome}\n  server: ${status} ${body.code ?? body.status ?? ''}`,
    )
}
