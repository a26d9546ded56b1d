import { router } from 'expo-router'
import { View } from 'react-native'
import { Button } from './Button'
import { MascotMessage } from './MascotMessage'
import { Screen, ScrollContent } from './Screen'

type MessageScreenProps = { title: string; message: string; onGoHome?: () => void }

/** A whole-screen error state with a way to the lesson list. */
export function MessageScreen({ title, message, onGoHome = () => router.dismissTo('/') }: MessageScreenProps) {
  return (
    <Screen>
      <ScrollContent>
        <View className="grow justify-center px-2">
          <MascotMessage title={title} message={message}>
            <Button label="К урокам" tone="primary" onPress={onGoHome} />
          </MascotMessage>
        </View>
      </ScrollContent>
    </Screen>
  )
}
