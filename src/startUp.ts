import { useEffect, useState } from 'react'

import { openHistory } from './history/history'
import { openNotices } from './lib/storage/trouble'
import { openProgress } from './progress/sessions'
import { openCache } from './questions/cache'
import { openShown } from './questions/shown'
import { openSettings } from './settings/settings'

let opening: Promise<unknown> | undefined

/**
 * Reads the data that the first screens need, once. It never rejects: unreadable data is skipped.
 * @public Tests load it with `jest.requireActual`, which knip cannot follow.
 */
export async function openStoredData(): Promise<void> {
  opening ??= Promise.all(
    [openSettings, openNotices, openProgress, openHistory, openCache, openShown].map((open) =>
      open(),
    ),
  )
  await opening
}

export function useStartUp(): boolean {
  const [ready, setReady] = useState(false)
  useEffect(() => {
    void openStoredData().then(() => setReady(true))
  }, [])
  return ready
}
