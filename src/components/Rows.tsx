import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'
import { Icon } from './Icon'
import { Toggle } from './Toggle'
import { Typography } from './Typography'

type RowProps = { icon?: string; title: string; description?: string; isDestructive?: boolean }

/** `children` stand at the end of the row. */
export function Row({ icon, title, description, isDestructive = false, children }: PropsWithChildren<RowProps>) {
  const { isStacked } = useLayoutMetrics()
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-2">
      {icon && !isStacked && (
        <View
          className={`h-10 w-10 items-center justify-center rounded-xl ${isDestructive ? 'bg-error-tint' : 'bg-accent-tint'}`}
        >
          <Icon name={icon} size={16} color={isDestructive ? 'errorText' : 'accentText'} />
        </View>
      )}
      <View className="flex-1">
        <Typography isBold color={isDestructive ? 'errorText' : 'text'}>
          {title}
        </Typography>
        {description !== undefined && (
          <Typography variant="small" color="textSubtle">
            {description}
          </Typography>
        )}
      </View>
      {children}
    </View>
  )
}

export function ActionRow({ onPress, ...rowProps }: RowProps & { onPress: () => void }) {
  return (
    <TouchableRipple
      role="button"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      onPress={onPress}
    >
      <Row {...rowProps}>{!rowProps.isDestructive && <Icon name="chevron-right" size={16} color="textSubtle" />}</Row>
    </TouchableRipple>
  )
}

export function ToggleRow({
  isOn,
  onChange,
  ...rowProps
}: RowProps & { isOn: boolean; onChange: (isOn: boolean) => void }) {
  return (
    <TouchableRipple
      role="switch"
      aria-checked={isOn}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      onPress={() => onChange(!isOn)}
    >
      <Row {...rowProps}>
        <Toggle isOn={isOn} />
      </Row>
    </TouchableRipple>
  )
}
