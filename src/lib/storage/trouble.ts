import * as v from 'valibot'
import { useStore } from 'zustand'

import { useHealth } from './health'
import { Shelf } from './shelf'

const shelf = new Shelf()

/** Data kept aside is found again at every start, but the learner need hear of it only once. */
const notices = shelf.list('notices', v.object({ what: v.string() }), 'what')

export async function openNotices(): Promise<void> {
  await shelf.open()
  await notices.readOlder()
}

export function useStorageTrouble(): 'saveFailed' | 'keptAside' | null {
  const { retries, keptAside } = useHealth()
  const told = useStore(notices.store).records.map(({ what }) => what)
  if (retries.length > 0) return 'saveFailed'
  return keptAside.every((what) => told.includes(what)) ? null : 'keptAside'
}

export function retrySaves(): void {
  for (const retry of useHealth.getState().retries) retry()
}

export function dismissKeptAside(): void {
  for (const what of useHealth.getState().keptAside) notices.put({ what })
}
