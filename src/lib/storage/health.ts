import { create } from 'zustand'

import { logProblem } from '../log'

type Health = {
  /** One function for each queue whose last write failed. Calling it tries again. */
  retries: (() => void)[]
  /** What this release could not read: a key, or some of the records under one. */
  keptAside: string[]
}

export const useHealth = create<Health>(() => ({ retries: [], keptAside: [] }))

export function reportKeptAside(what: string, cause: unknown): void {
  logProblem(`Kept ${what} aside`, cause)
  useHealth.setState(({ keptAside }) => ({ keptAside: [...keptAside, what] }))
}

export function reportStalled(retry: () => void, stalled: boolean): void {
  const { retries } = useHealth.getState()
  if (retries.includes(retry) === stalled) return
  useHealth.setState({
    retries: stalled ? [...retries, retry] : retries.filter((other) => other !== retry),
  })
}
