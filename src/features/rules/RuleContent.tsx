import { RichText } from '@/components/RichText'
import type { Rule } from '@/domain/course'
import { SpokenExample } from '@/features/speech'
import { RuleTable } from './RuleTable'

export function RuleContent({ rule }: { rule: Rule }) {
  return (
    <>
      <RichText text={rule.textRu} />
      {rule.table && <RuleTable rows={rule.table} />}
      {rule.examples.map((example) => (
        <SpokenExample key={example.textIt} {...example} />
      ))}
    </>
  )
}
