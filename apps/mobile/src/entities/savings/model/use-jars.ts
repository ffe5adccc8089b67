import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { dataOf } from '@tidyjar/api'
import type { JarsInput, JarTransferInput } from '@tidyjar/api/inputs/jars'
import { api } from '@/shared/api/client'

export function useSetJars(childId: string): UseMutationResult<unknown, Error, JarsInput> {
  const params = { path: { id: childId } }
  return useMutation({
    mutationFn: (body) => dataOf(api.PUT('/children/{id}/jars', { params, body })),
  })
}

export function useDisableJars(childId: string): UseMutationResult<unknown, Error, void> {
  const params = { path: { id: childId } }
  return useMutation({ mutationFn: () => dataOf(api.DELETE('/children/{id}/jars', { params })) })
}

export function useTransferBetweenJars(
  childId: string,
): UseMutationResult<unknown, Error, JarTransferInput> {
  const params = { path: { id: childId } }
  return useMutation({
    mutationFn: (body) => dataOf(api.POST('/children/{id}/jar-transfers', { params, body })),
  })
}
