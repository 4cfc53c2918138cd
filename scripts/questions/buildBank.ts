import { createHash } from 'node:crypto'

import type { Difficulty, Question } from '../../src/questions/question'
import { seriesText } from '../../src/quiz/coaching'
import { lessonOn } from '../../src/solver'
import { type Random, seededRandom } from '../lib/random'
import { EASY } from './easy'
import { type Puzzle, unfairness } from './fairness'
import { HARD } from './hard'
import { MEDIUM } from './medium'
import { chooseWrongOptions } from './options'
import type { Recipe } from './recipe'

const UPDATED_AT = '2027-01-07T00:00:00.000Z'
const INNER_SHARE = 0.28
const MOST_DRAWS = 2000

type Draft = Puzzle & Pick<Question, 'hint' | 'steps'> & { kind: string }

function digest(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 8)
}

function randomFor(text: string): Random {
  return seededRandom(parseInt(digest(text), 16))
}

/** `used` holds every series drawn so far, so that none is asked twice with different blanks. */
function draft(recipe: Recipe, difficulty: Difficulty, used: Set<string>): Draft[] {
  const random = randomFor(recipe.name)
  const drafts: Draft[] = []
  for (let draws = 0; drafts.length < recipe.count; draws++) {
    if (draws === MOST_DRAWS)
      throw new Error(`"${recipe.name}" has only ${drafts.length} fair series`)
    const series = recipe.make(random)
    const isInner = !recipe.endOnly && drafts.length < Math.round(recipe.count * INNER_SHARE)
    const blankIndex = isInner ? random.int(2, series.length - 2) : series.length - 1
    const puzzle: Puzzle = {
      difficulty,
      prompt: isInner ? 'Which number is missing?' : 'What comes next?',
      terms: series.filter((_, place) => place !== blankIndex),
      blankIndex,
      answer: series[blankIndex],
    }
    const isCopied = recipe.kind !== 'cycle' && puzzle.terms.includes(puzzle.answer)
    // Hints use the word "one", and an answer of 0 leaves too few plausible wrong options.
    if (used.has(series.join()) || isCopied || Math.abs(puzzle.answer) < 2) continue
    const pattern = lessonOn(seriesText(puzzle))?.pattern
    if (pattern?.id !== recipe.kind || unfairness(puzzle)) continue
    used.add(series.join())
    drafts.push({ ...puzzle, kind: recipe.kind, hint: pattern.hint, steps: pattern.steps })
  }
  return drafts
}

function buildLevel(recipes: Recipe[], difficulty: Difficulty, used: Set<string>): Question[] {
  const drafts = recipes.flatMap((recipe) => draft(recipe, difficulty, used))
  return chooseWrongOptions(drafts).map((wrong, i) => {
    // The id comes from the series alone, so a rebuilt bank keeps what a learner has seen.
    const id = `${difficulty}-${digest(seriesText(drafts[i]))}`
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
  const used = new Set<string>()
  return {
    easy: buildLevel(EASY, 'easy', used),
    medium: buildLevel(MEDIUM, 'medium', used),
    hard: buildLevel(HARD, 'hard', used),
  }
}
