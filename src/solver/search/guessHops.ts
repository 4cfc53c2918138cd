import {
  addThenDivide,
  minusFirst,
  multiplyThenAdd,
  multiplyThenNudge,
  plusFirst,
  takingTurns,
} from '../catalogue/hops'
import { counting, multiplying } from '../detect/basics'
import { isBlank } from '../numbers/compare'
import type { Operator } from '../rules/formula'
import { constant } from '../rules/rule'
import type { Shape } from '../rules/shape'
import type { Guess, Survey } from './survey'

const USUAL_MULTIPLIERS = [2, 3]

const STANDING_GUESSES: Guess[] = [
  ...USUAL_MULTIPLIERS.map((by) => ({ shape: multiplyThenAdd, guides: [constant(by)] })),
  ...[1, -1, 2, -2, 3, -3].map((by) => ({ shape: multiplyThenNudge, guides: [constant(by)] })),
]

/** Fixed or steadily changing factors that are about `ratio` at hop number `hop`. */
function factorsNear(shape: Shape, ratio: number, hop: number): Guess[] {
  if (!(Math.abs(ratio) < 20)) return []
  const guesses: Guess[] = []
  const nearest = Math.round(ratio)
  for (const factor of [nearest, ratio < nearest ? nearest - 1 : nearest + 1]) {
    for (const step of [0, 1, -1, 2]) {
      const start = factor - step * hop
      const isStanding = shape === multiplyThenAdd && USUAL_MULTIPLIERS.includes(factor)
      if (step === 0 ? Math.abs(factor) < 2 || isStanding : start < 0 || factor < 1) continue
      guesses.push({ shape, guides: [counting(start, step)] })
    }
  }
  const half = Math.round(ratio * 2) / 2
  if (half % 1 !== 0) guesses.push({ shape, guides: [constant(half)] })
  for (const start of [0.5, 1]) {
    if (Math.abs(start + hop / 2 - ratio) < 0.6)
      guesses.push({ shape, guides: [counting(start, 0.5)] })
    if (hop > 2 && Math.abs(start * 2 ** hop - ratio) < 1)
      guesses.push({ shape, guides: [multiplying(start, 2)] })
  }
  return guesses
}

/** What is added matters least between the largest terms, so their ratio gives the multiplier. */
export function guessMultipliers({ terms }: Survey): Guess[] {
  let hop = -1
  let largest = 0
  for (let i = 1; i < terms.length; i++) {
    const size = Math.abs(terms[i] * terms[i - 1])
    if (size > largest) {
      hop = i - 1
      largest = size
    }
  }
  const ratio = terms[hop + 1] / terms[hop]
  return STANDING_GUESSES.concat(
    factorsNear(multiplyThenAdd, ratio, hop),
    Math.abs(ratio) < 0.7 ? factorsNear(addThenDivide, 1 / ratio, hop) : [],
  )
}

export function guessSigns({ terms, peak }: Survey): Guess[] {
  const startsPositive = terms[peak] > 0 === (peak % 2 === 0)
  for (let i = 0; i < terms.length; i++) {
    if (startsPositive === (i % 2 === 0) ? terms[i] < 0 : terms[i] > 0) return []
  }
  return [{ shape: startsPositive ? plusFirst : minusFirst, guides: [] }]
}

function operatorsFor(terms: number[], turn: number, period: number): Operator[] {
  let falls = true
  let multiplies = true
  let divides = true
  let squares = true
  for (let i = turn + 1; i < terms.length; i += period) {
    if (isBlank(terms[i] + terms[i - 1])) continue
    squares &&= terms[i] > 1 && terms[i] === terms[i - 1] * terms[i - 1]
    falls &&= terms[i] < terms[i - 1]
    multiplies &&=
      Math.abs(terms[i]) >= Math.abs(terms[i - 1]) && (2 * terms[i]) % terms[i - 1] === 0
    divides &&= terms[i - 1] !== 0 && terms[i - 1] % terms[i] === 0
  }
  const operators: Operator[] = [falls ? '−' : '+']
  if (multiplies || divides) operators.push(multiplies ? '×' : '÷')
  if (squares) operators.push('^')
  return operators
}

/** Two to four operations in turn. Each turn may multiply or divide only if that comes out even. */
export function guessTurns({ terms }: Survey): Guess[] {
  const guesses: Guess[] = []
  for (let period = 2; period <= 4 && 2 * period <= terms.length; period++) {
    let rounds: Operator[][] = [[]]
    for (let turn = 0; turn < period; turn++) {
      const before = rounds
      rounds = []
      for (const op of operatorsFor(terms, turn, period)) {
        for (const round of before) rounds.push(round.concat(op))
      }
    }
    for (const round of rounds) {
      const repeats = round.every((op, i) => op === round[i % Math.floor(period / 2)])
      if (!repeats) guesses.push({ shape: takingTurns(round), guides: [] })
    }
  }
  return guesses
}
