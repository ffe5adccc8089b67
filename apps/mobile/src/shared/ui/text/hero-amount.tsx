import type { ComponentProps, ReactNode } from 'react'
import { Text } from './text'

/** The longest amount that fits a card at 320 px in the `hero` size. */
const MAX_HERO_LENGTH = 9

/** A screen's leading amount. A long one is set smaller, so that it never wraps between digits. */
export function HeroAmount(props: ComponentProps<typeof Text> & { children: string }): ReactNode {
  return <Text variant={props.children.length > MAX_HERO_LENGTH ? 'title' : 'hero'} {...props} />
}
