/** More points than this would be a scribble on a phone. */
const MOST_POINTS = 60

type Thinned = { values: number[]; quizzesPerPoint: number }

/** Averages runs of a long history. The line still ends on the latest estimate itself. */
export function thinTrend(estimates: number[]): Thinned {
  const earlier = estimates.slice(0, -1)
  const quizzesPerPoint = Math.max(1, Math.ceil(earlier.length / (MOST_POINTS - 1)))
  const values: number[] = []
  for (let start = 0; start < earlier.length; start += quizzesPerPoint) {
    const run = earlier.slice(start, start + quizzesPerPoint)
    values.push(run.reduce((sum, iq) => sum + iq) / run.length)
  }
  return { values: [...values, ...estimates.slice(-1)], quizzesPerPoint }
}
