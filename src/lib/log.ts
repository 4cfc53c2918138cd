/** Goes to the device's own log, and nowhere else. */
export function logProblem(what: string, cause: unknown): void {
  console.warn(`${what}: ${String(cause)}`)
}
