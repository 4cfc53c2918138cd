import { randomUUID } from 'expo-crypto'
import { useMemo } from 'react'
import * as v from 'valibot'
import { useStore } from 'zustand'

import { isoDate, isoNow } from '../lib/dates'
import { Shelf } from '../lib/storage/shelf'
import type { Solution } from '../solver/types'

/** More rows than the tallest screen shows, so that the list can be scrolled to ask for more. */
const SCREENFUL = 30

const solveSchema = v.object({
  id: v.string(),
  /** As typed, so that blanks and fractions reload. */
  text: v.string(),
  input: v.array(v.number()),
  patternId: v.nullable(v.string()),
  patternName: v.nullable(v.string()),
  rule: v.nullable(v.string()),
  next: v.array(v.number()),
  steps: v.array(v.string()),
  createdAt: isoDate,
})

export type SolveRecord = v.InferOutput<typeof solveSchema>

const shelf = new Shelf()
const solves = shelf.list('solves', solveSchema, 'id')

export async function openHistory(): Promise<void> {
  await shelf.open()
  await loadOlderSolves()
}

/** The solves read so far, newest first. */
export function useSolves(): SolveRecord[] {
  const { records } = useStore(solves.store)
  return useMemo(() => [...records].reverse(), [records])
}

export function loadOlderSolves(): Promise<void> {
  const wanted = solves.records.length + SCREENFUL
  return solves.readOlder((records) => records.length >= wanted)
}

export function saveSolve(text: string, { terms, pattern }: Solution): void {
  solves.put({
    id: randomUUID(),
    text,
    input: terms.filter((term) => term !== null),
    patternId: pattern?.id ?? null,
    patternName: pattern?.name ?? null,
    rule: pattern?.rule ?? null,
    next: pattern?.next ?? [],
    steps: pattern?.steps ?? [],
    createdAt: isoNow(),
  })
}

export function deleteSolve(id: string): void {
  solves.remove((solve) => solve.id === id)
  if (solves.records.length < SCREENFUL) void loadOlderSolves()
}

export function clearSolves(): void {
  shelf.erase()
}
