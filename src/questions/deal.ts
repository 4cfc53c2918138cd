import { type Question, QUIZ_LENGTH } from './question'

type Stock = {
  online: Question[]
  cached: Question[]
  bundled: Question[]
  /** The longest unseen first. */
  shownIds: string[]
}

export type Deal = {
  questions: Question[]
  /** Some came from the cache or the bundle. */
  offline: boolean
}

function sortedBy<T>(items: T[], rankOf: (item: T) => number): T[] {
  return items
    .map((item, index) => ({ item, index, rank: rankOf(item) }))
    .sort((a, b) => a.rank - b.rank || a.index - b.index)
    .map(({ item }) => item)
}

function shuffled<T>(items: T[]): T[] {
  return sortedBy(items, () => Math.random())
}

function kindOf(question: Question): string {
  return question.kind ?? question.id
}

function byKind(questions: Question[]): Question[][] {
  const groups = new Map<string, Question[]>()
  for (const question of questions) {
    groups.set(kindOf(question), [...(groups.get(kindOf(question)) ?? []), question])
  }
  return [...groups.values()]
}

/**
 * A random order with each kind at even intervals. Any ten in a row then hold a fair share of each,
 * and so does what is left for later quizzes.
 */
export function spreadKinds(questions: Question[]): Question[] {
  const placed = byKind(shuffled(questions)).flatMap((group) => {
    const offset = Math.random()
    return group.map((question, i) => ({ question, place: (i + offset) / group.length }))
  })
  return sortedBy(placed, ({ place }) => place).map(({ question }) => question)
}

/** A random order in which neighbours differ in kind, if there is such an order. */
function alternateKinds(questions: Question[]): Question[] {
  const groups = byKind(shuffled(questions))
  const ordered: Question[] = []
  let previous: Question[] = []
  for (let left = questions.length; left > 0; left--) {
    const others = groups.filter((group) => group.length > 0 && group !== previous)
    previous = others.find((group) => 2 * group.length > left) ?? shuffled(others)[0] ?? previous
    ordered.push(...previous.splice(0, 1))
  }
  return ordered
}

/** An editor may copy a question under a new id, so what it asks is compared too. */
function isRepeat(a: Question, b: Question): boolean {
  return (
    a.id === b.id ||
    (a.prompt === b.prompt && a.answer === b.answer && String(a.terms) === String(b.terms))
  )
}

/**
 * The online draw comes first. Unseen questions fill it up, the cache's before the bundle's, and
 * then those unseen for longest.
 */
export function deal({ online, cached, bundled, shownIds }: Stock): Deal {
  const lastShown = new Map(shownIds.map((id, order) => [id, order]))
  const unseen = (pool: Question[]): Question[] =>
    spreadKinds(pool.filter(({ id }) => !lastShown.has(id)))
  const seen = sortedBy(
    [...cached, ...bundled].filter(({ id }) => lastShown.has(id)),
    ({ id }) => lastShown.get(id) ?? 0,
  )

  const hand: Question[] = []
  for (const question of [...online, ...unseen(cached), ...unseen(bundled), ...seen]) {
    if (hand.length === QUIZ_LENGTH) break
    if (!hand.some((held) => isRepeat(held, question))) hand.push(question)
  }
  return {
    questions: alternateKinds(hand).map((held) => ({ ...held, options: shuffled(held.options) })),
    offline: hand.some((held) => !online.includes(held)),
  }
}
