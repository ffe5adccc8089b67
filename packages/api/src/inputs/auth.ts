import { z } from 'zod'
import { emailField, typedCode, typedText } from './fields'

export const JOIN_CODE_LENGTH = 8

export const passwordField = z.string().min(8).max(128)
export const pinField = typedCode(/^\d{4}$/, 'fields.pin')
export const deviceIdField = z.string().regex(/^[\w.:-]{1,128}$/)

export const signUpInput = z.object({
  displayName: typedText(1, 60),
  email: emailField,
  password: passwordField,
})

export const signInInput = z.object({ email: emailField, password: z.string().min(1).max(128) })

export const joinInput = z.object({
  code: typedCode(new RegExp(`^.{${JOIN_CODE_LENGTH}}$`), 'fields.joinCode'),
  pin: pinField.optional(),
  deviceId: deviceIdField,
})

export type SignUpInput = z.output<typeof signUpInput>
export type SignInInput = z.output<typeof signInInput>
export type JoinInput = z.output<typeof joinInput>
