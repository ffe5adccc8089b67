import type { ComponentProps, ReactNode } from 'react'
import { Text } from '../text'
import { usePageHeading } from './use-page-heading'

interface Props extends ComponentProps<typeof Text> {
  children: string
  /** Replaces a title that contains family text, which must stay out of the browser's history. */
  pageTitle?: string
}

/** A screen's level-1 heading. In a browser it also sets the page title. */
export function ScreenTitle({ pageTitle, ...props }: Props): ReactNode {
  return <Text role="heading" {...usePageHeading(pageTitle ?? props.children)} {...props} />
}
