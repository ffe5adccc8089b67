import { makeFamily } from '../support/family'
import { getRadio } from './support/controls'
import { expect, test } from './support/fixtures'
import { button, field, signInAsParent, tab, text } from './support/steps'

test('a Spanish device shows Spanish screens and a Spanish server error', async ({
  openDevice,
}) => {
  const page = await openDevice({ locale: 'es-MX' })
  await page.goto('/')
  await button(page, 'Tengo un código').click()
  await field(page, 'Código de acceso').fill('ABCD2345')
  await button(page, 'Entrar').click()
  await expect(text(page, /^Ese código no sirve/)).toBeVisible()
  await expect(page.locator('html')).toHaveAttribute('lang', 'es')
})

test('a language chosen on Welcome keeps that screen open', async ({ openDevice }) => {
  const page = await openDevice()
  await page.goto('/')
  await button(page, 'Language: English').click()
  await getRadio(page, 'Español').click()
  await button(page, 'Soy mamá o papá').click()
  await expect(text(page, 'Crea tu cuenta')).toBeVisible()
})

test('a language chosen in Settings applies at once and is saved', async ({
  openDevice,
  server,
}) => {
  const { parent } = await makeFamily(server)
  const page = await signInAsParent(await openDevice(), parent)
  await tab(page, 'Settings').click()
  await getRadio(page, 'Español').click()
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible()
  await expect.poll(() => parent.get('/me')).toMatchObject({ language: 'es' })

  await tab(page, 'Inicio').click()
  await expect(text(page, 'Nada para hoy')).toBeVisible()
  await page.reload()
  await expect(text(page, 'Nada para hoy')).toBeVisible()
})
