import { unzipSync } from 'fflate'

export function unzip(zip: Buffer): Record<string, Buffer> {
  const files = Object.entries(unzipSync(zip))
  return Object.fromEntries(files.map(([name, bytes]) => [name, Buffer.from(bytes)]))
}
