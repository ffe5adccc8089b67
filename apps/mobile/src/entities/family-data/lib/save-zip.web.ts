import { MINUTE_MS } from '@tidyjar/dates'
import type { SaveZip } from './types'

export const saveZip: SaveZip = async (name, download) => {
  const zip = new Response(await download(), { headers: { 'content-type': 'application/zip' } })
  const href = URL.createObjectURL(await zip.blob())
  Object.assign(document.createElement('a'), { href, download: name }).click()
  // Safari reads the address only after the user has allowed the download.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS)
  return true
}
