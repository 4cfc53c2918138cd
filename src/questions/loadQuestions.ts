import { isOffline } from '../lib/connectivity'
import { logProblem } from '../lib/log'
import { bundledQuestions } from './bundle'
import { cachedQuestions, cacheQuestions } from './cache'
import { type Deal, deal } from './deal'
import type { Difficulty, Question, QuestionSource } from './question'
import { shownIds } from './shown'

export const FETCH_LIMIT_MS = 5000

/** Never rejects. A reply that misses the limit is ignored. */
async function drawOnline(difficulty: Difficulty, source: QuestionSource): Promise<Question[]> {
  let timer: ReturnType<typeof setTimeout> | undefined
  const limit = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error(`No reply in ${FETCH_LIMIT_MS} ms`)), FETCH_LIMIT_MS)
  })
  const draw = isOffline().then((offline) => (offline ? [] : source(difficulty)))
  try {
    return await Promise.race([draw, limit])
  } catch (error) {
    logProblem(`Could not fetch ${difficulty} questions`, error)
    return []
  } finally {
    clearTimeout(timer)
  }
}

export async function loadQuestions(difficulty: Difficulty, source: QuestionSource): Promise<Deal> {
  const online = await drawOnline(difficulty, source)
  cacheQuestions(difficulty, online)
  return deal({
    online,
    cached: cachedQuestions(difficulty),
    bundled: bundledQuestions(difficulty),
    shownIds: shownIds(difficulty),
  })
}
