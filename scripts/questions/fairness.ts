import type { Difficulty, Question } from '../../src/questions/question'
import { containsNumber, drawHint, getLesson } from '../../src/quiz/coaching'
import { findFits } from '../../src/solver/findFits'
import { same } from '../../src/solver/numbers/compare'
import { getTermAt } from '../../src/solver/rules/rule'
import { getMaxAcceptedCost, runDeepSearch } from '../../src/solver/search/deepSearch'

export type Puzzle = Pick<Question, 'difficulty' | 'prompt' | 'terms' | 'answer'> & {
  blankIndex: number
}

/** Keeps the sums doable in the head. */
const LARGEST: Record<Difficulty, number> = { easy: 500, medium: 750, hard: 1000 }

/** A rule that costs less than this much more than the intended one is about as simple. */
const CLEAR_LEAD = 5

/** What every rule that the solver accepts puts in the blank, the winner first. */
export function acceptedAnswers({ terms, blankIndex }: Puzzle): { value: number; cost: number }[] {
  const series = [...terms]
  if (blankIndex < terms.length) series.splice(blankIndex, 0, NaN)
  return [
    ...findFits(series).map((fit) => fit.rule),
    ...runDeepSearch(series, getMaxAcceptedCost(series), Infinity),
  ]
    .map((rule) => ({ value: getTermAt(rule, blankIndex), cost: rule.cost }))
    .filter(({ value }) => Number.isFinite(value))
}

/** Why a puzzle may not be asked, or null if it is fair. */
export function findUnfairness(puzzle: Puzzle): string | null {
  const { difficulty, terms, answer } = puzzle
  const all = [...terms, answer]
  if (all.some((term) => !Number.isInteger(term) || Math.abs(term) > LARGEST[difficulty])) {
    return 'its sums are too heavy'
  }
  // Hints contain the word "one", and 0 has too few plausible wrong options.
  if (Math.abs(answer) < 2) return 'its answer is 0, 1 or −1'
  const lesson = getLesson(puzzle)
  if (lesson?.answer !== answer) return 'the solver does not reach its key'
  if (lesson.pattern.tentative) return 'no spare term confirms it'
  if (containsNumber(lesson.pattern.hint, answer)) return 'its hint shows the answer'
  if (!drawHint(puzzle)) return 'it has no second hint'
  const [winner, ...others] = acceptedAnswers(puzzle)
  const rival = others.find(
    ({ value, cost }) => !same(value, answer) && cost < winner.cost + CLEAR_LEAD,
  )
  return rival ? `a rule about as simple gives ${rival.value}` : null
}
