import type { ReactNode } from 'react'
import { useFamily } from '@/entities/family'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { Screen } from '@/shared/ui/screen'
import { MyDay } from './my-day'
import { ProfileButton } from './profile-button'
import { StreakFlame } from './streak-flame'

export function MyTasksScreen(): ReactNode {
  const [child] = useFamily().children
  const format = useFormat()
  if (!child) return null
  return (
    <Screen
      wide
      eyebrow={format.day(format.today, 'weekday')}
      title={t('myTasks.greeting', { name: child.displayName })}
      pageTitle={t('common.tabs.myTasks')}
      leading={<ProfileButton child={child} />}
      action={<StreakFlame child={child} />}
    >
      <MyDay child={child} />
    </Screen>
  )
}
