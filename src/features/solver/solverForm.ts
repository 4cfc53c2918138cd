import { Keyboard } from 'react-native'
import { create } from 'zustand'
import { saveSolve } from '../../history/history'
import { announce } from '../../lib/announce'
import { solve, type Solution } from '../../solver'
import { speak } from '../series/speech'
import { getAnswers, NO_PATTERN } from './answers'

type SolverForm = {
  text: string
  error: string | null
  solution: Solution | null
  /** Counts the results shown, so that each makes its entrance, even a repeat of the last. */
  turn: number
}

/** Kept outside the screen, because History and Results put series into it. */
export const useSolverForm = create<SolverForm>(() => ({
  text: '',
  error: null,
  solution: null,
  turn: 0,
}))

/** The last result stays in sight: it may be asking for one more term. */
export function editSeries(text: string): void {
  useSolverForm.setState({ text, error: null })
}

export function replaceSeries(text: string): void {
  useSolverForm.setState({ text, error: null, solution: null })
}

/** Shows a series with its result, and saves nothing. */
export function showSeries(text: string): Solution | null {
  const outcome = solve(text)
  if ('error' in outcome) {
    useSolverForm.setState({ text, error: outcome.error, solution: null })
    return null
  }
  useSolverForm.setState(({ turn }) => ({ text, error: null, solution: outcome, turn: turn + 1 }))
  Keyboard.dismiss()
  announce(speak(summariseSolution(outcome)))
  return outcome
}

export function solveSeries(text: string): void {
  const solution = showSeries(text)
  if (solution) saveSolve(text, solution)
}

function summariseSolution({ pattern }: Solution): string {
  if (!pattern) return NO_PATTERN
  return [pattern.name, ...getAnswers(pattern).map(({ name, terms }) => `${name}: ${terms}`)].join(
    '. ',
  )
}
