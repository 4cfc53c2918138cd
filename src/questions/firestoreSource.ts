import {
  collection,
  type Firestore,
  getDocs,
  limit,
  orderBy,
  query,
  type QueryDocumentSnapshot,
  Timestamp,
  where,
} from 'firebase/firestore/lite'
import * as v from 'valibot'

import { logProblem } from '../lib/log'
import { type Question, type QuestionSource, QUIZ_LENGTH } from './question'
import { questionSchema } from './schema'

function validQuestions(rows: QueryDocumentSnapshot[]): Question[] {
  const valid = new Map<string, Question>()
  for (const row of rows) {
    const { updatedAt, ...fields } = row.data()
    const { success, output, issues } = v.safeParse(questionSchema, {
      ...fields,
      source: 'online',
      updatedAt: updatedAt instanceof Timestamp ? updatedAt.toDate().toISOString() : updatedAt,
    })
    const dropped = `Dropped question ${row.ref.path}`
    if (!success) logProblem(dropped, v.summarize(issues))
    else if (valid.has(output.id)) logProblem(dropped, `Another row has the id ${output.id}`)
    else valid.set(output.id, output)
  }
  return [...valid.values()]
}

/** Takes the rows that follow a random point on `randomKey`, wrapping around past the last. */
export function firestoreSource(firestore: Firestore): QuestionSource {
  return async (difficulty) => {
    const start = Math.random()
    const take = async (side: '>=' | '<', count: number): Promise<QueryDocumentSnapshot[]> => {
      const rows = query(
        collection(firestore, 'questions'),
        where('difficulty', '==', difficulty),
        where('active', '==', true),
        where('randomKey', side, start),
        orderBy('randomKey'),
        limit(count),
      )
      return (await getDocs(rows)).docs
    }
    const rows = await take('>=', QUIZ_LENGTH)
    if (rows.length < QUIZ_LENGTH) rows.push(...(await take('<', QUIZ_LENGTH - rows.length)))
    return validQuestions(rows)
  }
}
