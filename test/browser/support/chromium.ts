import which from 'which'

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/New_York',
}

export function chromiumOptions() {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean)
  const executablePath = process.env.CHROMIUM_PATH || onPath
  if (!executablePath)
    throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.')
  return {
    executablePath,
    // A camera that shows a test pattern, and WebGL without a graphics card.
    args: ['--use-fake-device-for-media-stream', '--enable-unsafe-swiftshader', '--disable-quic'],
  }
}
