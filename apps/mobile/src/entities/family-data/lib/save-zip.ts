import { Directory, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import type { SaveZip } from './types'

const folder = new Directory(Paths.cache, 'export')

function removeCopy(): void {
  if (folder.exists) folder.delete()
}

// The app may have been killed during the last export.
removeCopy()

/** On iOS the share sheet offers Save to Files, and closes only when the file has been taken. */
export const saveZip: SaveZip = async (name, download) => {
  try {
    const zip = await download()
    folder.create({ idempotent: true })
    const file = folder.createFile(name, 'application/zip')
    await zip.pipeTo(file.writableStream())
    await shareAsync(file.uri, { UTI: 'public.zip-archive' })
    return true
  } finally {
    removeCopy()
  }
}
