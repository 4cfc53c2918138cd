import { type ChildProcess, spawn } from 'node:child_process'
import { createInterface } from 'node:readline'

import { seedDevProject } from '../test/emulator/devSeed'
import { DEV_PROJECT } from './emulator'

// Whoever can reach the emulator can edit it, so it leaves this computer only on request.
const expoOptions = process.argv.slice(2)
const lan = expoOptions.includes('--lan')
const config = lan ? 'firebase.lan.json' : 'firebase.json'

// Detached, so that Ctrl-C reaches it once, through `stop`. A second signal would orphan its Java.
const emulator = spawn(
  'firebase',
  ['emulators:start', '--only', 'firestore', '--project', DEV_PROJECT, '--config', config],
  { stdio: ['ignore', 'pipe', 'inherit'], detached: true },
)
let expo: ChildProcess | undefined
let stopping = false

function stop(exitCode: number | null): void {
  if (stopping) return
  stopping = true
  process.exitCode = exitCode ?? 0
  expo?.kill('SIGINT')
  emulator.kill('SIGINT')
}

function fail(message: string, error: unknown): void {
  console.error(`${message}\n${String(error)}`)
  stop(1)
}

async function serve(): Promise<void> {
  await seedDevProject()
  if (stopping) return
  if (!lan) console.log('For Expo Go on a phone on your network, run: npm run dev -- --lan')
  const options = lan ? expoOptions : ['--localhost', ...expoOptions]
  expo = spawn('expo', ['start', 'dev', '--web', '--go', ...options], { stdio: 'inherit' })
  expo.on('error', (error) => fail('Could not start Expo.', error)).on('exit', stop)
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop(0))

emulator
  .on('error', (error) => fail('Could not run the Firebase CLI. Is it installed?', error))
  .on('exit', stop)

createInterface(emulator.stdout).on('line', (line) => {
  console.log(line)
  if (line.includes('All emulators ready')) {
    serve().catch((error) => fail('Could not seed the emulator.', error))
  }
})
