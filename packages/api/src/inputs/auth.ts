import { z } from 'zod'
import { PIN_LENGTH } from '../constants'
import { emailField, mailedCodeField, typedCode, typedText } from './fields'

export const JOIN_CODE_LENGTH = 8
export const RESET_CODE_LENGTH = 8
export const DEVICE_KINDS = ['iphone', 'ipad', 'android', 'browser'] as const

const passwordField = z.string().min(8).max(128)
export const currentPasswordField = z.string().min(1).max(128)
export const pinField = typedCode(new RegExp(`^\\d{${PIN_LENGTH}}$`), 'fields.pin')
export const deviceIdField = z.string().regex(/^[\w.:-]{1,128}$/)

export const signUpInput = z.object({
  displayName: typedText(1, 60),
  email: emailField,
  password: passwordField,
})

export const signInInput = z.object({ email: emailField, password: currentPasswordField })

export const resetRequestInput = z.object({ email: emailField })

export const resetInput = z.object({
  email: emailField,
  code: typedCode(new RegExp(`^.{${RESET_CODE_LENGTH}}$`), 'account.reset.codeFormat'),
  newPassword: passwordField,
})

export const profileInput = signUpInput.pick({ displayName: true })

export const passwordChangeInput = z.object({
  password: currentPasswordField,
  newPassword: passwordField,
})

export const emailChangeInput = z.object({ email: emailField, password: currentPasswordField })

export const emailCodeInput = z.object({ code: mailedCodeField })

export const joinInput = z.object({
  code: typedCode(new RegExp(`^.{${JOIN_CODE_LENGTH}}$`), 'fields.joinCode'),
  pin: pinField.optional(),
  deviceId: deviceIdField,
  deviceKind: z.enum(DEVICE_KINDS).optional(),
  shared: z.boolean().optional().describe('Other children use this device, so a PIN is required'),
})

export const pinInput = z.object({ pin: pinField })

export const handOverInput = joinInput.pick({ deviceId: true, deviceKind: true })

export type SignUpInput = z.output<typeof signUpInput>
export type SignInInput = z.output<typeof signInInput>
export type JoinInput = z.output<typeof joinInput>
export type HandOverInput = z.output<typeof handOverInput>
export type ResetInput = z.output<typeof resetInput>
export type ProfileInput = z.output<typeof profileInput>
export type PasswordChangeInput = z.output<typeof passwordChangeInput>
export type EmailChangeInput = z.output<typeof emailChangeInput>
