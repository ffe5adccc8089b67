import AsyncStorage from '@react-native-async-storage/async-storage'
import { Directory, File, Paths, UploadType } from 'expo-file-system'
import type { Submission } from '../../model/submission'
import type { Device } from './types'

const NAME = 'upload-queue'

/** In documents, since the system empties the cache when it runs short of space. */
const folder = (): Directory => new Directory(Paths.document, NAME)

export const device: Device = {
  readQueue: async () => JSON.parse((await AsyncStorage.getItem(NAME)) ?? '[]') as Submission[],
  writeQueue: (submissions) => AsyncStorage.setItem(NAME, JSON.stringify(submissions)),
  async saveFile(id, uri) {
    folder().create({ idempotent: true })
    await new File(uri).copy(new File(folder(), id))
  },
  hasFile: async (id) => new File(folder(), id).exists,
  async deleteFilesExcept(ids) {
    if (!folder().exists) return
    for (const file of folder().list()) if (!ids.includes(file.name)) file.delete()
  },
  async postFile(id, { url, headers, fields, signal, onProgress }) {
    const task = new File(folder(), id).createUploadTask(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'application/octet-stream',
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    })
    const reply = await task.uploadAsync().finally(() => task.release())
    return { ...reply, header: (name) => new Headers(reply.headers).get(name) }
  },
}
