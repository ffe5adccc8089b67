/** Puts a ZIP where the user wants it. Says no if the user backed out before the download. */
export type SaveZip = (
  name: string,
  download: () => Promise<ReadableStream<Uint8Array>>,
) => Promise<boolean>
