import type { BottomTabBarProps } from 'expo-router/js-tabs'
import { Pressable, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { Typography } from '@/components/Typography'
import { useDueTaskIds } from '@/features/review'

const TABS = [
  { routeName: 'index', label: 'Уроки', icon: 'book-open' },
  { routeName: 'review', label: 'Повторение', icon: 'arrows-rotate' },
  { routeName: 'dictionary', label: 'Словарь', icon: 'spell-check' },
  { routeName: 'progress', label: 'Успехи', icon: 'chart-simple' },
]

const MAX_SHOWN_COUNT = 99

type TabButtonProps = { label: string; icon: string; count: number; isSelected: boolean; onPress: () => void }

function TabButton({ label, icon, count, isSelected, onPress }: TabButtonProps) {
  const color = isSelected ? 'primaryText' : 'textSubtle'
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={count > 0 ? `${label}: ${count}` : label}
      className="min-h-14 grow items-center justify-center gap-0.5 active:opacity-60"
      onPress={onPress}
    >
      <View
        className={`h-9 w-14 items-center justify-center rounded-full ${isSelected ? 'bg-primary-tint' : 'bg-surface'}`}
      >
        <Icon name={icon} size={19} color={color} />
        {count > 0 && (
          <View className="absolute -right-1 -top-1 min-w-5 items-center rounded-full bg-accent px-1.5 py-px">
            <Typography variant="numeral" color="onFill" numberOfLines={1}>
              {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
            </Typography>
          </View>
        )}
      </View>
      <Typography variant="tabLabel" color={color} numberOfLines={1}>
        {label}
      </Typography>
    </Pressable>
  )
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const dueCount = useDueTaskIds().length
  return (
    <View className="border-t-2 border-outline bg-surface pt-1.5" style={{ paddingBottom: Math.max(insets.bottom, 6) }}>
      <View role="tablist" className="w-full max-w-content flex-row self-center">
        {TABS.map(({ routeName, label, icon }) => (
          <TabButton
            key={routeName}
            label={label}
            icon={icon}
            count={routeName === 'review' ? dueCount : 0}
            isSelected={state.routes[state.index]?.name === routeName}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </View>
    </View>
  )
}
