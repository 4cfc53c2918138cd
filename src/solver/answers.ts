import { type Answer, answerWith, asTyped } from './explain/answer'
import { findFits } from './findFits'
import { agrees } from './numbers/compare'
import { generateTerms } from './rules/rule'
import type { Reading } from './types'

type Answers = {
  /** The best fit for each different prediction, the winner first. */
  distinct: Answer[]
  /** Fits that predict as the winner does, under a name that adds something. */
  aliases: Answer[]
}

export function numbersOf({ terms }: Reading): number[] {
  return terms.map((term) => (term ? term.value : NaN))
}

export function findAnswers(reading: Reading, most: number): Answers {
  const typed = reading.terms.map(asTyped)
  const distinct: Answer[] = []
  const aliases: Answer[] = []
  const predictions: number[][] = []
  for (const fit of findFits(numbersOf(reading))) {
    const prediction = generateTerms(fit.rule, typed.length + (typed.includes(null) ? 0 : 1))
    const twin = predictions.findIndex((other) => agrees(other, prediction))
    const isAlias = twin === 0 && fit.detector?.aliasOf === (distinct[0].detector?.id ?? null)
    const answer = (isAlias || (twin < 0 && distinct.length < most)) && answerWith(fit, typed)
    if (!answer) continue
    if (isAlias) {
      aliases.push(answer)
    } else {
      distinct.push(answer)
      predictions.push(prediction)
    }
  }
  return { distinct, aliases }
}
