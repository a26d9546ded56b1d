import { Children, Fragment, type PropsWithChildren } from 'react'
import { View } from 'react-native'
import { Typography } from './Typography'

export function Divider() {
  return <View className="mx-4 h-px bg-outline" />
}

export function GroupLabel({ label }: { label: string }) {
  return (
    <Typography isBold role="heading" variant="small" color="textSubtle" className="mt-1">
      {label}
    </Typography>
  )
}

/** A flat card that draws a divider between its children. */
export function RowGroup({ label, children }: PropsWithChildren<{ label?: string }>) {
  return (
    <View className="gap-2">
      {label !== undefined && <GroupLabel label={label} />}
      <View className="overflow-hidden rounded-card border-2 border-outline bg-surface py-1">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  )
}
