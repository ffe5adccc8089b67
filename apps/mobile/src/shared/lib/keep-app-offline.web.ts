/** Has the browser keep the exported app's files. `scripts/build-service-worker.js` writes the worker. */
export function keepAppOffline(): void {
  // After `load`, so that copying the files doesn't hold up the first screen.
  addEventListener('load', () => {
    // Plain HTTP and some private windows allow no worker. The app then needs a connection to open.
    navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined)
  })
}
