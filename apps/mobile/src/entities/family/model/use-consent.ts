import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { dataOf } from '@tidyjar/api'
import { api } from '@/shared/api/client'
import type { Family } from './use-family'

export function useGiveConsent(): UseMutationResult<Family, Error, { code: string }> {
  return useMutation({ mutationFn: (body) => dataOf(api.POST('/family/consent', { body })) })
}

export function useResendConsentCode(): UseMutationResult<undefined, Error, void> {
  return useMutation({ mutationFn: () => dataOf(api.POST('/family/consent/resend')) })
}
