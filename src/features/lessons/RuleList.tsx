import { useState } from 'react'
import { Pressable, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { RowGroup } from '@/components/RowGroup'
import { Typography } from '@/components/Typography'
import type { Rule } from '@/domain/course'
import { RuleContent } from '@/features/rules'

function RuleSection({ rule, index }: { rule: Rule; index: number }) {
  const [isOpen, setIsOpen] = useState(index === 0)
  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        aria-label={rule.titleRu}
        className="min-h-14 flex-row items-center gap-3 px-4 py-2 active:opacity-60"
        onPress={() => setIsOpen(!isOpen)}
      >
        <View className="h-8 w-8 items-center justify-center rounded-full bg-accent-tint">
          <Typography variant="numeral" color="accentText">
            {index + 1}
          </Typography>
        </View>
        <Typography isBold className="flex-1">
          {rule.titleRu}
        </Typography>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} color="textSubtle" />
      </Pressable>
      {isOpen && (
        <View className="gap-3 px-4 pb-4">
          <RuleContent rule={rule} />
        </View>
      )}
    </View>
  )
}

export function RuleList({ rules }: { rules: readonly Rule[] }) {
  return (
    <RowGroup label="Правила">
      {rules.map((rule, index) => (
        <RuleSection key={rule.id} rule={rule} index={index} />
      ))}
    </RowGroup>
  )
}
