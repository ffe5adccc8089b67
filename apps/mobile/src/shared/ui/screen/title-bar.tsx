import type { ReactNode } from 'react'
import { View } from 'react-native'
import { t } from '../../i18n'
import { goBack } from '../../lib/go-back'
import { IconButton } from '../icon-button'
import { Text } from '../text'
import { ScreenTitle } from './screen-title'

export interface HeaderProps {
  title: string
  /** Required when `title` contains family text. See `ScreenTitle`. */
  pageTitle?: string
  /** A small line above the title. */
  eyebrow?: string
  /** The way out of a screen that is not a tab. */
  exit?: 'back' | 'close'
  leading?: ReactNode
  action?: ReactNode
}

const LONG_TITLE_LENGTH = 26

function getTitleVariant(title: string, isCompact: boolean): 'title' | 'heading' | 'section' {
  if (title.length >= LONG_TITLE_LENGTH) return 'section'
  return isCompact ? 'heading' : 'title'
}

export function TitleBar({
  title,
  pageTitle,
  eyebrow,
  exit,
  leading,
  action,
}: HeaderProps): ReactNode {
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      {exit && (
        <IconButton
          icon={exit === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${exit}`)}
          className="-mx-2.5"
          onPress={goBack}
        />
      )}
      {leading}
      <View className="flex-1">
        {eyebrow ? <Text variant="caption">{eyebrow}</Text> : null}
        <ScreenTitle
          pageTitle={pageTitle}
          variant={getTitleVariant(title, Boolean(exit || leading))}
          numberOfLines={3}
        >
          {title}
        </ScreenTitle>
      </View>
      {action}
    </View>
  )
}
