import { ScrollView, View } from 'react-native'
import { IconButton } from './IconButton'
import { Motion } from './Motion'
import { Overlay, type OverlayProps } from './Overlay'
import { useBottomPadding } from './Screen'
import { Typography } from './Typography'

export function Sheet({ isVisible, onDismiss, title, children }: OverlayProps) {
  const paddingBottom = useBottomPadding()
  return (
    <Overlay isVisible={isVisible} title={title} placement="bottom" onDismiss={onDismiss}>
      <Motion effect="slideUp" style={{ flexShrink: 1 }}>
        <View className="shrink rounded-t-sheet bg-surface">
          <View className="flex-row items-center gap-3 px-5 pb-3 pt-5">
            <Typography role="heading" variant="tile" className="flex-1">
              {title}
            </Typography>
            <IconButton icon="xmark" label="Закрыть" onPress={onDismiss} />
          </View>
          <ScrollView>
            <View className="gap-3 px-5" style={{ paddingBottom }}>
              {children}
            </View>
          </ScrollView>
        </View>
      </Motion>
    </Overlay>
  )
}
