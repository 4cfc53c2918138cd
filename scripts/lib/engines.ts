import { transformSync } from '@babel/core'
import { buildSync } from 'esbuild'
import { execFileSync } from 'node:child_process'

export type Engine = 'Node' | 'Hermes'

/** Hermes and its compiler are not published for Linux on Arm. */
export const hermesRunsHere = process.platform !== 'linux' || process.arch === 'x64'

const HERMES_BINARIES: Record<string, string> = {
  darwin: 'osx-bin/hermes',
  linux: 'linux64-bin/hermes',
  win32: 'win64-bin/hermes.exe',
}

/** Hermes 0.12 has no classes, and treats a loop's `let` as `var`. */
function lowerForHermes(script: string): string {
  const preset = { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false }
  const options = { filename: 'script.js', configFile: false, compact: true }
  return transformSync(script, { ...options, presets: [['babel-preset-expo', preset]] })!.code!
}

/**
 * Runs a script in a fresh process, and returns the JSON that it passes to `print`. The script
 * finds `input` in a global of that name, and imports from the project's root.
 */
export function runOn<Output>(engine: Engine, script: string, input: unknown): Output {
  const { outputFiles } = buildSync({
    stdin: { contents: script, resolveDir: `${__dirname}/../..` },
    bundle: true,
    write: false,
  })
  const bundle = outputFiles[0].text
  const hermes = require.resolve(`hermes-engine-cli/${HERMES_BINARIES[process.platform]}`)
  const [program, flags, code] =
    engine === 'Hermes'
      ? [hermes, ['-O', '-w'], lowerForHermes(bundle)]
      : [process.execPath, [], `var print = console.log; ${bundle}`]
  const printed = execFileSync(program, [...flags, '-'], {
    input: `'use strict'; var input = ${JSON.stringify(input)}; ${code}`,
    encoding: 'utf8',
    maxBuffer: Infinity,
  })
  return JSON.parse(printed)
}
