import { Refusal } from '../domain/refusal'
import { ping } from '../repository/database'
import type { Context } from './context'

export async function checkHealth({ runtime }: Context): Promise<void> {
  try {
    await ping(runtime.database.pool)
  } catch (err) {
    runtime.logger.error({ err }, 'health check failed')
    throw new Refusal('unavailable', 'server.errors.DATABASE_UNAVAILABLE')
  }
}

export function viewServerInfo({ runtime }: Context): {
  operatorContact: string
  canSendSms: boolean
} {
  return { operatorContact: runtime.operatorContact, canSendSms: runtime.smsSender !== undefined }
}
