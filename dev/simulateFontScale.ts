import { Dimensions } from 'react-native'

/** A browser has no system font scale, so this reports one to the app. */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get
  Dimensions.get = (dimension) => ({ ...getDimensions(dimension), fontScale })
}
