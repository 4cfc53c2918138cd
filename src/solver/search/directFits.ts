import { digitShapes } from '../catalogue/digits'
import {
  fitArithmetic,
  fitConstant,
  fitFirstOrder,
  fitGeometric,
  fitPolynomial,
  fitSecondOrder,
  fitShape,
} from '../detect/basics'
import { fitRun, RUNS } from '../detect/specialSeries'
import { type Rule, strandOf, weave } from '../rules/rule'
import { T } from '../tune'
import { type Hunt, keep } from './hunt'

/** A cycle that comes round twice, or lacks only the last term of its second round. */
export function fitCycle(terms: number[]): Rule | null {
  for (let period = 2; 2 * period - 1 <= terms.length; period++) {
    if (Math.abs(terms[period] - terms[0]) >= 1) continue
    const strands: Rule[] = []
    for (let strand = 0; strand < period && strands.length === strand; strand++) {
      const rule = fitConstant(strandOf(terms, strand, period))
      if (rule) strands.push(rule)
    }
    if (strands.length === period)
      return weave(
        strands,
        T.cycle + period * T.cycleEach + (2 * period > terms.length ? T.openCycle : 0),
      )
  }
  return null
}

function keepChecked(hunt: Hunt, rule: Rule | null): void {
  if (rule && rule.spare >= hunt.spare) keep(hunt, rule)
}

/** Tries the rules that need no further search, as far as there is room for them. */
export function fitDirectly(hunt: Hunt): void {
  const { terms, known, whole, largest } = hunt.series
  keepChecked(hunt, fitConstant(terms) ?? fitArithmetic(terms))
  keepChecked(hunt, fitGeometric(terms))
  if (hunt.room < 2 || known < 3) return
  keep(hunt, fitCycle(terms))
  for (let i = 0; i < RUNS.length && whole; i++) {
    if (RUNS[i].shape.cost <= hunt.room) keep(hunt, fitRun(terms, RUNS[i]))
  }
  if (hunt.room >= 4 && known >= 3 + hunt.spare) keep(hunt, fitFirstOrder(terms))
  if (hunt.depth > 0) return

  keepChecked(hunt, fitSecondOrder(terms))
  // Gaps of gaps find these too, but not across a blank.
  if (known < terms.length) keepChecked(hunt, fitPolynomial(terms, 2) ?? fitPolynomial(terms, 3))
  if (whole && (largest > 9 || known > 5))
    for (const shape of digitShapes) keep(hunt, fitShape(terms, shape))
}
