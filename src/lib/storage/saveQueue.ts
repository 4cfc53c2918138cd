import { logProblem } from '../log'
import { reportStalled } from './health'

const RETRY_AFTER_MS = 5000

type Write = { key?: string; run: () => Promise<void> }

/**
 * Runs writes one at a time, in order, and never skips one that failed. So whenever the app is
 * killed, storage holds a state that memory once held.
 */
export class SaveQueue {
  private waiting: Write[] = []
  private running = false
  private timer?: ReturnType<typeof setTimeout>

  /** Writes to one key in a row collapse into the last, which holds all their changes. */
  add(key: string, run: Write['run']): void {
    if (this.waiting.at(-1)?.key === key) this.waiting.pop()
    this.waiting.push({ key, run })
    void this.drain()
  }

  /** Drops the writes that wait, so that one stuck on a full disk cannot hold up an erase. */
  supersede(run: Write['run']): void {
    this.waiting = [{ run }]
    void this.drain()
  }

  private drain = async (): Promise<void> => {
    if (this.running) return
    this.running = true
    clearTimeout(this.timer)
    while (this.waiting.length > 0) {
      const write = this.waiting[0]
      try {
        await write.run()
        this.waiting = this.waiting.filter((other) => other !== write)
      } catch (error) {
        logProblem('Could not save', error)
        this.timer = setTimeout(this.drain, RETRY_AFTER_MS)
        break
      }
    }
    this.running = false
    reportStalled(this.drain, this.waiting.length > 0)
  }
}
