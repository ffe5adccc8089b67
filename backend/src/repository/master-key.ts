import { eq, sql, type SQL } from 'drizzle-orm'
import type { NodePgDatabase } from 'drizzle-orm/node-postgres'
import { newKey, wrapKey, type VersionedKey } from '../crypto/cipher'
import { createKeyring, type Keyring } from '../crypto/keyring'
import {
  getFingerprint,
  selectMasterKey,
  unwrapWithMasterKey,
  type MasterKeys,
} from '../crypto/master-keys'
import { families } from './schema/families'
import { serverKey } from './schema/system'
import { only, type Store } from './store'

// The active master key is the one that wraps the server key. A rotation switches it under that
// row's lock, and then rewraps the family keys one by one.

const APPLICATION_NAME_PREFIX = 'tidyjar key '

/** The `application_name` of a process's connections, by which a rotation sees its master key. */
export function getApplicationName(master: VersionedKey): string {
  return `${APPLICATION_NAME_PREFIX}${getFingerprint(master)}`
}

async function lockServerKey(db: NodePgDatabase, strength: 'share' | 'update'): Promise<Buffer> {
  return only(await db.select().from(serverKey).for(strength)).wrappedKey
}

function isNotWrappedBy(key: VersionedKey): SQL {
  return sql`get_byte(${families.wrappedKey}, 0) <> ${key.version}`
}

async function checkFamilyKeys(db: NodePgDatabase, keys: MasterKeys): Promise<void> {
  const { master, previousMaster = master } = keys
  const familyCount = await db.$count(
    families,
    sql`${isNotWrappedBy(master)} and ${isNotWrappedBy(previousMaster)}`,
  )
  if (familyCount === 0) return
  throw new Error(
    `A rotation is unfinished (families left: ${familyCount}). Set PREVIOUS_MASTER_KEY, and run rotate-master-key again.`,
  )
}

function unwrapServerKey(keys: MasterKeys, wrappedKey: Buffer): VersionedKey {
  try {
    return unwrapWithMasterKey(keys, wrappedKey)
  } catch (cause) {
    const isPrevious = selectMasterKey(keys, wrappedKey) === keys.previousMaster
    throw new Error(
      `${isPrevious ? 'PREVIOUS_MASTER_KEY' : 'MASTER_KEY'} is not the key that this database is sealed with, whose MASTER_KEY_VERSION is ${wrappedKey[0]}.`,
      { cause },
    )
  }
}

/** Creates the server key in a new database. Throws unless `keys` fit all that is stored. */
export async function loadKeyring(db: NodePgDatabase, keys: MasterKeys): Promise<Keyring> {
  await db
    .insert(serverKey)
    .values({ wrappedKey: wrapKey(keys.master, newKey()) })
    .onConflictDoNothing()
  const key = unwrapServerKey(keys, await lockServerKey(db, 'share'))
  await checkFamilyKeys(db, keys)
  return { ...createKeyring(keys.master, key), ...keys }
}

/** Call it in the transaction that stores the result, so that a rotation cannot miss that row. */
export async function wrapWithActiveMasterKey(store: Store, key: VersionedKey): Promise<Buffer> {
  return wrapKey(selectMasterKey(store.keys, await lockServerKey(store.db, 'share')), key)
}

function rewrapKey(keys: MasterKeys, wrappedKey: Buffer): Buffer {
  return wrapKey(keys.master, unwrapWithMasterKey(keys, wrappedKey))
}

async function checkRunningServers(db: NodePgDatabase, master: VersionedKey): Promise<void> {
  const { rowCount } = await db.execute(sql`
    select from pg_stat_activity
    where datname = current_database()
      and starts_with(application_name, ${APPLICATION_NAME_PREFIX})
      and application_name <> ${getApplicationName(master)}`)
  if (rowCount === 0) return
  throw new Error(
    'A running server has another MASTER_KEY. Restart it with the new settings first.',
  )
}

/** Rewraps every key with `keys.master`. It is resumable. Returns the number of rewrapped families. */
export async function rotateMasterKey({ db, keys }: Store): Promise<number> {
  await db.transaction(async (transaction) => {
    const wrappedKey = await lockServerKey(transaction, 'update')
    await checkRunningServers(transaction, keys.master)
    await transaction.update(serverKey).set({ wrappedKey: rewrapKey(keys, wrappedKey) })
  })
  const rows = await db
    .select({ id: families.id, wrappedKey: families.wrappedKey })
    .from(families)
    .where(isNotWrappedBy(keys.master))
  for (const { id, wrappedKey } of rows) {
    await db
      .update(families)
      .set({ wrappedKey: rewrapKey(keys, wrappedKey) })
      .where(eq(families.id, id))
  }
  return rows.length
}
