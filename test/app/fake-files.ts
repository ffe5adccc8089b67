/** A phone's files by URI. Stands in for expo-file-system, and uploads through the global `fetch`. */
export const phoneFiles = new Map<string, { content: string; size?: number }>()

export const Paths = { document: { uri: 'file:///documents' }, cache: { uri: 'file:///cache' } }
export const UploadType = { MULTIPART: 1 }

class Entry {
  uri: string
  constructor(...parts: (string | { uri: string })[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/')
  }
}

export class Directory extends Entry {
  exists = true
  create() {}
  delete = () => this.list().forEach((file) => file.delete())
  list = () =>
    [...phoneFiles.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri))
}

export class File extends Entry {
  name = this.uri.split('/').pop()
  exists = phoneFiles.has(this.uri)
  size = phoneFiles.get(this.uri)?.size ?? 1
  delete = () => phoneFiles.delete(this.uri)
  copy = async (to: File) => phoneFiles.set(to.uri, phoneFiles.get(this.uri)!)
  createUploadTask = (
    url: string,
    { headers, parameters, fieldName, signal, onProgress }: any,
  ) => ({
    release() {},
    uploadAsync: async () => {
      onProgress({ bytesSent: 1, totalBytes: 2 })
      const body = JSON.stringify({ ...parameters, [fieldName]: phoneFiles.get(this.uri)!.content })
      const reply = await new Promise<Response>((resolve, reject) => {
        signal.addEventListener('abort', reject)
        fetch(new Request(url, { method: 'POST', headers, body })).then(resolve, reject)
      })
      const shouted = [...reply.headers].map(([name, value]) => [name.toUpperCase(), value])
      return {
        status: reply.status,
        body: await reply.text(),
        headers: Object.fromEntries(shouted),
      }
    },
  })
}

/** Puts a file where a camera or a picker would, and gives its URI. */
export function cacheFile(content: string, size?: number) {
  const uri = `${Paths.cache.uri}/${content}`
  phoneFiles.set(uri, { content, size })
  return uri
}
