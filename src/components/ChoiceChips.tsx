import { Pressable, View } from 'react-native'
import { Typography } from './Typography'

type ChoiceChipsProps<Value> = {
  /** Names the group for screen readers. */
  label: string
  options: readonly { value: Value; label: string }[]
  selectedValue: Value
  onSelect: (value: Value) => void
  /** Makes the chips share the whole row. */
  isStretched?: boolean
}

export function ChoiceChips<Value>({ label, options, selectedValue, onSelect, isStretched }: ChoiceChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map((option) => {
        const isSelected = option.value === selectedValue
        const colorClasses = isSelected ? 'border-accent bg-accent-tint' : 'border-surface-variant bg-surface-variant'
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            className={`min-h-12 min-w-12 justify-center py-1 active:opacity-60 ${isStretched ? 'grow' : ''}`}
            onPress={() => onSelect(option.value)}
          >
            <View className={`min-h-10 items-center justify-center rounded-full border-2 px-2.5 ${colorClasses}`}>
              <Typography isBold variant="small" color={isSelected ? 'accentText' : 'textSubtle'}>
                {option.label}
              </Typography>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
