import { z } from 'zod'
import { joinInput, pinField } from './auth'
import { emailField, typedText } from './fields'
import { saying } from './issues'

/** The colors that the app offers. White text keeps a contrast of 4.5 on each. */
export const CHILD_COLORS = {
  purple: '#7443e0',
  teal: '#0b7a83',
  pink: '#c22c74',
  blue: '#2563d9',
  orange: '#b8500c',
  green: '#1d7f3f',
  red: '#c8302f',
} as const

export function unusedColor(siblings: { avatarColor: string }[]): string {
  const isFree = (color: string): boolean =>
    siblings.every((sibling) => sibling.avatarColor !== color)
  return Object.values(CHILD_COLORS).find(isFree) ?? CHILD_COLORS.purple
}

const HEX_BY_NAME = new Map<string, string>(Object.entries(CHILD_COLORS))

const avatarColorField = z
  .string()
  .trim()
  .overwrite((color) => HEX_BY_NAME.get(color.toLowerCase()) ?? color)
  .refine((color) => /^#[\da-f]{6}$/i.test(color), saying('fields.color'))

export const childInput = z.object({
  displayName: typedText(1, 30),
  avatarColor: avatarColorField.optional(),
  pin: pinField.optional(),
})

export const childPatch = childInput.partial().extend({
  pin: pinField.nullish().describe('Null removes the PIN'),
  active: z.boolean().optional().describe('False stops collecting, and true resumes it'),
})

/** In international form, however it is spaced. `+44 (0)20` has a zero that is not dialed. */
export const phoneField = z
  .string()
  .overwrite((phone) =>
    phone
      .normalize('NFKC')
      .replace(/\(0\)|[\s()./\p{Pd}\p{Cf}]/gu, '')
      .replace(/^00/, '+'),
  )
  .refine((phone) => /^\+[1-9]\d{6,14}$/.test(phone), saying('children.send.phoneProblem'))

export const codeDelivery = z
  .object({
    code: joinInput.shape.code,
    email: emailField.optional(),
    phone: phoneField.optional(),
  })
  .refine(({ email, phone }) => email ?? phone, { ...saying('fields.required'), path: ['email'] })

export type ChildPatch = z.output<typeof childPatch>
export type CodeDelivery = z.output<typeof codeDelivery>
export type ChildInput = z.output<typeof childInput>
