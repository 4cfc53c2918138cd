import * as v from 'valibot'

import { Shelf } from '../lib/storage/shelf'
import { DIFFICULTIES, type Difficulty, type Question } from './question'

/** Well above what a level's bundle and cache hold. A question older than this counts as unseen. */
const REMEMBERED_PER_LEVEL = 600

const shelf = new Shelf()
const levels = shelf.list(
  'shown',
  v.object({ difficulty: v.picklist(DIFFICULTIES), questionIds: v.array(v.string()) }),
  'difficulty',
)

export async function openShown(): Promise<void> {
  await shelf.open()
  await levels.readOlder()
}

/** The questions that have been on screen, answered or not, the longest unseen first. */
export function shownIds(difficulty: Difficulty): string[] {
  return levels.find(difficulty)?.questionIds ?? []
}

export function markShown({ id, difficulty }: Question): void {
  const others = shownIds(difficulty).filter((other) => other !== id)
  levels.put({ difficulty, questionIds: [...others, id].slice(-REMEMBERED_PER_LEVEL) })
}
