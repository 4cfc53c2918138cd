/** One number of a series, as it was read. */
export type Term = {
  value: number
  /** Plain ASCII that holds the value exactly: `-12`, `0.25`, or `2/4` (never reduced). */
  text: string
}

/** A typed series after reading. An inner blank is `null`; a trailing one is dropped. */
export type Reading = { terms: (Term | null)[] }

/** Why typed text was refused, in words for the learner. */
export type Refusal = { error: string }

export type Tile = {
  /** Ready to show: `−7`, `0.25`, `1/3`, `1.2 × 10¹⁸`, or `?` for a blank. */
  text: string
  /** `found` is a blank with its value filled in; `next` is a predicted term. */
  role: 'given' | 'blank' | 'found' | 'next'
  /** How the term is made, shown under the tile: `4³ − 1`. */
  caption?: string
  /** Which of two or three interleaved series or groups the term belongs to: 0, 1 or 2. */
  strand?: number
}

/**
 * An arc above the tiles. Its ends count in tiles from 0, and x.5 is midway between two tiles,
 * where a stacked hop rests on the hop below. Hops of one row never overlap. Row 0 is the lowest,
 * and there are at most four rows.
 */
export type Hop = {
  from: number
  to: number
  row: number
  /** `+4`, `×2`, `×3 −1` */
  label: string
  /** The last tile whose value the hop depends on. */
  reach: number
  /** Whether the hop leads to a term that was worked out rather than given. */
  predicted: boolean
  strand?: number
}

export type Drawing = { tiles: Tile[]; hops: Hop[] }

/** Everything shown about one rule that fits a series. */
export type Pattern = {
  id: string
  name: string
  /** A formula, or a short sentence where a formula would not help. */
  rule: string
  /** The next three terms, or fewer if the rule cannot continue. */
  next: number[]
  /** The same terms, ready to show. */
  nextText: string[]
  /** The value of the inner blank, if there was one. */
  missing: number | null
  steps: string[]
  drawing: Drawing
  /** Where to look, without the answer. */
  hint: string
  /** How many terms checked the rule, beyond those needed to find it. */
  confirmedBy: number
  /** No spare term checked the rule. */
  tentative: boolean
  /** "Confirmed by 2 more terms", or "Add another term to confirm". */
  support: string
}

/** The one term that keeps an otherwise regular series from fitting. */
export type Suspect = {
  index: number
  found: number
  expected: number
  /** "If 80 were 81, these would be squares" */
  message: string
  /** The series with the term changed, as text for the input field. */
  corrected: string
}

export type Solution = {
  terms: (number | null)[]
  /** The series as read, ready to show: `1/2, ?, −3`. */
  shown: string
  pattern: Pattern | null
  /** Other names for the same prediction: `Squares + 1`. */
  alsoKnownAs: string[]
  /** Rules about as simple that predict something else. */
  alsoFits: Pattern[]
  /** Only when `pattern` is null. */
  suspect: Suspect | null
}

/** A wrong answer that comes from a known mistake. */
export type Slip = {
  kind:
    | 'last-gap'
    | 'last-ratio'
    | 'other-strand'
    | 'too-far'
    | 'halfway'
    | 'wrong-turn'
    | 'unfinished'
    | 'sign'
    | 'operator'
    | 'wrong-terms'
    | 'not-prime'
    | 'stale'
    | 'side'
    | 'miscount'
  value: number
  /** "95 adds the last gap, 32, again. Here the gap changes." */
  message: string
}

/** What the quiz needs to know about a series. `answer` is its blank, or else its next term. */
export type Lesson = { answer: number; pattern: Pattern; slips: Slip[] }
