import {
  createContext,
  createElement,
  use,
  type ComponentType,
  type ReactNode,
  type Ref,
} from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import { twMerge } from 'tailwind-merge'

type Props = TextInputProps & { ref?: Ref<TextInput> }

export type InputComponent = ComponentType<Props>

/** A sheet provides its own kind of input. */
export const InputContext = createContext<InputComponent>(TextInput)

export function Input({ className, ...props }: Props): ReactNode {
  return createElement(use(InputContext), {
    placeholderTextColorClassName: 'accent-soft',
    className: twMerge(
      'min-h-13 w-full rounded-2xl border border-field-border bg-card px-4 py-2.5 font-label text-[1.0625rem] text-ink focus:border-primary web:-outline-offset-2',
      className,
    ),
    ...props,
  })
}
