import type { Locator, Page } from '@playwright/test'

/** Counts from the page's own events, so that no step of a test can go uncounted. */
export async function countInputs(page: Page) {
  const counter = await page.locator('body').evaluateHandle(({ ownerDocument }: any) => {
    const state = { tapCount: 0, typedFields: new Set() }
    ownerDocument.addEventListener('pointerdown', () => state.tapCount++, true)
    ownerDocument.addEventListener(
      'input',
      (event: any) => state.typedFields.add(event.target),
      true,
    )
    return state
  })
  return () =>
    counter.evaluate(({ tapCount, typedFields }) => ({
      tapCount,
      typedFieldCount: typedFields.size,
    }))
}

/** Unlike `fill`, this needs a tap on a field that lacks the focus, as a user would. */
export async function typeInto(field: Locator, value: string) {
  const isFocused = await field.evaluate(
    (element: any) => element === element.ownerDocument.activeElement,
  )
  if (!isFocused) await field.click()
  await field.page().keyboard.insertText(value)
}
