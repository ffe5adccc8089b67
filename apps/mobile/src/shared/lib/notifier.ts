import { createContext } from 'react'

export interface Notice {
  title: string
  body: string
}

export interface Notifier {
  /** Gives this device's push token, or null if notifications are denied. */
  register: () => Promise<string | null>
  /** Gives a function that stops listening. */
  onReceive: (handler: (notice: Notice) => void) => () => void
}

export const NotifierContext = createContext<Notifier | undefined>(undefined)
