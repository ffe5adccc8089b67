const RETENTION_MS = 5000

/** Appends `message` to the live region in `index.html`. */
export function announceMessage(message: string): void {
  const element = document.createElement('p')
  element.textContent = message
  document.getElementById('announcer')?.append(element)
  setTimeout(() => element.remove(), RETENTION_MS)
}
