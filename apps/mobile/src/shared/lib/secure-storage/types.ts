export interface SecureStorage {
  /** False in a browser that reached the app over plain HTTP. */
  isAvailable: boolean
  read: (name: string) => Promise<string | null>
  /** On a phone, a value must stay under 2 KB. Null removes it. */
  write: (name: string, value: string | null) => Promise<void>
  /** Runs the work while no other call, in this tab or another, holds the same name. */
  exclusively: <Result>(name: string, work: () => Promise<Result>) => Promise<Result>
  /** Tells of writes by the browser's other tabs. */
  onOutsideWrite?: (listener: (name: string) => void) => void
}
