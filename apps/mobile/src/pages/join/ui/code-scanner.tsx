import { joinInput } from '@tidyjar/api/inputs/auth'
import { useCameraPermissions, type BarcodeScanningResult } from 'expo-camera'
import { useRef, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { t } from '@/shared/i18n'
import { Banner } from '@/shared/ui/banner'
import { ScannerCamera } from '../lib/scanner-camera'

export function CodeScanner({ onScan }: { onScan: (code: string) => void }): ReactNode {
  const [permission] = useCameraPermissions({ request: true })
  const [hasFailed, setHasFailed] = useState(false)
  const [sawOtherCode, setSawOtherCode] = useState(false)
  // The camera reports a code many times a second, and each wrong one counts toward the lockout.
  const isDone = useRef(false)

  function handleBarcode({ data }: BarcodeScanningResult): void {
    if (isDone.current) return
    const code = joinInput.shape.code.safeParse(data).data
    if (!code) return setSawOtherCode(true)
    isDone.current = true
    onScan(code)
  }

  if (hasFailed || permission?.granted === false)
    return <Banner tone="warning" icon="videocam-off" message={t('children.scan.noCamera')} />
  return (
    <>
      <View className="h-72 items-center justify-center overflow-hidden rounded-3xl bg-muted">
        {permission && (
          <ScannerCamera
            facing="back"
            style={StyleSheet.absoluteFill}
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={handleBarcode}
            onMountError={() => setHasFailed(true)}
          />
        )}
        <View className="size-52 rounded-3xl border-4 border-white" />
      </View>
      <Banner
        icon="qr-code"
        tone={sawOtherCode ? 'warning' : 'primary'}
        message={t(sawOtherCode ? 'children.scan.wrong' : 'children.scan.hint')}
      />
    </>
  )
}
