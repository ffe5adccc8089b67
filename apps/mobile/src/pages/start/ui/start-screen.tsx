import { Redirect } from 'expo-router'
import type { ReactNode } from 'react'
import { useMember } from '@/entities/session'

const STARTS = { parent: '/home', child: '/my-tasks', nobody: '/welcome' } as const

export function StartScreen(): ReactNode {
  return <Redirect href={STARTS[useMember()?.role ?? 'nobody']} />
}
