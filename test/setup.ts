import { View } from 'react-native'

// expo-router/testing-library installs Reanimated's mock, which lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}))

// A view on the phone has this DOM method, and Jest's mock of View does not.
View.prototype.getBoundingClientRect = () => ({ x: 0, y: 0, width: 0, height: 0 })
