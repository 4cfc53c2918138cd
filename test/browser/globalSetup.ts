import { serveWebBuild } from '../../scripts/lib/serveWebBuild'
import { seedDevProject } from '../emulator/devSeed'

export default async function globalSetup() {
  // An app that is already running, such as the one from `npm run dev`, is tested as it is.
  if (process.env.APP_URL) return
  await seedDevProject()
  const { url, close } = await serveWebBuild('dev')
  process.env.APP_URL = url
  return close
}
