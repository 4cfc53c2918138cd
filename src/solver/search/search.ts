import { groupShapes } from '../catalogue/groups'
import { countKnown, isBlank } from '../numbers/compare'
import { listingCost, strandsCost, termCost } from '../rules/cost'
import { solveFor } from '../rules/formula'
import { chainThrough, free, type Rule, strandOf, unroll, weave } from '../rules/rule'
import type { Shape } from '../rules/shape'
import { T } from '../tune'
import { fitDirectly } from './directFits'
import { type Bounds, type Effort, type Hunt, keep } from './hunt'
import { GUESSERS, SPLITTERS } from './repertoire'
import { sideSeries } from './sideSeries'
import { type Guess, type Split, survey } from './survey'

function tryGuess(hunt: Hunt, guess: Guess, room: number): void {
  const { shape, guides } = guess
  const { terms, known } = hunt.series
  if (room < 0 || known - shape.order < 2) return
  let limit = hunt.limit - shape.cost
  for (let i = 0; i < guides.length; i++) limit -= guides[i].cost
  limit -= listingCost(terms.slice(0, shape.order))
  const values = limit > 0 && sideSeries(hunt.series, guess)
  if (!values) return

  // A blank hides several side values, and the terms around it can still check the rule. Until
  // they have, the cheapest side rule may be the wrong one.
  const hidden = known - shape.order - countKnown(values)
  const sides = search(values, {
    limit,
    slack: hidden > 0 ? T.holeSlack : 0,
    room: hunt.depth === 0 ? Math.min(T.inner, room + T.innerBonus) : room,
    depth: hunt.depth + 1,
    spare: hidden > 0 ? 0 : hunt.spare,
    lenient: hunt.depth === 0 && shape.order === 1 && guides.length === 0,
    effort: hunt.effort,
  })
  for (let i = 0; i < sides.length; i++) {
    const spare = Math.max(0, sides[i].spare + hidden - Math.min(1, guides.length))
    if (spare < hunt.spare && hunt.depth > 0) continue
    keep(hunt, chainThrough(terms, shape, guides.concat(sides[i]), spare))
  }
}

/** The cheapest rule for each of several series, or null if one has none within the limit. */
function ruleForEach(hunt: Hunt, sides: number[][], ownCost: number, room: number): Rule[] | null {
  const { depth, effort } = hunt
  const rules: Rule[] = []
  let limit = hunt.limit - ownCost
  for (let i = 0; i < sides.length; i++) {
    const spare = countKnown(sides[i]) <= 2 && (hunt.lenient || hunt.spare === 0) ? 0 : 1
    const bounds = {
      limit,
      slack: 0,
      room: Math.min(T.innerS, room),
      depth: depth + 1,
      spare,
      lenient: false,
      effort,
    }
    const rule = search(sides[i], bounds)[0]
    if (!rule) return null
    rules.push(rule)
    if (i === 0) limit -= rule.cost - T.shareRoom
  }
  return rules.some((rule) => rule.spare >= hunt.spare) ? rules : null
}

function trySplit(hunt: Hunt, { shape, sides }: Split, room: number): void {
  const rules = room >= 0 && ruleForEach(hunt, sides, shape.cost, room)
  if (!rules) return
  const spare = Math.min(...rules.map((rule) => rule.spare))
  keep(hunt, chainThrough(hunt.series.terms, shape, rules, spare))
}

function tryStrands(hunt: Hunt, count: number): void {
  const { terms } = hunt.series
  const cost = strandsCost(count)
  if (cost > hunt.room || terms.length < (hunt.lenient ? 2 * count - 1 : 2 * count + 1)) return
  const strands: number[][] = []
  for (let strand = 0; strand < count; strand++) strands.push(strandOf(terms, strand, count))
  const rules = ruleForEach(hunt, strands, cost, hunt.room - cost)
  if (!rules) return
  const unchecked = rules.filter((rule) => rule.spare === 0).length
  keep(hunt, weave(rules, cost + unchecked * T.unchecked))
}

/** The link inside each group must follow a rule. The terms that open the groups need not. */
function tryGroups(hunt: Hunt, shape: Shape): void {
  const size = shape.formulas.length
  const { terms } = hunt.series
  const values =
    terms.length >= 2 * size + T.groupMin && sideSeries(hunt.series, { shape, guides: [] })
  if (!values) return
  const limit = hunt.limit - shape.cost
  const bounds = {
    limit,
    slack: 0,
    room: 3,
    depth: 2,
    spare: 1,
    lenient: false,
    effort: hunt.effort,
  }
  const link = search(strandOf(values, size - 1, size), bounds)[0]
  if (!link) return

  const links = [unroll(link, terms.length)]
  const filled = terms.map((term, i) => {
    if (!isBlank(term)) return term
    const group = Math.floor(i / size)
    const place = { terms, at: (group + 1) * size - 1, parts: links, partsAt: group }
    return solveFor(shape.formulas[size - 1], terms[place.at], place)
  })
  const openers = shape.formulas.slice(1).map((_, member) => {
    return search(strandOf(terms, member, size), bounds)[0] ?? free(strandOf(filled, member, size))
  })
  keep(hunt, chainThrough(terms, shape, [weave([...openers, link], T.group)], link.spare))
}

function search(terms: number[], bounds: Bounds): Rule[] {
  const { limit, slack, room, depth, spare, lenient, effort } = bounds
  effort.left -= terms.length
  if (effort.left < 0 || limit <= 0) return []
  const series = survey(terms)
  const hunt: Hunt = { limit, slack, room, depth, spare, lenient, effort, series, found: [] }

  fitDirectly(hunt)
  if (series.known < 3 || room < 1 || depth >= T.depth) return hunt.found
  // A side series must earn its own rule, however much the rest of the rule saves.
  if (depth > 0) hunt.limit = Math.min(hunt.limit, listingCost(terms) + T.allow)
  if (hunt.limit < 4) return hunt.found

  for (const { uses, propose } of GUESSERS) {
    if (uses >= room) continue
    for (const guess of propose(series)) tryGuess(hunt, guess, room - uses - guess.shape.cost)
  }
  tryStrands(hunt, 2)
  tryStrands(hunt, 3)
  if (depth === 0) for (const shape of groupShapes) tryGroups(hunt, shape)
  for (const { uses, propose } of SPLITTERS) {
    if (uses >= room) continue
    for (const split of propose(series)) trySplit(hunt, split, room - uses - split.shape.cost)
  }
  return hunt.found
}

/** Rules under `limit` that make the terms, cheapest first. Blanks are NaN. */
export function findRules(
  terms: number[],
  limit: number,
  slack: number,
  room: number,
  effort: Effort,
): Rule[] {
  return search(terms, { limit, slack, room, depth: 0, spare: 1, lenient: true, effort })
}
