import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { TONES, type Tone } from '../tone'

const VARIANTS = {
  hero: 'font-display text-5xl leading-tight web:text-[min(3rem,53px)]',
  title: 'font-display text-[2rem] leading-tight web:text-[min(2rem,42px)]',
  heading: 'font-display text-2xl web:text-[min(1.5rem,36px)]',
  section: 'font-strong text-xl web:text-[min(1.25rem,34px)]',
  strong: 'font-strong text-base leading-snug',
  body: 'font-body text-base leading-snug',
  label: 'font-strong text-sm',
  caption: 'font-body text-sm',
  tiny: 'font-label text-xs web:text-[min(0.75rem,18px)]',
}

/**
 * Limits on the user's text size, for text that is already large or that labels a seven-day grid.
 * The `web:` classes above set the same limits.
 */
const MAX_FONT_SCALES: Partial<Record<keyof typeof VARIANTS, number>> = {
  hero: 1.1,
  title: 1.3,
  heading: 1.5,
  section: 1.7,
  tiny: 1.5,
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
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      className={twMerge(VARIANTS[variant], TONES[tone].text, className)}
      {...props}
    />
  )
}
