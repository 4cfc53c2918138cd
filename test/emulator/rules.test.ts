import { assertFails } from '@firebase/rules-unit-testing'
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore'

import { questionRow } from './rows'
import { freshProject, openProject } from './seed'

const QUESTION = 'questions/one'
const OTHER_PATHS = [
  'users/ana',
  'roles/ana',
  'entitlements/ana',
  'sessions/one',
  'questions/one/notes/one',
  'users/ana/questions/one',
]

let project

beforeAll(async () => {
  setLogLevel('error')
  project = await openProject(freshProject())
  await project.withSecurityRulesDisabled(async (editor) => {
    const firestore = editor.firestore()
    for (const path of [QUESTION, ...OTHER_PATHS]) {
      await setDoc(doc(firestore, path), questionRow(1, { owner: 'ana' }))
    }
  })
})

afterAll(() => project.cleanup())

describe.each([
  ['an anonymous client', () => project.unauthenticatedContext()],
  ['a signed-in client', () => project.authenticatedContext('ana')],
  [
    'a client that claims to be an admin',
    () => project.authenticatedContext('ana', { admin: true, role: 'admin' }),
  ],
])('%s', (_, connect) => {
  let firestore
  beforeAll(() => void (firestore = connect().firestore()))

  test('reads and lists questions', async () => {
    expect((await getDoc(doc(firestore, QUESTION))).get('answer')).toBe(41)
    expect((await getDocs(collection(firestore, 'questions'))).size).toBe(1)
  })

  test.each([QUESTION, ...OTHER_PATHS])('cannot create, update or delete at %s', async (path) => {
    await assertFails(setDoc(doc(firestore, `${path}-new`), questionRow(2, { owner: 'ana' })))
    await assertFails(updateDoc(doc(firestore, path), { answer: 0 }))
    await assertFails(deleteDoc(doc(firestore, path)))
  })

  test.each(OTHER_PATHS)('cannot read or list at %s', async (path) => {
    await assertFails(getDoc(doc(firestore, path)))
    await assertFails(getDocs(doc(firestore, path).parent))
  })
})
