import * as v from 'valibot'
import { useStore } from 'zustand'

import { Shelf } from '../lib/storage/shelf'

const ID = 'settings'

const shelf = new Shelf()
const settings = shelf.list(
  'settings',
  v.object({ id: v.literal(ID), hintPenalty: v.boolean() }),
  'id',
)

export async function openSettings(): Promise<void> {
  await shelf.open()
  await settings.readOlder()
}

export function hintPenalty(): boolean {
  return settings.find(ID)?.hintPenalty ?? true
}

export function useHintPenalty(): boolean {
  return useStore(settings.store, hintPenalty)
}

export function setHintPenalty(on: boolean): void {
  settings.put({ ...settings.find(ID), id: ID, hintPenalty: on })
}

export function onSettingsChange(listener: () => void): void {
  settings.store.subscribe(listener)
}
