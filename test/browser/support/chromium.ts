import which from 'which'

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/New_York',
}

const FULL_BROWSERS = ['chromium', 'chromium-browser', 'google-chrome']

/**
 * Prefers the headless shell, which opens a context with far less CPU time. It can't grant the
 * camera and the microphone separately, so `enforcePermissions` selects the full browser.
 */
export function chromiumOptions({ enforcePermissions = false } = {}) {
  const names = enforcePermissions ? FULL_BROWSERS : ['chromium-headless-shell', ...FULL_BROWSERS]
  const executablePath =
    process.env.CHROMIUM_PATH ||
    names.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
  if (!executablePath)
    throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.')
  // A camera that shows a test pattern, and WebGL without a GPU.
  const args = [
    '--use-fake-device-for-media-stream',
    '--enable-unsafe-swiftshader',
    '--disable-quic',
  ]
  if (!enforcePermissions) args.push('--use-fake-ui-for-media-stream')
  return { executablePath, args }
}
