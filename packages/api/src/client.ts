import createClient, { type Client, type ClientOptions } from 'openapi-fetch'
import { ApiError } from './api-error'
import type { components, paths } from './schema'

export type Schemas = components['schemas']
export type TidyjarClient = Client<paths>

export function connect(serverUrl: string, options: ClientOptions = {}): TidyjarClient {
  return createClient<paths>({ baseUrl: `${serverUrl}/api`, ...options })
}

/** Gives a call's data, or throws its `ApiError`. */
export async function dataOf<Data>(
  call: Promise<{ data?: Data; error?: Schemas['Error']; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call
  if (response.ok) return data as Data
  throw new ApiError(response.status, error ?? { code: 'INTERNAL', message: response.statusText })
}
