import { dayAt, resolveTimeZone } from '@tidyjar/dates'
import { Redirect } from 'expo-router'
import { useMemo, type PropsWithChildren, type ReactNode } from 'react'
import { createFormat, FormatContext } from '@/shared/lib/format'
import { useNow } from '@/shared/lib/use-now'
import { QueryState } from '@/shared/ui/query-state'
import { FamilyContext, useFamilyQuery, type Family } from '../model/use-family'

function FamilyProvider({ family, children }: PropsWithChildren<{ family: Family }>): ReactNode {
  const { currency, days } = family
  const timeZone = useMemo(() => resolveTimeZone(family.timeZone), [family.timeZone])
  const now = useNow(5000)
  // `family.today` would go stale offline, so the day comes from the midnights that the server sent.
  const today = days.find(({ endsAt }) => now < new Date(endsAt))?.day ?? dayAt(now, timeZone)
  const format = useMemo(() => createFormat(currency, timeZone, today), [currency, timeZone, today])
  return (
    <FamilyContext value={family}>
      <FormatContext value={format}>{children}</FormatContext>
    </FamilyContext>
  )
}

/** Shows its screens once the family is known, so that they can count on `useFamily`. */
export function FamilyGate({ children }: PropsWithChildren): ReactNode {
  return (
    <QueryState query={useFamilyQuery()}>
      {(family) =>
        family ? (
          <FamilyProvider family={family}>{children}</FamilyProvider>
        ) : (
          <Redirect href="/create-family" />
        )
      }
    </QueryState>
  )
}
