export { RuleContent } from './RuleContent'
