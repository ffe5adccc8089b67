import { TASK_ICONS, type TaskIcon } from '@tidyjar/api/inputs/task'
import { useState, type ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { View } from 'react-native'
import { t } from '@/shared/i18n'
import { IconTile } from '@/shared/ui/icon-tile'
import { Pressable } from '@/shared/ui/pressable'
import { Sheet } from '@/shared/ui/sheet'
import type { FieldProps } from '../../model/schema'
import { suggestIcon } from '../../model/suggest-icon'

export function IconField({ control, title }: FieldProps & { title: string }): ReactNode {
  const { field } = useController({ control, name: 'icon' })
  const [isOpen, setIsOpen] = useState(false)
  const shown = field.value ?? suggestIcon(title)

  function handlePick(icon: TaskIcon): void {
    field.onChange(icon)
    setIsOpen(false)
  }

  return (
    <>
      <Pressable
        aria-label={t('taskIcons.current', { name: t(`taskIcons.names.${shown}`) })}
        onPress={() => setIsOpen(true)}
      >
        <IconTile name={shown} />
      </Pressable>
      {isOpen && (
        <Sheet
          title={t('taskIcons.choose')}
          caption={t('taskIcons.why')}
          onClose={() => setIsOpen(false)}
        >
          <View
            role="radiogroup"
            aria-label={t('taskIcons.choose')}
            className="-mx-1 flex-row flex-wrap"
          >
            {TASK_ICONS.map((icon) => (
              <Pressable
                key={icon}
                role="radio"
                aria-checked={icon === shown}
                aria-label={t(`taskIcons.names.${icon}`)}
                className="w-[16.66%] items-center py-2"
                onPress={() => handlePick(icon)}
              >
                <IconTile name={icon} tone={icon === shown ? 'onPrimary' : 'primary'} />
              </Pressable>
            ))}
          </View>
        </Sheet>
      )}
    </>
  )
}
