import { useIsMutating, useMutation } from '@tanstack/react-query'
import { ApiError } from '@tidyjar/api'
import { useKeepAwake } from 'expo-keep-awake'
import { useState, type ReactNode } from 'react'
import { t } from '@/shared/i18n'
import { useFormat } from '@/shared/lib/format'
import { useOnline } from '@/shared/lib/use-online'
import { Banner } from '@/shared/ui/banner'
import { Button, type ButtonProps } from '@/shared/ui/button'
import { saveZip } from '../lib/save-zip'
import { downloadExport } from '../model/download-export'

const mutationKey = ['export']

/** Deleting waits for this, or it would cut short the copy that is being saved. */
export function useIsExporting(): boolean {
  return useIsMutating({ mutationKey }) > 0
}

/** Disables the auto-lock while mounted. A locked phone suspends the app and its download. */
function KeepAwake(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  return null
}

/** It reports beside itself, since a sheet would cover a toast. */
export function ExportButton({
  label,
  variant,
}: Pick<ButtonProps, 'label' | 'variant'>): ReactNode {
  const { today } = useFormat()
  const isOnline = useOnline()
  const [megabytes, setMegabytes] = useState(0)
  const {
    mutate,
    error,
    isPending,
    data: isSaved,
  } = useMutation({
    mutationKey,
    mutationFn: () =>
      saveZip(`tidyjar-${today}.zip`, () =>
        downloadExport((bytes) => setMegabytes(Math.floor(bytes / 1e6))),
      ),
    onSettled: () => setMegabytes(0),
  })
  return (
    <>
      <Button
        small
        variant={variant}
        icon="download-outline"
        label={megabytes > 0 ? t('dataExport.progress', { megabytes }) : label}
        loading={useIsExporting()}
        disabled={!isOnline}
        onPress={() => mutate()}
      />
      {isPending && <KeepAwake />}
      {isSaved && <Banner tone="success" icon="checkmark-circle" message={t('dataExport.saved')} />}
      {error && (
        <Banner
          tone="danger"
          message={error instanceof ApiError ? error.message : t('dataExport.failed')}
        />
      )}
    </>
  )
}
