import { divisors, gaps, ratios } from '../catalogue/hops'
import { factorialPlus, powerPlus, powerTimes, primesUp } from '../catalogue/special'
import type { Notation } from '../numbers/show'
import type { Chain, Rule } from '../rules/rule'
import type { Answer } from './answer'
import { degreeOf } from './polynomial'
import { capitalised, COUNTS, fixedText } from './words'
import { isCycle, type Working } from './working'

type Identity = { id: string; name: string; hint: string }

const SHORT_VERBS: Record<string, string> = {
  'multiply by 2': 'double',
  'multiply by 3': 'triple',
  'divide by 2': 'halve',
}

function powersName([base, exponent]: Rule[], notation: Notation): string {
  if (base.kind === 'constant') return `Powers of ${fixedText(base.value, notation)}`
  if (exponent.kind === 'strands') return 'Squares and cubes in turn'
  if (exponent.kind !== 'constant') return 'Changing powers'
  const powers = ['Squares', 'Cubes'][exponent.value - 2] ?? `${exponent.value}th powers`
  return base.kind === 'chain' && base.shape === primesUp ? `${powers} of primes` : powers
}

/** "Cubes − 1" or "Primes": what the values are, where they are well-known numbers. */
export function knownNumbers(rule: Rule, notation: Notation): string | null {
  if (rule.kind !== 'chain') return null
  const { shape, parts } = rule
  if (shape === primesUp) return shape.idea.name
  if (shape !== powerPlus && shape !== powerTimes && shape !== factorialPlus) return null
  const name = shape === factorialPlus ? shape.idea.name : powersName(parts, notation)
  const change = parts[parts.length - 1]
  if (change.kind !== 'constant')
    return `${name}, ${shape === powerTimes ? 'multiplied' : 'adjusted'}`
  if (shape === powerTimes) return `${name} × ${fixedText(change.value, notation)}`
  if (change.value === 0) return name
  const size = fixedText(Math.abs(change.value), notation)
  if (parts[0].kind === 'constant') return `${name}, ${change.value < 0 ? 'minus' : 'plus'} ${size}`
  return `${name} ${change.value < 0 ? '−' : '+'} ${size}`
}

/** What the gaps, multipliers or sums do, and the question that leads a learner to see it. */
function behaviour(side: Working): { does: string; ask: string } {
  const { rule, noun, notation } = side
  const known = knownNumbers(rule, notation)
  if (known) return { does: `are ${known.toLowerCase()}`, ask: `Do you recognise the ${noun}s?` }
  if (rule.kind !== 'chain' || side.formulas.length > 1) {
    return { does: isCycle(side) ? 'repeat' : 'take turns', ask: `Do the ${noun}s take turns?` }
  }
  if (side.order > 1) {
    return { does: 'build on each other', ask: `Can you make each ${noun} from those before it?` }
  }
  const ask = `How does each ${noun} compare with the one before it?`
  const [step] = rule.parts
  if (step?.kind === 'constant' && rule.shape === gaps) {
    return {
      does: `${step.value < 0 ? 'fall' : 'rise'} by ${fixedText(Math.abs(step.value), notation)}`,
      ask,
    }
  }
  if (step?.kind === 'constant' && (rule.shape === ratios || rule.shape === divisors)) {
    const does = `${rule.shape === ratios ? 'multiply' : 'divide'} by ${fixedText(step.value, notation)}`
    return { does: SHORT_VERBS[does] ?? does, ask }
  }
  const again = degreeOf(rule) < Infinity || rule.shape === gaps
  return {
    does: 'have a pattern of their own',
    ask: again
      ? `Then find the gaps between the ${noun}s.`
      : `Then treat the ${noun}s as a new series.`,
  }
}

function identifyChain(working: Working, rule: Chain): Identity {
  const { id, name, hint, measure } = rule.shape.idea
  if (!measure) {
    const hasChangingMultiplier = working.sides.some(({ noun }) => noun === 'multiplier')
    return {
      id,
      name: knownNumbers(rule, working.notation) ?? name,
      hint: hasChangingMultiplier ? `${hint} The multiplier changes as you go.` : hint,
    }
  }
  const [side] = working.sides
  const { does, ask } = side
    ? behaviour(side)
    : { does: 'stay the same', ask: 'What do you notice?' }
  return { id, name: `${name} that ${does}`, hint: `${hint} ${ask}` }
}

export function identify(working: Working): Identity {
  const { rule, sides } = working
  if (rule.kind === 'chain') return identifyChain(working, rule)
  if (rule.kind !== 'strands' || isCycle(working)) {
    return {
      id: 'cycle',
      name: 'A repeating cycle',
      hint: 'Look for numbers that come round again.',
    }
  }
  return {
    id: 'interleaved',
    name: `${capitalised(COUNTS[sides.length])} series in turn`,
    hint: `More than one series is mixed in here. Read every ${sides.length === 2 ? 'other' : 'third'} term.`,
  }
}

export function nameOf({ detector, working }: Answer): string {
  return detector?.name ?? identify(working).name
}
