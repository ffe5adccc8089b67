import { useState, type ReactNode } from 'react'
import type { Child } from '@/entities/child'
import { useFamily } from '@/entities/family'
import { useConfirmSignOut } from '@/features/sign-out'
import { t } from '@/shared/i18n'
import { Avatar } from '@/shared/ui/avatar'
import { Button } from '@/shared/ui/button'
import { Pressable } from '@/shared/ui/pressable'
import { Sheet } from '@/shared/ui/sheet'

/** Signing out needs a new code from a parent, so it lies three deliberate taps away. */
export function ProfileButton({ child }: { child: Child }): ReactNode {
  const family = useFamily()
  const handleSignOut = useConfirmSignOut()
  const [isOpen, setIsOpen] = useState(false)
  const handleClose = (): void => setIsOpen(false)
  return (
    <>
      <Pressable
        aria-label={t('myTasks.profile')}
        className="rounded-full"
        onPress={() => setIsOpen(true)}
      >
        <Avatar person={child} />
      </Pressable>
      {isOpen && (
        <Sheet
          title={child.displayName}
          caption={family.name}
          leading={<Avatar person={child} />}
          onClose={handleClose}
        >
          <Button icon="checkbox" label={t('myTasks.backToTasks')} onPress={handleClose} />
          <Button variant="plain" label={t('auth.signOut.action')} onPress={handleSignOut} />
        </Sheet>
      )}
    </>
  )
}
