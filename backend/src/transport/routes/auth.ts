import { createRoute } from '@hono/zod-openapi'
import {
  joinInput,
  pinInput,
  resetInput,
  resetRequestInput,
  signInInput,
  signUpInput,
} from '@tidyjar/api/inputs/auth'
import { z } from 'zod'
import { signIn, signUp } from '../../service/accounts'
import { verifyPin, viewDeviceProfile } from '../../service/device-profile'
import { joinFamily } from '../../service/join'
import { requestReset, resetPassword } from '../../service/passwords'
import { endSession, refreshSession } from '../../service/sessions'
import { forChildren, forSignedIn } from '../middleware/guards'
import { deviceProfileReply } from '../replies/device-profile'
import { signInReply } from '../replies/sign-in'
import { createRouter } from '../router'
import { body, created, noContent, ok } from '../shapes'

export const authRoutes = createRouter()

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/register',
    summary: "Create a parent's account",
    request: { body: body(signUpInput) },
    responses: created(signInReply),
  }),
  async (c) => c.json(await signUp(c.var.visitor, c.req.valid('json')), 201),
)

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in as a parent',
    request: { body: body(signInInput) },
    responses: ok(signInReply),
  }),
  async (c) => c.json(await signIn(c.var.visitor, c.req.valid('json')), 200),
)

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/join',
    summary: "Bind a device to a child by the child's join code",
    request: { body: body(joinInput) },
    responses: ok(z.object({ ...signInReply.shape, profile: deviceProfileReply })),
  }),
  async (c) => c.json(await joinFamily(c.var.visitor, c.req.valid('json')), 200),
)

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    request: { body: body(z.object({ refreshToken: z.string().max(1000) })) },
    responses: ok(signInReply),
  }),
  async (c) => c.json(await refreshSession(c.var.visitor, c.req.valid('json').refreshToken), 200),
)

authRoutes.openapi(
  createRoute({
    ...forSignedIn,
    method: 'post',
    path: '/auth/logout',
    summary: 'End this sign-in',
    responses: noContent,
  }),
  async (c) => {
    await endSession(c.var.caller)
    return c.body(null, 204)
  },
)

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/forgot-password',
    summary: 'Mail a reset code, if the address has an account',
    request: { body: body(resetRequestInput) },
    responses: noContent,
  }),
  async (c) => {
    await requestReset(c.var.visitor, c.req.valid('json').email)
    return c.body(null, 204)
  },
)

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/reset-password',
    summary: 'Set a password by the mailed code, sign in, and end all other sign-ins',
    request: { body: body(resetInput) },
    responses: ok(signInReply),
  }),
  async (c) => c.json(await resetPassword(c.var.visitor, c.req.valid('json')), 200),
)

authRoutes.openapi(
  createRoute({
    ...forChildren,
    method: 'get',
    path: '/auth/profile',
    summary: "The calling child's name, color and PIN version, for a shared device",
    responses: ok(deviceProfileReply),
  }),
  async (c) => c.json(await viewDeviceProfile(c.var.caller), 200),
)

authRoutes.openapi(
  createRoute({
    ...forChildren,
    method: 'post',
    path: '/auth/pin',
    summary: "Verify the calling child's PIN",
    request: { body: body(pinInput) },
    responses: ok(deviceProfileReply),
  }),
  async (c) => c.json(await verifyPin(c.var.caller, c.req.valid('json').pin), 200),
)
