import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import type { DehydrateOptions, InfiniteData } from '@tanstack/react-query'
import { persistQueryClient, removeOldestQuery } from '@tanstack/react-query-persist-client'
import Constants from 'expo-constants'
import { sealedStorage } from '../lib/sealed-storage'
import { CACHE_MS, queryClient } from './query-client'
import { currentMember } from './session'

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

function openCache(key: string): { restored: Promise<void>; wipe: () => Promise<void> } {
  let isWiped = false
  // A slow read or a throttled write can end after the sign-out.
  const storage: typeof sealedStorage = {
    ...sealedStorage,
    getItem: (name) => sealedStorage.getItem(name).then((text) => (isWiped ? null : text)),
    setItem: async (name, text) => (isWiped ? undefined : sealedStorage.setItem(name, text)),
  }
  const [stopSaving, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key,
      throttleTime: SAVE_EVERY_MS,
      retry: removeOldestQuery,
    }),
    maxAge: CACHE_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions,
  })
  function wipe(): Promise<void> {
    isWiped = true
    stopSaving()
    return sealedStorage.removeItem(key)
  }
  return { restored, wipe }
}

/** The app may have been closed between a sign-out and its wipe. */
async function wipeLeftovers(keptKey: string | null): Promise<void> {
  for (const key of await AsyncStorage.getAllKeys()) {
    if (key.startsWith(PREFIX) && key !== keptKey) await sealedStorage.removeItem(key)
  }
}

let cache: ReturnType<typeof openCache> | null = null

/** The app works without its cache, so storage that fails stops nothing. */
async function followMember(): Promise<void> {
  const member = currentMember.get()
  const key = member && PREFIX + member.memberId
  const wiped = cache?.wipe()
  cache = key ? openCache(key) : null
  await Promise.allSettled([wiped, wipeLeftovers(key), cache?.restored])
}

/** Loads the signed-in member's saved answers. From then on it saves them, and wipes them at sign-out. */
export async function restoreCache(): Promise<void> {
  currentMember.subscribe(followMember)
  await followMember()
  // However young they are, the app heard of no change while it was closed.
  await queryClient.invalidateQueries({ refetchType: 'none' })
}
