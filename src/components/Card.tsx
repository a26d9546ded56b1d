import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { RaisedSurface } from './RaisedSurface'
import { Typography } from './Typography'

type CardProps = PropsWithChildren<{ title?: string; caption?: string }>

export function Card({ title, caption, children }: CardProps) {
  return (
    <RaisedSurface className="gap-3 rounded-card p-4">
      {title !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Typography role="heading" variant="heading" className="shrink">
            {title}
          </Typography>
          {caption !== undefined && (
            <Typography variant="small" color="textSubtle">
              {caption}
            </Typography>
          )}
        </View>
      )}
      {children}
    </RaisedSurface>
  )
}
