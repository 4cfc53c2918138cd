import AsyncStorage from '@react-native-async-storage/async-storage'
import type { GenericSchema } from 'valibot'

import { reportKeptAside } from './health'
import { ERASE_MARK, pageKey, pageNumbers } from './pages'
import { SaveQueue } from './saveQueue'
import { StoredList } from './storedList'

/** Lists that belong together: their changes are saved in order, and they are erased as one. */
export class Shelf {
  private lists: Pick<StoredList<unknown>, 'name' | 'startFrom'>[] = []
  private queue = new SaveQueue()

  list<T>(name: string, schema: GenericSchema<T>, idField: keyof T): StoredList<T> {
    const list = new StoredList(name, schema, idField, this.queue)
    this.lists.push(list)
    return list
  }

  /** Finds each list's pages, and completes an erase that was cut off. */
  async open(): Promise<void> {
    const [keys, firstPage] = await Promise.allSettled([
      AsyncStorage.getAllKeys(),
      AsyncStorage.getItem(this.firstKey),
    ])
    if (firstPage.status === 'fulfilled' && firstPage.value === ERASE_MARK) this.erase()
    else if (keys.status === 'rejected') reportKeptAside(this.firstKey, keys.reason)
    else for (const list of this.lists) list.startFrom(pageNumbers(list.name, keys.value))
  }

  /**
   * Removes every page, those kept aside too. Writing the mark is the one step that decides: before
   * it nothing is gone, and after it everything will be. It replaces a page, so it needs no room.
   */
  erase(): void {
    for (const list of this.lists) list.startFrom([])
    this.queue.supersede(async () => {
      await AsyncStorage.setItem(this.firstKey, ERASE_MARK)
      const keys = await AsyncStorage.getAllKeys()
      const others = this.lists
        .flatMap(({ name }) => pageNumbers(name, keys).map((page) => pageKey(name, page)))
        .filter((key) => key !== this.firstKey)
      await AsyncStorage.multiRemove(others)
      await AsyncStorage.removeItem(this.firstKey)
    })
  }

  private get firstKey(): string {
    return pageKey(this.lists[0].name, 0)
  }
}
