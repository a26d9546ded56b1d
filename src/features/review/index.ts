export { useDueTaskIds } from './useDueTaskIds'
