import { useState, type ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { t } from '@/shared/i18n'
import { Button } from '@/shared/ui/button'
import { Sheet } from '@/shared/ui/sheet'
import { CodeScanner } from './code-scanner'

export function ScanButton({ onScan }: { onScan: (code: string) => void }): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const handleClose = (): void => setIsOpen(false)

  function handleOpen(): void {
    Keyboard.dismiss()
    setIsOpen(true)
  }

  function handleScan(code: string): void {
    handleClose()
    onScan(code)
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="qr-code"
        label={t('children.scan.action')}
        onPress={handleOpen}
      />
      {isOpen && (
        <Sheet title={t('children.scan.action')} onClose={handleClose}>
          <CodeScanner onScan={handleScan} />
          <Button variant="plain" label={t('children.scan.type')} onPress={handleClose} />
        </Sheet>
      )}
    </>
  )
}
