import { z } from 'zod'
import { pinField } from './auth'
import { typedText } from './fields'
import { saying } from './issues'

/** The colors that the app offers. White text keeps a contrast of 4.5 on each. */
export const AVATAR_COLORS = {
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
  return Object.values(AVATAR_COLORS).find(isFree) ?? AVATAR_COLORS.purple
}

const HEX_BY_NAME = new Map<string, string>(Object.entries(AVATAR_COLORS))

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

export type ChildInput = z.output<typeof childInput>
