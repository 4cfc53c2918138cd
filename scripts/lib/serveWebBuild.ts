import { once } from 'node:events'
import { rmSync } from 'node:fs'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import sirv from 'sirv'

import { type Entry, exportApp } from './exportApp'

/** Exports an entry for the web and serves it on a free port until `close` is called. */
export async function serveWebBuild(entry: Entry): Promise<{ url: string; close: () => void }> {
  const folder = exportApp(entry, ['--platform', 'web'])
  const server = createServer(sirv(folder, { single: true })).listen(0, '127.0.0.1')
  await once(server, 'listening')
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => {
      server.close()
      rmSync(folder, { recursive: true })
    },
  }
}
