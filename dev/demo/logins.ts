import { listChildren } from '@tidyjar/backend/repository/children'
import { lockFamily } from '@tidyjar/backend/repository/families'
import { findParentByEmail, listParents } from '@tidyjar/backend/repository/parents'
import { createContext, withFamily, type Runtime } from '@tidyjar/backend/service/context'
import { startSession, type SignIn } from '@tidyjar/backend/service/sessions'

export const DEMO_PARENT = {
  displayName: 'Sam',
  email: 'sam@tidyjar.test',
  password: 'tidyjar-demo',
}

interface DemoMember {
  id: string
  name: string
  role: SignIn['role']
}

export async function listDemoMembers(runtime: Runtime): Promise<DemoMember[]> {
  const context = createContext(runtime)
  const founder = await findParentByEmail(context, DEMO_PARENT.email)
  const family = founder?.familyId && (await lockFamily(context, founder.familyId))
  if (!family) return []
  const store = withFamily(context, family)
  const [parents, children] = await Promise.all([
    listParents(store),
    listChildren(store, store.calendar.today),
  ])
  return [
    ...parents.map(({ id, displayName }): DemoMember => ({
      id,
      name: displayName,
      role: 'parent',
    })),
    ...children
      .filter((child) => child.active)
      .map(({ id, displayName }): DemoMember => ({ id, name: displayName, role: 'child' })),
  ]
}

export async function signInDemoMember(runtime: Runtime, id: string): Promise<SignIn | undefined> {
  const member = (await listDemoMembers(runtime)).find((other) => other.id === id)
  if (!member) return undefined
  return startSession(
    createContext(runtime),
    member.role === 'parent' ? { parentId: id } : { childId: id, deviceId: crypto.randomUUID() },
  )
}
