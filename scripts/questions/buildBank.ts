import { createHash } from 'node:crypto'

import type { Difficulty, Question } from '../../src/questions/question'
import { formatSeries, getLesson } from '../../src/quiz/coaching'
import { type Random, seededRandom } from '../lib/random'
import { EASY } from './easy'
import { type Puzzle, findUnfairness } from './fairness'
import { HARD } from './hard'
import { MEDIUM } from './medium'
import { chooseWrongOptions } from './options'
import type { Recipe } from './recipe'

const UPDATED_AT = '2027-01-07T00:00:00.000Z'
const INNER_SHARE = 0.28
const MAX_ATTEMPTS = 2000

type Draft = Puzzle & Pick<Question, 'hint' | 'steps'> & { kind: string }

function digest(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 8)
}

function randomFor(text: string): Random {
  return seededRandom(parseInt(digest(text), 16))
}

/**
 * Two questions are duplicates if they share either key: the whole series, or the last two terms
 * before the blank with its answer.
 */
function getDuplicateKeys(series: number[], blankIndex: number): string[] {
  return [series.join(), series.slice(blankIndex - 2, blankIndex + 1).join()]
}

function generateDrafts(recipe: Recipe, difficulty: Difficulty, usedKeys: Set<string>): Draft[] {
  const random = randomFor(recipe.name)
  const innerBlankCount = recipe.endOnly ? 0 : Math.round(recipe.count * INNER_SHARE)
  const drafts: Draft[] = []
  for (let attempt = 0; drafts.length < recipe.count; attempt++) {
    if (attempt === MAX_ATTEMPTS) {
      throw new Error(
        `Recipe "${recipe.name}" has count ${recipe.count}, but only ${drafts.length} fair series`,
      )
    }
    const series = recipe.make(random)
    const isInner = drafts.length < innerBlankCount
    const blankIndex = isInner ? random.int(2, series.length - 2) : series.length - 1
    const puzzle: Puzzle = {
      difficulty,
      prompt: isInner ? 'Which number is missing?' : 'What comes next?',
      terms: series.filter((_, index) => index !== blankIndex),
      blankIndex,
      answer: series[blankIndex],
    }
    const keys = getDuplicateKeys(series, blankIndex)
    const showsAnswer = recipe.kind !== 'cycle' && puzzle.terms.includes(puzzle.answer)
    if (showsAnswer || keys.some((key) => usedKeys.has(key))) continue
    const pattern = getLesson(puzzle)?.pattern
    if (pattern?.id !== recipe.kind || findUnfairness(puzzle)) continue
    for (const key of keys) usedKeys.add(key)
    drafts.push({ ...puzzle, kind: recipe.kind, hint: pattern.hint, steps: pattern.steps })
  }
  return drafts
}

function buildLevel(recipes: Recipe[], difficulty: Difficulty, usedKeys: Set<string>): Question[] {
  const drafts = recipes.flatMap((recipe) => generateDrafts(recipe, difficulty, usedKeys))
  return chooseWrongOptions(drafts).map((wrong, i) => {
    // The id comes from the series alone, so a rebuilt bank keeps what a learner has seen.
    const id = `${difficulty}-${digest(formatSeries(drafts[i]))}`
    const isChoice = wrong.length > 0
    return {
      id,
      ...drafts[i],
      answerType: isChoice ? 'choice' : 'numeric',
      options: isChoice ? randomFor(id).shuffle([...wrong, drafts[i].answer]) : [],
      source: 'bundled',
      updatedAt: UPDATED_AT,
    }
  })
}

export function buildBank(): Record<Difficulty, Question[]> {
  const usedKeys = new Set<string>()
  return {
    easy: buildLevel(EASY, 'easy', usedKeys),
    medium: buildLevel(MEDIUM, 'medium', usedKeys),
    hard: buildLevel(HARD, 'hard', usedKeys),
  }
}
