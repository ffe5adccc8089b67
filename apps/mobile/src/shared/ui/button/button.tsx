import type { ReactNode } from 'react'
import type { PressableProps } from 'react-native'
import { twMerge } from 'tailwind-merge'
import { Icon, type IconName } from '../icon'
import { Pressable } from '../pressable'
import { Spinner } from '../spinner'
import { Text } from '../text'

const VARIANTS = {
  primary: { tone: 'onPrimary', box: 'bg-primary' },
  secondary: { tone: 'primary', box: 'bg-primary-tint' },
  danger: { tone: 'danger', box: 'bg-danger-tint' },
  plain: { tone: 'primary', box: 'px-2' },
} as const

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string
  icon?: IconName
  variant?: keyof typeof VARIANTS
  small?: boolean
  loading?: boolean
}

export function Button({
  label,
  icon,
  variant = 'primary',
  small = variant === 'plain',
  loading,
  disabled,
  className,
  ...props
}: ButtonProps): ReactNode {
  const { tone, box } = VARIANTS[variant]
  return (
    <Pressable
      aria-label={label}
      disabled={disabled || loading}
      className={twMerge(
        'max-w-full flex-row items-center justify-center gap-2 rounded-2xl px-4 py-2',
        small ? 'min-h-11' : 'min-h-13',
        box,
        className,
      )}
      {...props}
    >
      {loading ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} size={20} />}
      <Text
        variant="strong"
        tone={tone}
        className={twMerge('min-w-0 shrink text-center', !small && 'text-lg leading-snug')}
      >
        {label}
      </Text>
    </Pressable>
  )
}
