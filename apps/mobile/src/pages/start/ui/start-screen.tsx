import { Redirect } from 'expo-router'
import type { ReactNode } from 'react'
import { useJoinedChildren, useMember } from '@/entities/session'

const START_ROUTES = { parent: '/home', child: '/my-tasks' } as const

export function StartScreen(): ReactNode {
  const member = useMember()
  const hasProfiles = useJoinedChildren().length > 0
  if (member) return <Redirect href={START_ROUTES[member.role]} />
  return <Redirect href={hasProfiles ? '/profiles' : '/welcome'} />
}
