require('react-native-gesture-handler/jestSetup')
require('react-native-reanimated').setUpTests()

// Native modules are null under Jest, so each is replaced by the mock that its package ships.
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)

// Metro takes this from its source. Jest would take the CommonJS build, where Babel finds no worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
)
