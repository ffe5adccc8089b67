import { Logger, run, type Runner, type Task } from 'graphile-worker'
import { createContext, type Runtime } from '../service/context'
import { deliverMail } from '../service/mail'
import { sweep } from './sweep'

// One attempt each: the next minute's run picks up whatever this one left.
const CRONTAB = `
* * * * * sweep ?max=1&jobKey=sweep&priority=-1
* * * * * deliver_mail ?max=1&jobKey=deliver_mail
`

export async function startWorker(runtime: Runtime): Promise<Runner> {
  let isSweeping = false

  // Overlapping sweeps wait for the same locks, and would leave requests no pooled connection.
  async function sweepUnlessRunning(): Promise<void> {
    if (isSweeping) return
    isSweeping = true
    try {
      await sweep(runtime)
    } finally {
      isSweeping = false
    }
  }

  const taskList: Record<string, Task> = {
    sweep: sweepUnlessRunning,
    deliver_mail: () => deliverMail(createContext(runtime)),
  }
  const runner = await run({
    pgPool: runtime.database.pool,
    taskList,
    crontab: CRONTAB,
    concurrency: 3,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) =>
        runtime.logger[String(level) === 'error' ? 'error' : 'debug'](message),
    ),
  })
  // Catch up after an outage without waiting for the next minute.
  await runner.addJob('sweep', {}, { maxAttempts: 1, jobKey: 'sweep' })
  return runner
}
