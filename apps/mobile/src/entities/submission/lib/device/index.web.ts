import { createStore, delMany, get, keys, set } from 'idb-keyval'
import type { Submission } from '../../model/submission'
import type { Device } from './types'

const KEY = 'submissions'
const queue = createStore('tidyjar-queue', 'queue')
const files = createStore('tidyjar-queue-files', 'files')
const otherTabs = new BroadcastChannel('tidyjar-queue')

export const device: Device = {
  readQueue: async () => (await get<Submission[]>(KEY, queue)) ?? [],
  async writeQueue(submissions) {
    await set(KEY, submissions, queue)
    otherTabs.postMessage(null)
  },
  onOutsideWrite: (listener) => otherTabs.addEventListener('message', listener),
  saveFile: async (id, uri) => set(id, await (await fetch(uri)).blob(), files),
  hasFile: async (id) => (await keys(files)).includes(id),
  async deleteFilesExcept(ids) {
    const unused = (await keys<string>(files)).filter((id) => !ids.includes(id))
    await delMany(unused, files)
  },
  async postFile(id, { url, headers, fields, signal, onProgress }) {
    const form = new FormData()
    for (const [name, value] of Object.entries(fields)) form.append(name, value)
    const file = await get<Blob>(id, files)
    if (file) form.append('file', file)
    signal.throwIfAborted()

    // Unlike `fetch`, this tells how much has been sent.
    const request = new XMLHttpRequest()
    return new Promise((resolve, reject) => {
      request.open('POST', url)
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value)
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total)
      request.onload = () =>
        resolve({
          status: request.status,
          body: request.responseText,
          header: (name) => request.getResponseHeader(name),
        })
      request.onerror = request.onabort = reject
      signal.addEventListener('abort', () => request.abort())
      request.send(form)
    })
  },
}
