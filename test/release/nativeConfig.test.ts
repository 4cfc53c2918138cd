import { runExpo } from '../../scripts/lib/exportApp'

const { android } = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']))._internal
  .modResults
const { manifest } = android.manifest

test('Android backs up no learner data', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false')
})

test("Android's manifest asks only for the network and for haptics", () => {
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove')

  expect(asked.map(({ $ }) => $['android:name'])).toEqual([
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ])
})

test('Android gives storage room for years of play', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '256',
  })
})
