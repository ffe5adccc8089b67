import { lazy, Suspense, type ReactNode } from 'react'
import { View } from 'react-native'
import type { Child, JoinCode } from '@/entities/child'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { useOnline } from '@/shared/lib/use-online'
import { Banner } from '@/shared/ui/banner'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { IconTile } from '@/shared/ui/icon-tile'
import { Row } from '@/shared/ui/row'
import { Spinner } from '@/shared/ui/spinner'
import { Text } from '@/shared/ui/text'
import { useJoinCode } from '../model/use-join-code'
import { ShareButtons } from './share-buttons'

const QrCode = lazy(() => import('./qr-code'))

function CodePanel({ code, expiresAt }: JoinCode): ReactNode {
  const format = useFormat()
  return (
    <View className="items-center gap-1 rounded-2xl bg-primary-tint px-2 py-4">
      <View className="mb-1 min-h-54 justify-center">
        <Suspense fallback={<Spinner />}>
          <QrCode text={code} />
        </Suspense>
      </View>
      <Text
        selectable
        testID="join-code"
        variant="title"
        tone="primary"
        className="text-center tracking-wider"
      >
        {code.replace(/.{4}/, '$&-')}
      </Text>
      <Text variant="caption" className="text-center">
        {t('children.joinCode.validUntil', { day: format.day(format.dayOf(expiresAt), 'short') })}
      </Text>
    </View>
  )
}

export function JoinCodeCard({
  child,
  firstCode,
}: {
  child: Child
  firstCode?: JoinCode
}): ReactNode {
  const isOnline = useOnline()
  const { joinCode, isUsed, isRenewing, renew } = useJoinCode(child, firstCode)
  const name = child.displayName
  return (
    <Card>
      <Row
        leading={<IconTile name="key" />}
        title={t('children.joinCode.heading', { name })}
        caption={t(joinCode ? 'children.joinCode.steps' : 'children.joinCode.hidden', { name })}
      />
      {isUsed && (
        <Banner tone="success" icon="checkmark-circle" message={t('children.joinCode.joined')} />
      )}
      {joinCode && <CodePanel {...joinCode} />}
      {joinCode && <ShareButtons childId={child.id} code={joinCode.code} />}
      <Button
        small
        variant={joinCode ? 'plain' : 'secondary'}
        icon="refresh"
        label={t('children.joinCode.make')}
        loading={isRenewing}
        disabled={!isOnline}
        onPress={renew}
      />
    </Card>
  )
}
