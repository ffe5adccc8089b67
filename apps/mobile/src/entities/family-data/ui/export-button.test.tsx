import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { render, screen, userEvent } from '@testing-library/react-native'
import { Directory } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import { updateSignIn } from '@/shared/api/session'
import { createFormat, FormatContext } from '@/shared/lib/format'
import { ExportButton } from './export-button'

const mockDisk = new Map<string, number[]>()

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-file-system', () => {
  class Folder {
    static pickDirectoryAsync = jest.fn(async () => new Folder('documents'))
    uri: string
    exists = false
    constructor(...parts: string[]) {
      this.uri = parts.join('/')
    }
    create() {
      this.exists = true
    }
    delete() {
      for (const uri of mockDisk.keys()) if (uri.startsWith(this.uri)) mockDisk.delete(uri)
      this.exists = false
    }
    createFile(name: string) {
      const uri = `${this.uri}/${name}`
      mockDisk.set(uri, [])
      const write = (chunk: Uint8Array) => void mockDisk.get(uri)!.push(...chunk)
      return {
        uri,
        delete: () => mockDisk.delete(uri),
        writableStream: () => new WritableStream({ write }),
      }
    }
  }
  return { Directory: Folder, Paths: { cache: 'cache' } }
})

const SAVED = 'documents/tidyjar-2027-01-04.zip'

function zipReply({ breaksOff = false } = {}) {
  const chunks = [Uint8Array.of(1, 2), Uint8Array.of(3)]
  const body = new ReadableStream({
    pull(controller) {
      if (chunks.length > 0) controller.enqueue(chunks.shift())
      else if (breaksOff) controller.error(new Error('connection lost'))
      else controller.close()
    },
  })
  return { ok: true, status: 200, headers: new Headers(), body }
}

async function pressExport(reply: unknown) {
  global.fetch = jest.fn().mockResolvedValue(reply)
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } })
  render(
    <QueryClientProvider client={client}>
      <FormatContext value={createFormat('USD', 'UTC', '2027-01-04')}>
        <ExportButton label="Export" />
      </FormatContext>
    </QueryClientProvider>,
  )
  await userEvent.press(screen.getByRole('button', { name: 'Export' }))
}

beforeEach(async () => {
  mockDisk.clear()
  // As if the user chose Save to Files.
  jest
    .mocked(shareAsync)
    .mockImplementation(async (uri) => void mockDisk.set(SAVED, [...mockDisk.get(uri)!]))
  await updateSignIn(() => ({
    role: 'parent',
    memberId: 'sam',
    accessToken: 'token',
    refreshToken: 'refresh',
  }))
})

test('the whole ZIP ends up where the user chose, and nowhere else', async () => {
  await pressExport(zipReply())
  await screen.findByText('Your export is ready')
  expect(fetch).toHaveBeenCalledWith('https://tidyjar.test/api/family/export', {
    headers: expect.objectContaining({ authorization: 'Bearer token' }),
  })
  expect([...mockDisk]).toEqual([[SAVED, [1, 2, 3]]])
})

test('a download that breaks off says so, and leaves no part behind', async () => {
  await pressExport(zipReply({ breaksOff: true }))
  await screen.findByText(/didn't finish/)
  expect([...mockDisk]).toEqual([])
})

test("the server's refusal is shown, and is not saved as a ZIP", async () => {
  await pressExport(
    new Response(JSON.stringify({ code: 'SLOW_DOWN', message: 'Try again later.' }), {
      status: 429,
    }),
  )
  await screen.findByText('Try again later.')
  expect([...mockDisk]).toEqual([])
})

if (Platform.OS === 'android') {
  test('closing the folder picker downloads nothing, and is no error', async () => {
    jest
      .mocked(Directory.pickDirectoryAsync)
      .mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' })
    await pressExport(zipReply())
    await screen.findByRole('button', { name: 'Export', disabled: false })
    expect(fetch).not.toHaveBeenCalled()
    expect(screen.queryByText(/didn't finish|is ready/)).toBeNull()
  })
}
