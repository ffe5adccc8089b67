export interface Reply {
  status: number
  body: any
  headers: Headers
}

/** Speaks to the API as an outside script would. It renews its access token when that expires. */
export class Client {
  constructor(
    readonly url: string,
    public signIn?: any,
  ) {}

  get id(): string {
    return this.signIn.memberId
  }

  /** Gives the reply whatever its status. A body that is not JSON comes as a Buffer. */
  async send(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply> {
    const { signIn } = this
    const reply = await this.sendOnce(method, path, body, headers)
    if (reply.status !== 401 || !signIn) return reply
    const renewal = await this.sendOnce('POST', '/auth/refresh', {
      refreshToken: signIn.refreshToken,
    })
    if (renewal.status !== 200) return reply
    this.signIn = renewal.body
    return this.sendOnce(method, path, body, headers)
  }

  async sendOnce(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData)
    const response = await fetch(`${this.url}/api${path}`, {
      method,
      body: isJson && typeof body !== 'string' ? JSON.stringify(body) : (body as any),
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(this.signIn && { authorization: `Bearer ${this.signIn.accessToken}` }),
        ...headers,
      },
    })
    const bytes = Buffer.from(await response.arrayBuffer())
    const answersJson = response.headers.get('content-type')?.includes('json')
    return {
      status: response.status,
      headers: response.headers,
      body: answersJson ? JSON.parse(bytes.toString()) : bytes,
    }
  }

  private async succeed(method: string, path: string, body?: unknown) {
    const reply = await this.send(
      method,
      path,
      body,
      method === 'POST' ? { 'idempotency-key': crypto.randomUUID() } : {},
    )
    if (reply.status >= 300)
      throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`)
    return reply.body
  }

  // These give the body, and throw unless the call succeeds.
  get = (path: string) => this.succeed('GET', path)
  post = (path: string, body?: unknown) => this.succeed('POST', path, body)
  put = (path: string, body: unknown) => this.succeed('PUT', path, body)
  patch = (path: string, body: unknown) => this.succeed('PATCH', path, body)
  delete = (path: string, body?: unknown) => this.succeed('DELETE', path, body)
}

/** For `toMatchObject` on a reply. */
export function refusal(status: number, code: string) {
  return { status, body: { code } }
}
