import { earlier, type Formula, leavesOf, part } from './formula'

/** What the learner is told about one idea, such as "multiply, then add". */
export type Idea = {
  id: string
  name: string
  /** Where to look. It holds no digits, so it cannot give an answer away. */
  hint: string
  /** What each side series is called, where its operator does not say. */
  nouns?: string[]
  /** A sentence that opens the steps, for an idea that a learner may not have met. */
  note?: string
  /** Replaces the sentence made from the formula. `#` is "term", "gap" and so on. */
  lead?: string
  /** How a learner gets the side series straight from the terms, as with gaps. */
  measure?: Formula
}

/** One form of an idea. Its formulas take turns; most shapes have only one. */
export type Shape = {
  idea: Idea
  /** How unusual the shape is, in the units of cost.ts. */
  cost: number
  formulas: Formula[]
  /** How many starting terms it needs. */
  order: number
}

export function shape(idea: Idea, cost: number, ...formulas: Formula[]): Shape {
  let order = 0
  formulas.forEach((formula, turn) => {
    for (const back of leavesOf(formula, 'earlier')) order = Math.max(order, back - turn)
  })
  return { idea, cost, formulas, order }
}

/** The term being made, and the three before it. */
export const TERM = earlier(0)
export const LAST = earlier(1)
export const SECOND_LAST = earlier(2)
export const THIRD_LAST = earlier(3)

/** Side series. Where some are guessed, the search works out the last from the terms. */
export const X = part(0)
export const Y = part(1)
export const Z = part(2)
