import Slider from '@react-native-community/slider'
import { View } from 'react-native'
import { Badge } from '@/components/Badge'
import { Row } from '@/components/Rows'
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '@/domain/settings'
import { useSetting, useSpeech, useStores } from '@/stores/storesContext'
import { usePalette } from '@/theme/palette'

const SAMPLE_SENTENCE = 'Ciao! Parliamo italiano.'

/** The slider's steps carry floating point noise, such as 0.7000000476. */
function roundRate(sliderValue: number): number {
  return Math.round(sliderValue * 10) / 10
}

export function SpeechRateSlider() {
  const { actions } = useStores()
  const palette = usePalette()
  const speak = useSpeech((state) => state.speak)
  const rate = useSetting('speechRate')
  const rateText = `${rate.toFixed(1).replace('.', ',')}×`
  const fillPercent = ((rate - MIN_SPEECH_RATE) / (MAX_SPEECH_RATE - MIN_SPEECH_RATE)) * 100

  return (
    <View>
      <Row icon="gauge-high" title="Скорость речи">
        <Badge tone="accent" label={rateText} />
      </Row>
      <View className="mx-4 -mt-1 justify-center">
        {/* The platform's track is a hairline, so it is hidden and this one is drawn under the thumb. */}
        <View className="absolute inset-x-3 h-2.5 overflow-hidden rounded-full bg-surface-variant">
          <View className="h-full bg-primary" style={{ width: `${fillPercent}%` }} />
        </View>
        <Slider
          // The native slider ignores the aria-* props, which only a browser reads.
          accessibilityLabel="Скорость речи"
          accessibilityValue={{ text: rateText }}
          aria-valuemin={MIN_SPEECH_RATE * 100}
          aria-valuemax={MAX_SPEECH_RATE * 100}
          aria-valuenow={Math.round(rate * 100)}
          aria-valuetext={rateText}
          style={{ height: 48 }}
          value={rate}
          step={0.1}
          minimumValue={MIN_SPEECH_RATE}
          maximumValue={MAX_SPEECH_RATE}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor={palette.primaryBorder}
          thumbSize={28}
          onValueChange={(value) => actions.updateSettings({ speechRate: roundRate(value) })}
          onSlidingComplete={(value) => speak(SAMPLE_SENTENCE, { rate: roundRate(value) })}
        />
      </View>
    </View>
  )
}
