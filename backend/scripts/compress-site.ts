import { readdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'

const COMPRESSIBLE_FILE = /\.(html|js|css|ttf|ico|wasm|webmanifest)$/

async function compressFile(path: string): Promise<void> {
  const content = await readFile(path)
  // The highest quality would double the build time for WebAssembly that no first screen loads.
  const quality = path.endsWith('.wasm') ? 9 : constants.BROTLI_MAX_QUALITY
  const params = { [constants.BROTLI_PARAM_QUALITY]: quality }
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content, { params }))
  await writeFile(`${path}.gz`, await promisify(gzip)(content))
}

/** Writes a `.br` and a `.gz` copy beside each compressible file in `directory`. */
export async function compressSite(directory: string): Promise<void> {
  const paths = await readdir(directory, { recursive: true })
  await Promise.all(
    paths
      .filter((path) => COMPRESSIBLE_FILE.test(path))
      .map((path) => compressFile(join(directory, path))),
  )
}
