import { findParentByEmail } from '@tidyjar/backend/repository/parents'
import { after, dayAt, instantAt, shiftDay, zoneName, type WallTime } from '@tidyjar/dates'
import type { DevServer } from '../server/dev-server'
import { createHousehold } from './household'
import { DEMO_PARENT } from './logins'
import { createMoneyRules, recordCashPayout } from './money'
import { approveAll, submitDueTasks } from './submissions'
import { createTasks } from './tasks'

const HISTORY_DAYS = 42
const PHOTO_DAYS = 4

/** Lives six weeks as a family would, through the real API, and then puts the clock back. */
export async function seedDemoFamily(server: Omit<DevServer, 'stop'>): Promise<void> {
  const { database, clock } = server.runtime
  if (await findParentByEmail(database, DEMO_PARENT.email)) return

  const offsetMs = clock.now().getTime() - Date.now()
  const timeZone = zoneName(Intl.DateTimeFormat().resolvedOptions().timeZone) ?? 'UTC'
  const today = dayAt(clock.now(), timeZone)
  const goTo = (daysAgo: number, time: WallTime): Promise<void> =>
    server.moveClock(instantAt(shiftDay(today, -daysAgo), time, timeZone))

  await goTo(HISTORY_DAYS, '09:00')
  const household = await createHousehold(server, timeZone)
  const { sam, alex, maya, theo, ivy } = household
  await createTasks(household, shiftDay(today, -PHOTO_DAYS))
  await createMoneyRules(household)

  const missedDaysAgo = new Map([
    [maya, [7, 30]],
    [theo, [3, 16, 17, 33]],
    [ivy, [12, 25]],
  ])
  for (let daysAgo = HISTORY_DAYS; daysAgo > 0; daysAgo--) {
    await goTo(daysAgo, `17:${10 + ((daysAgo * 7) % 50)}`)
    const submissions = await Promise.all(
      [...missedDaysAgo].map(([child, days]) =>
        submitDueTasks(child, () => !days.includes(daysAgo)),
      ),
    )
    await approveAll(daysAgo % 3 === 0 ? alex : sam, submissions.flat())
    if (daysAgo === 20) await recordCashPayout(sam, maya, 1200, 'Cinema')
    if (daysAgo === 9) await recordCashPayout(alex, theo, 1500, 'Football cards')
    if (daysAgo === 2) await recordCashPayout(sam, ivy, 200, 'Stickers')
  }

  await server.moveClock(after(new Date(), offsetMs))
  await approveAll(sam, await submitDueTasks(ivy, () => true), 'Great job!')
  await submitDueTasks(maya, ({ icon }) => icon !== 'paw')
  await submitDueTasks(theo, ({ icon }) => icon === 'bed')
  server.outbox.items.length = 0
}
