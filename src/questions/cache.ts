import * as v from 'valibot'

import { isoDate, isoNow } from '../lib/dates'
import { Shelf } from '../lib/storage/shelf'
import { DIFFICULTIES, type Difficulty, type Question } from './question'
import { questionSchema } from './schema'

const MOST_PER_LEVEL = 100

const shelf = new Shelf()
const questions = shelf.list('questions', questionSchema, 'id')
const levels = shelf.list(
  'questionCache',
  v.object({
    difficulty: v.picklist(DIFFICULTIES),
    fetchedAt: isoDate,
    /** The latest fetched first. */
    questionIds: v.array(v.string()),
  }),
  'difficulty',
)

export async function openCache(): Promise<void> {
  await shelf.open()
  await Promise.all([questions.readOlder(), levels.readOlder()])
}

export function cachedQuestions(difficulty: Difficulty): Question[] {
  return questions.records.filter((question) => question.difficulty === difficulty)
}

/** Fresh copies replace older ones, and those fetched longest ago make room. */
export function cacheQuestions(difficulty: Difficulty, fetched: Question[]): void {
  if (fetched.length === 0) return
  const freshIds = fetched.map(({ id }) => id)
  const olderIds = levels.find(difficulty)?.questionIds ?? []
  const questionIds = [...new Set([...freshIds, ...olderIds])].slice(0, MOST_PER_LEVEL)
  questions.remove(
    (cached) =>
      freshIds.includes(cached.id) ||
      (cached.difficulty === difficulty && !questionIds.includes(cached.id)),
  )
  for (const question of fetched) questions.put(question)
  levels.put({ difficulty, fetchedAt: isoNow(), questionIds })
}
