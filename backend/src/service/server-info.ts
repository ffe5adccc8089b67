import { ping } from '../repository/database'
import type { Context } from './context'

export function checkHealth({ runtime }: Context): Promise<void> {
  return ping(runtime.database.pool)
}

export function viewServerInfo({ runtime }: Context): {
  operatorContact: string
  canSendSms: boolean
} {
  return { operatorContact: runtime.operatorContact, canSendSms: runtime.smsSender !== undefined }
}
