import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import type { DehydrateOptions, InfiniteData } from '@tanstack/react-query'
import { persistQueryClient, removeOldestQuery } from '@tanstack/react-query-persist-client'
import Constants from 'expo-constants'
import { sealedStorage } from '../lib/sealed-storage'
import { createStore } from '../lib/store'
import { CACHE_MS, queryClient } from './query-client'
import { currentMember, deviceMemberIds, type Member } from './session'

const PREFIX = 'cache.'
const SAVE_EVERY_MS = 250

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data
}

const dehydrateOptions: DehydrateOptions = {
  // Unlike the default, this keeps data whose last refetch failed, as happens on going offline.
  shouldDehydrateQuery: ({ state, meta }) => Boolean(state.data) && meta?.offline !== false,
  shouldDehydrateMutation: () => false,
  // A long scroll through one list must not crowd out the others.
  serializeData: (data: unknown) =>
    isPaged(data)
      ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
      : data,
}

/** The member whose saved answers have been loaded into `queryClient`. */
export const restoredMember = createStore<Member | null>(null)

function openCache(member: Member): ReturnType<typeof persistQueryClient> {
  // A slow read or a throttled write can finish after a sign-out or a profile switch.
  const isActive = (): boolean => currentMember.get() === member
  const storage: typeof sealedStorage = {
    ...sealedStorage,
    getItem: (name) => sealedStorage.getItem(name).then((text) => (isActive() ? text : null)),
    setItem: async (name, text) => (isActive() ? sealedStorage.setItem(name, text) : undefined),
  }
  return persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: PREFIX + member.memberId,
      throttleTime: SAVE_EVERY_MS,
      retry: removeOldestQuery,
    }),
    maxAge: CACHE_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions,
  })
}

/** Deletes the cache of every member who has no sign-in on this device. */
async function deleteOrphanedCaches(): Promise<void> {
  for (const key of await AsyncStorage.getAllKeys()) {
    if (key.startsWith(PREFIX) && !deviceMemberIds.get().includes(key.slice(PREFIX.length)))
      await sealedStorage.removeItem(key)
  }
}

let stopSaving: (() => void) | undefined

async function loadActiveCache(): Promise<void> {
  const member = currentMember.get()
  stopSaving?.()
  if (!member) return
  const [unsubscribe, restored] = openCache(member)
  stopSaving = unsubscribe
  // The app works without its cache, so a storage failure is ignored.
  await restored.catch(() => undefined)
  // The app received no change events for this member while the cache was closed.
  await queryClient.invalidateQueries({ refetchType: 'none' })
  if (currentMember.get() === member) restoredMember.set(member)
}

/** Loads the active member's cache. From then on it follows profile switches and sign-outs. */
export async function restoreCache(): Promise<void> {
  currentMember.subscribe(loadActiveCache)
  deviceMemberIds.subscribe(() => void deleteOrphanedCaches().catch(() => undefined))
  // The app may have been closed between a sign-out and the deletion of its cache.
  await Promise.allSettled([deleteOrphanedCaches(), loadActiveCache()])
}
