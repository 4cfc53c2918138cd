import AsyncStorage from '@react-native-async-storage/async-storage'
import * as v from 'valibot'
import { createStore } from 'zustand'

import { reportKeptAside } from './health'
import { decodePage, encodePage, PAGE_LENGTH, pageKey } from './pages'
import type { SaveQueue } from './saveQueue'

type Page<T> = {
  number: number
  length: number
  records: T[]
  /** Entries that failed the schema. They are written back as they were found. */
  keptAside: unknown[]
}

type Contents<T> = {
  /** The pages in memory, oldest first. One that could not be read never gets here. */
  pages: Page<T>[]
  /** The older pages, not yet read. */
  unread: number[]
  /** Above every page in storage, readable or not. */
  nextPage: number
}

/**
 * All the records of one type, stored in pages that are read from the newest back, as needed. No
 * page refers to another, so changing a record is one write, which a crash cannot cut in half.
 */
export class StoredList<T> {
  /** The records read so far, oldest first. */
  readonly store = createStore<{ records: T[] }>(() => ({ records: [] }))
  // Until the keys have been listed, only a page number this high is sure to be free.
  private contents: Contents<T> = { pages: [], unread: [], nextPage: Date.now() }
  private reading = Promise.resolve()

  constructor(
    readonly name: string,
    private schema: v.GenericSchema<T>,
    private idField: keyof T,
    private queue: SaveQueue,
  ) {}

  get records(): T[] {
    return this.store.getState().records
  }

  /** Forgets what was read, given the pages that storage holds. */
  startFrom(stored: number[]): void {
    this.contents = { pages: [], unread: stored, nextPage: (stored.at(-1) ?? -1) + 1 }
    this.publish()
  }

  /** Reads one older page, and more until there is enough or none is left. */
  readOlder(enough: (records: T[]) => boolean = () => false): Promise<void> {
    this.reading = this.reading.then(async () => {
      const { pages, unread } = this.contents
      for (let number = unread.pop(); number !== undefined; number = unread.pop()) {
        const key = pageKey(this.name, number)
        const [read] = await Promise.allSettled([this.read(number)])
        const erasedMeanwhile = pages !== this.contents.pages
        if (erasedMeanwhile) return
        if (read.status === 'rejected') {
          reportKeptAside(key, read.reason)
          continue
        }
        const damaged = read.value.keptAside.length
        if (damaged > 0) reportKeptAside(`${damaged} of ${key}`, 'Not valid')
        pages.unshift(read.value)
        this.publish()
        if (enough(this.records)) return
      }
    })
    return this.reading
  }

  find(id: T[keyof T]): T | undefined {
    return this.records.findLast((record) => record[this.idField] === id)
  }

  /** Replaces the record that has the same id, or adds this one as the newest. */
  put(record: T): void {
    const old = this.find(record[this.idField])
    const home = old && this.contents.pages.findLast((page) => page.records.includes(old))
    const page = home ?? this.pageWithRoom()
    this.write(
      page,
      home
        ? page.records.map((other) => (other === old ? record : other))
        : [...page.records, record],
    )
  }

  remove(unwanted: (record: T) => boolean): void {
    for (const page of this.contents.pages) {
      const kept = page.records.filter((record) => !unwanted(record))
      if (kept.length < page.records.length) this.write(page, kept)
    }
  }

  private pageWithRoom(): Page<T> {
    const { pages, nextPage } = this.contents
    const last = pages.at(-1)
    if (last?.number === nextPage - 1 && last.length < PAGE_LENGTH) return last
    const fresh = { number: this.contents.nextPage++, length: 0, records: [], keptAside: [] }
    pages.push(fresh)
    return fresh
  }

  private async read(number: number): Promise<Page<T>> {
    const text = (await AsyncStorage.getItem(pageKey(this.name, number))) ?? ''
    const page: Page<T> = { number, length: text.length, records: [], keptAside: [] }
    for (const entry of decodePage(text)) {
      if (v.is(this.schema, entry)) page.records.push(entry)
      else page.keptAside.push(entry)
    }
    return page
  }

  private write(page: Page<T>, records: T[]): void {
    const key = pageKey(this.name, page.number)
    const entries = [...page.keptAside, ...records]
    const text = encodePage(entries)
    page.records = records
    page.length = text.length
    this.queue.add(key, () =>
      entries.length > 0 ? AsyncStorage.setItem(key, text) : AsyncStorage.removeItem(key),
    )
    this.publish()
  }

  private publish(): void {
    this.store.setState({ records: this.contents.pages.flatMap((page) => page.records) })
  }
}
