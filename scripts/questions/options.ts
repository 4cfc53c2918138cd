import { getLesson } from '../../src/quiz/coaching'
import type { Slip } from '../../src/solver'
import { acceptedAnswers, type Puzzle } from './fairness'
import { luck, TRICKS } from './tricks'

/** Below a third, because questions with fewer than three usable slips are numeric too. */
const NUMERIC_SHARE = 0.28
const PASSES = 6

/** A miscount teaches less than a slip of method, so it is used only where balance needs it. */
const MISCOUNT_PENALTY = 2

/** Three wrong options, or none for a typed answer, with how far each tally moves from its aim. */
type Offer = { wrong: number[]; penalty: number; drift: number[] }

function usableSlips(puzzle: Puzzle): Slip[] {
  const { terms, answer, blankIndex } = puzzle
  const defensible = acceptedAnswers(puzzle).map(({ value }) => value)
  const largest = Math.max(...[...terms, answer].map(Math.abs))
  const least = Math.min(...terms, answer) < 0 ? -Infinity : 0
  const beside = [terms[blankIndex - 1], terms[blankIndex]]
  return (getLesson(puzzle)?.slips ?? []).filter(
    ({ value }) =>
      Number.isInteger(value) &&
      value >= least &&
      Math.abs(value) <= 4 * largest &&
      !defensible.includes(value) &&
      (!beside.includes(value) || terms.filter((term) => term === value).length > 1),
  )
}

function offersFor(puzzle: Puzzle): Offer[] {
  const slips = usableSlips(puzzle)
  const tricks = Object.values(TRICKS)
  const triples = slips.flatMap((a, i) =>
    slips.slice(i + 1).flatMap((b, j) => slips.slice(i + j + 2).map((c) => [a, b, c])),
  )
  const typed = { wrong: [], penalty: 0, drift: [1 - NUMERIC_SHARE, ...tricks.map(() => 0)] }
  return triples
    .map((triple): Offer => {
      const wrong = triple.map((slip) => slip.value)
      const lucks = tricks.map(
        (trick) => luck(trick, [...wrong, puzzle.answer], puzzle.answer) - 1 / 4,
      )
      const miscounts = triple.filter((slip) => slip.kind === 'miscount').length
      return { wrong, penalty: MISCOUNT_PENALTY * miscounts, drift: [-NUMERIC_SHARE, ...lucks] }
    })
    .concat(typed)
}

/**
 * The wrong options for each puzzle of a level; none makes it a typed question. Each puzzle in
 * turn takes whichever of its slips keep the whole level closest to chance for every trick, and
 * each kind closest to its share of typed questions.
 */
export function chooseWrongOptions(puzzles: (Puzzle & { kind: string })[]): number[][] {
  const offers = puzzles.map(offersFor)
  const chosen: Offer[] = []
  const tallies = new Map<string, number>()
  for (let pass = 0; pass < PASSES; pass++) {
    puzzles.forEach(({ kind }, i) => {
      const names = [kind, ...Object.keys(TRICKS)]
      const others = names.map((name, k) => (tallies.get(name) ?? 0) - (chosen[i]?.drift[k] ?? 0))
      const strain = ({ drift, penalty }: Offer): number =>
        drift.reduce((sum, value, k) => sum + (others[k] + value) ** 2, penalty)
      chosen[i] = offers[i].reduce((best, offer) => (strain(offer) < strain(best) ? offer : best))
      names.forEach((name, k) => tallies.set(name, others[k] + chosen[i].drift[k]))
    })
  }
  return chosen.map((offer) => offer.wrong)
}
