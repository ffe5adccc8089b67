/** A color by its job. Classes are written out in full, since Tailwind finds them by search. */
export const TONES = {
  ink: { text: 'text-ink', accent: 'accent-ink', tint: 'bg-muted' },
  soft: { text: 'text-soft', accent: 'accent-soft', tint: 'bg-muted' },
  primary: { text: 'text-primary', accent: 'accent-primary', tint: 'bg-primary-tint' },
  success: { text: 'text-success', accent: 'accent-success', tint: 'bg-success-tint' },
  warning: { text: 'text-warning', accent: 'accent-warning', tint: 'bg-warning-tint' },
  danger: { text: 'text-danger', accent: 'accent-danger', tint: 'bg-danger-tint' },
  onPrimary: { text: 'text-on-primary', accent: 'accent-on-primary', tint: 'bg-primary' },
  inverse: { text: 'text-page', accent: 'accent-page', tint: 'bg-ink' },
  white: { text: 'text-white', accent: 'accent-white', tint: 'bg-scrim' },
} as const

export type Tone = keyof typeof TONES
