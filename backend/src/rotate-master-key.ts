import { createLogger } from './logger'
import { openDatabase } from './repository/database'
import { rotateMasterKey } from './repository/master-key'
import { getMasterKeys, readDatabaseSettings } from './settings'
import { exitWithError } from './shutdown'

async function main(): Promise<void> {
  const settings = readDatabaseSettings(process.env)
  const database = await openDatabase(
    settings.DATABASE_URL,
    getMasterKeys(settings),
    createLogger('warn'),
  )
  const familyCount = await rotateMasterKey(database)
  await database.pool.end()
  console.log(`Families rewrapped: ${familyCount}.`)
  console.log(
    `All keys use MASTER_KEY_VERSION ${settings.MASTER_KEY_VERSION}. You can remove PREVIOUS_MASTER_KEY.`,
  )
}

main().catch((error: unknown) =>
  exitWithError('The rotation did not finish. It is safe to run it again.', error),
)
