import { useEffect, type ReactNode } from 'react'
import { AccessibilityInfo } from 'react-native'
import { t } from '@/shared/i18n'
import { Card } from '@/shared/ui/card'
import { IconTile } from '@/shared/ui/icon-tile'
import { Text } from '@/shared/ui/text'
import type { CelebrationContent } from '../model/content'
import { useLazyModule } from '@/shared/lib/lazy-module'
import { lazyGraphics } from '@/shared/ui/graphics'

const DISPLAY_DURATION_MS = 3000

type Props = CelebrationContent & { onEnd: () => void }

function TimedCard({ icon, tone, title, detail, amount, onEnd }: Props): ReactNode {
  const announcement = t('streaks.celebration.announcement', { title, detail, amount })

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement)
    const timer = setTimeout(onEnd, DISPLAY_DURATION_MS)
    return () => clearTimeout(timer)
  }, [announcement, onEnd])

  return (
    <Card className="min-w-56 items-center gap-1 border border-line p-6 shadow-float">
      <IconTile large name={icon} tone={tone} />
      <Text variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      {detail ? (
        <Text tone="soft" className="text-center">
          {detail}
        </Text>
      ) : null}
      {amount ? (
        <Text variant="title" tone="success">
          {amount}
        </Text>
      ) : null}
    </Card>
  )
}

export function CelebrationCard(props: Props): ReactNode {
  const { module: graphics } = useLazyModule(lazyGraphics)
  if (!graphics) return null
  return (
    <graphics.ConfettiEntrance>
      <TimedCard {...props} />
    </graphics.ConfettiEntrance>
  )
}
