import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { TONES, type Tone } from '../tone'

const VARIANTS = {
  hero: 'font-display text-5xl leading-tight',
  title: 'font-display text-[2rem] leading-tight',
  heading: 'font-display text-2xl',
  section: 'font-strong text-xl',
  strong: 'font-strong text-base leading-snug',
  body: 'font-body text-base leading-snug',
  label: 'font-strong text-sm',
  caption: 'font-body text-sm',
  tiny: 'font-label text-xs',
}

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS
  tone?: Tone
}

export function Text({
  variant = 'body',
  tone = variant === 'caption' ? 'soft' : 'ink',
  className,
  ...props
}: Props): ReactNode {
  return (
    <NativeText className={twMerge(VARIANTS[variant], TONES[tone].text, className)} {...props} />
  )
}
