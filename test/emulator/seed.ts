import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing'
import { doc, writeBatch } from 'firebase/firestore'
import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { EMULATOR } from '../../dev/emulator'

export type Row = Record<string, unknown>

/** A project that no other test uses. The emulator makes one on first mention. */
export function freshProject(): string {
  return `demo-${randomUUID().slice(0, 18)}`
}

/** A project in the emulator, under the rules that the app ships unless others are given. */
export function openProject(
  projectId: string,
  rules = readFileSync(join(__dirname, '../../firestore.rules'), 'utf8'),
): Promise<RulesTestEnvironment> {
  return initializeTestEnvironment({ projectId, firestore: { ...EMULATOR, rules } })
}

/** Makes these rows the project's whole question bank, as an editor would in the console. */
export async function seedQuestions(projectId: string, rows: Row[], rules?: string): Promise<void> {
  const project = await openProject(projectId, rules)
  await project.clearFirestore()
  await project.withSecurityRulesDisabled(async (editor) => {
    const firestore = editor.firestore()
    const batch = writeBatch(firestore)
    rows.forEach((row, index) => batch.set(doc(firestore, `questions/row-${index}`), row))
    await batch.commit()
  })
  await project.cleanup()
}
