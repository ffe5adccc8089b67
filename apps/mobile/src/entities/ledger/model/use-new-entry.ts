import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { dataOf } from '@tidyjar/api'
import type { AdjustmentInput, PayoutInput } from '@tidyjar/api/inputs/ledger'
import { useState } from 'react'
import { api } from '@/shared/api/client'
import { hasCode } from '@/shared/lib/error-text'
import { withSavedKey } from './saved-key'

/** A caller that has saved a key of its own passes it as `key`. */
export function useRecordPayout(): UseMutationResult<
  unknown,
  Error,
  PayoutInput & { key?: string }
> {
  const [openedAtMs] = useState(Date.now)
  return useMutation({
    mutationFn({ key: ownKey, advance, ...payout }) {
      // A payout whose reply was lost has lowered the balance, so its retry may come as an
      // advance. It keeps its key, and a key that is used up means that the payout is recorded.
      const send = (key: string): Promise<unknown> =>
        dataOf(
          api.POST('/payouts', {
            params: { header: { 'idempotency-key': key } },
            body: { ...payout, advance },
          }),
        ).catch(
          (error: unknown) => hasCode(error, 'IDEMPOTENCY_KEY_REUSED') || Promise.reject(error),
        )
      return ownKey ? send(ownKey) : withSavedKey(payout, openedAtMs, send)
    },
  })
}

export function useAdjustBalance(): UseMutationResult<unknown, Error, AdjustmentInput> {
  const [openedAtMs] = useState(Date.now)
  return useMutation({
    mutationFn: (body) =>
      withSavedKey(body, openedAtMs, (key) =>
        dataOf(api.POST('/adjustments', { params: { header: { 'idempotency-key': key } }, body })),
      ),
  })
}
