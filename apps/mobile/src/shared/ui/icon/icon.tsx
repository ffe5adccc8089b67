import Ionicons from '@expo/vector-icons/Ionicons'
import type { ComponentProps, ReactNode } from 'react'
import { withUniwind } from 'uniwind'
import { TONES, type Tone } from '../tone'

const Glyph = withUniwind(Ionicons)

export type IconName = ComponentProps<typeof Ionicons>['name']

/** Hidden from screen readers: the text or label beside it carries the meaning. */
export function Icon({
  name,
  size = 22,
  tone = 'ink',
}: {
  name: IconName
  size?: number
  tone?: Tone
}): ReactNode {
  return <Glyph aria-hidden name={name} size={size} className={TONES[tone].text} />
}
