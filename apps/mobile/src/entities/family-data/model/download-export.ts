import { connect, dataOf } from '@tidyjar/api'
import { withAccessToken } from '@/shared/api/access-token'
import { SERVER_URL } from '@/shared/config/server-url'
import { getLanguageTag } from '@/shared/i18n'

// The usual client reads a whole reply into memory, and gives up on one that takes long.
const streaming = connect(SERVER_URL, {
  fetch: ({ url }) =>
    withAccessToken((headers) =>
      fetch(url, { headers: { ...headers, 'accept-language': getLanguageTag() } }),
    ),
})

export async function downloadExport(
  onProgress: (receivedBytes: number) => void,
): Promise<ReadableStream<Uint8Array>> {
  const zip = await dataOf(streaming.GET('/family/export', { parseAs: 'stream' }))
  if (!zip) throw new Error('The export has no body')
  let receivedBytes = 0
  return zip.pipeThrough(
    new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller): void {
        receivedBytes += chunk.length
        onProgress(receivedBytes)
        controller.enqueue(chunk)
      },
    }),
  )
}
