import { defineConfig } from 'vitest/config'

// Far from every test family's zone, so that any use of the host's zone gives a wrong day.
process.env.TZ = 'Pacific/Kiritimati'

export default defineConfig({
  test: {
    include: ['{backend,packages}/**/*.test.ts', 'test/{app,server,simulation}/**/*.test.ts'],
    // Importing the server takes seconds, and each file has its own database anyway.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
})
