import { createRoute } from '@hono/zod-openapi'
import {
  emailChangeInput,
  emailCodeInput,
  passwordChangeInput,
  profileInput,
} from '@tidyjar/api/inputs/auth'
import { languageInput } from '@tidyjar/api/inputs/language'
import { editProfile, setAccountLanguage, viewAccount } from '../../service/accounts'
import { changeEmail, confirmEmail } from '../../service/email-change'
import { changePassword } from '../../service/passwords'
import { endAllSessions } from '../../service/sessions'
import { forAccounts } from '../middleware/guards'
import { accountReply } from '../replies/parent'
import { createRouter } from '../router'
import { body, noContent, ok } from '../shapes'

export const meRoutes = createRouter()

meRoutes.openapi(
  createRoute({
    ...forAccounts,
    method: 'get',
    path: '/me',
    summary: "The signed-in parent's account",
    responses: ok(accountReply),
  }),
  async (c) => c.json(await viewAccount(c.var.caller), 200),
)

meRoutes.openapi(
  createRoute({
    ...forAccounts,
    method: 'patch',
    path: '/me',
    summary: "Change the parent's name",
    request: { body: body(profileInput) },
    responses: ok(accountReply),
  }),
  async (c) => c.json(await editProfile(c.var.caller, c.req.valid('json')), 200),
)

meRoutes.openapi(
  createRoute({
    ...forAccounts,
    method: 'put',
    path: '/me/language',
    summary: "Change the language of the parent's e-mails",
    request: { body: body(languageInput) },
    responses: noContent,
  }),
  async (c) => {
    await setAccountLanguage(c.var.caller, c.req.valid('json').language)
    return c.body(null, 204)
  },
)

meRoutes.openapi(
  createRoute({
    ...forAccounts,
    method: 'put',
    path: '/me/password',
    summary: "Change the password, which ends the parent's other sign-ins",
    request: { body: body(passwordChangeInput) },
    responses: noContent,
  }),
  async (c) => {
    await changePassword(c.var.caller, c.req.valid('json'))
    return c.body(null, 204)
  },
)

meRoutes.openapi(
  createRoute({
    ...forAccounts,
    method: 'put',
    path: '/me/email',
    summary: 'Change the e-mail address',
    description:
      'Once the family has given consent, the account keeps its address until the code that this mails to the new one is confirmed.',
    request: { body: body(emailChangeInput) },
    responses: ok(accountReply),
  }),
  async (c) => c.json(await changeEmail(c.var.caller, c.req.valid('json')), 200),
)

meRoutes.openapi(
  createRoute({
    ...forAccounts,
    method: 'put',
    path: '/me/email/confirmation',
    summary: 'Confirm a new e-mail address by its code',
    request: { body: body(emailCodeInput) },
    responses: ok(accountReply),
  }),
  async (c) => c.json(await confirmEmail(c.var.caller, c.req.valid('json').code), 200),
)

meRoutes.openapi(
  createRoute({
    ...forAccounts,
    method: 'delete',
    path: '/me/sign-ins',
    summary: "End all the parent's sign-ins, this one included",
    responses: noContent,
  }),
  async (c) => {
    await endAllSessions(c.var.caller)
    return c.body(null, 204)
  },
)
