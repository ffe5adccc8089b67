import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { t } from '../../i18n'
import { Button, type ButtonProps } from '../button'
import { Card } from '../card'
import { Modal } from '../modal'
import { Text } from '../text'

interface Prompt {
  title: string
  message?: string
}

type Choice<Value> = Pick<ButtonProps, 'label' | 'variant' | 'icon'> & { value: Value }

/** Ours on every platform, because `Alert.alert` does nothing in a browser. */
export function Dialog({
  title,
  message,
  onClose,
  children,
}: PropsWithChildren<Prompt & { onClose: () => void }>): ReactNode {
  return (
    <Modal label={title} onClose={onClose}>
      <ScrollView
        className="bg-scrim"
        contentContainerClassName="grow items-center justify-center p-5"
      >
        <Card className="w-full max-w-sm gap-2 p-5">
          <Text role="heading" aria-level={2} variant="section">
            {title}
          </Text>
          {message ? (
            <Text tone="soft" className="mb-2">
              {message}
            </Text>
          ) : null}
          {children}
        </Card>
      </ScrollView>
    </Modal>
  )
}

// Each sheet has a host and the topmost one shows the dialog, so a dialog closes with its sheet.
const hosts: ((dialog: ReactNode) => void)[] = []

export function DialogHost(): ReactNode {
  const [dialog, setDialog] = useState<ReactNode>(null)
  useEffect(() => {
    hosts.push(setDialog)
    return () => void hosts.splice(hosts.indexOf(setDialog), 1)
  }, [])
  return dialog
}

/** Gives the chosen value, or undefined if the question was dismissed. */
export function ask<Value>({
  choices,
  cancelLabel = t('common.cancel'),
  ...prompt
}: Prompt & { choices: Choice<Value>[]; cancelLabel?: string }): Promise<Value | undefined> {
  const show = hosts.at(-1)
  return new Promise((resolve) => {
    function answer(value?: Value): void {
      show?.(null)
      resolve(value)
    }
    show?.(
      <Dialog {...prompt} onClose={() => answer()}>
        {choices.map(({ value, ...button }) => (
          <Button key={button.label} {...button} onPress={() => answer(value)} />
        ))}
        <Button variant="plain" label={cancelLabel} onPress={() => answer()} />
      </Dialog>,
    )
  })
}

export async function confirm({
  label,
  variant,
  ...prompt
}: Prompt & Pick<ButtonProps, 'label' | 'variant'> & { cancelLabel?: string }): Promise<boolean> {
  return (await ask({ ...prompt, choices: [{ label, variant, value: true }] })) ?? false
}
