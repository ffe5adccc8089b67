import { HOUR_MS } from '@tidyjar/dates'
import { t } from '../i18n'
import { showToast } from '../ui/toast'

// A new service worker waits while the old one serves the open tabs their lazy chunks. Activating
// it deletes those chunks, so that happens only in a sole tab, which then reloads.

/** Each tab holds this Web Lock in shared mode, so that its holders count the open tabs. */
const OPEN_TAB_LOCK = 'tidyjar-open-tab'
const UPDATE_CHECK_INTERVAL_MS = HOUR_MS

let hasUserInput = false

async function isOnlyTab(): Promise<boolean> {
  const { held = [] } = await navigator.locks.query()
  return held.filter((lock) => lock.name === OPEN_TAB_LOCK).length <= 1
}

/** Queued submissions are in persistent storage, so the reload keeps them. */
function activateUpdate({ waiting }: ServiceWorkerRegistration): void {
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload())
  waiting?.postMessage({ type: 'SKIP_WAITING' })
}

/** A page that has had input may hold unsaved text, so it reloads only when the user agrees. */
async function offerUpdate(registration: ServiceWorkerRegistration): Promise<void> {
  if (!registration.waiting || !registration.active || !(await isOnlyTab())) return
  if (!hasUserInput) return activateUpdate(registration)
  showToast({
    message: t('server.updateReady'),
    icon: 'refresh',
    action: { label: t('server.update'), onPress: () => activateUpdate(registration) },
  })
}

function checkForUpdate(registration: ServiceWorkerRegistration): void {
  if (document.hidden) return
  void offerUpdate(registration)
  // This fails while offline, and the next check tries again.
  registration.update().catch(() => undefined)
}

function watchForUpdates(registration: ServiceWorkerRegistration): void {
  const watchInstallation = (): void =>
    registration.installing?.addEventListener('statechange', () => void offerUpdate(registration))
  watchInstallation()
  registration.addEventListener('updatefound', watchInstallation)
  checkForUpdate(registration)
  document.addEventListener('visibilitychange', () => checkForUpdate(registration))
  setInterval(() => checkForUpdate(registration), UPDATE_CHECK_INTERVAL_MS)
}

/** Caches the app's files and keeps them current. `scripts/build-service-worker.js` writes the worker. */
export function keepAppOffline(): void {
  // Plain HTTP and some private windows allow no worker. The app then needs a connection to open.
  if (!navigator.serviceWorker) return
  void navigator.locks.request(OPEN_TAB_LOCK, { mode: 'shared' }, () => new Promise(() => {}))
  for (const type of ['pointerdown', 'keydown', 'click', 'input'])
    addEventListener(type, () => (hasUserInput = true), { capture: true, once: true })
  // After `load`, so that caching the files doesn't delay the first screen.
  addEventListener('load', () => {
    navigator.serviceWorker
      .register('/service-worker.js')
      .then(watchForUpdates)
      .catch(() => undefined)
  })
}
