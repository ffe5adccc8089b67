import { Directory } from 'expo-file-system'
import type { SaveZip } from './types'

function pickFolder(): Promise<Directory | undefined> {
  return Directory.pickDirectoryAsync().catch((error: { code?: string }) =>
    error.code === 'ERR_PICKER_CANCELLED' ? undefined : Promise.reject(error),
  )
}

/**
 * Android's share sheet closes before the other app has read the file, so our copy could never be
 * removed safely. The ZIP goes straight into a folder that the user picks.
 */
export const saveZip: SaveZip = async (name, download) => {
  const folder = await pickFolder()
  if (!folder) return false
  const file = folder.createFile(name, 'application/zip')
  try {
    await (await download()).pipeTo(file.writableStream())
    return true
  } catch (error) {
    file.delete()
    throw error
  }
}
