import { router } from 'expo-router'
import { View } from 'react-native'
import { ResetRow } from '@/components/ResetRow'
import { GroupLabel, RowGroup } from '@/components/RowGroup'
import { ActionRow, Row, ToggleRow } from '@/components/Rows'
import { Screen, ScrollContent } from '@/components/Screen'
import { StackHeader } from '@/components/ScreenHeader'
import { EMPTY_PROGRESS } from '@/domain/learnerProgress'
import { AnswerTargetPicker } from '@/features/progress'
import { useSetting, useSpeech, useStores } from '@/stores/storesContext'
import { SpeechRateSlider } from './SpeechRateSlider'
import { ThemePicker } from './ThemePicker'

type SettingToggleProps = {
  name: 'autoCheck' | 'autoAdvance' | 'hideTiles' | 'speakPicks'
  icon: string
  title: string
  description: string
}

function SettingToggle({ name, ...rowProps }: SettingToggleProps) {
  const { actions } = useStores()
  return (
    <ToggleRow {...rowProps} isOn={useSetting(name)} onChange={(isOn) => actions.updateSettings({ [name]: isOn })} />
  )
}

export function SettingsScreen() {
  const { actions } = useStores()
  const hasVoice = useSpeech((state) => state.hasVoice)
  const setVoiceHelpOpen = useSpeech((state) => state.setVoiceHelpOpen)

  return (
    <Screen>
      <StackHeader title="Настройки" />
      <ScrollContent>
        <View className="gap-2">
          <GroupLabel label="Тема" />
          <ThemePicker />
        </View>
        <RowGroup label="Упражнения">
          <SettingToggle
            name="autoCheck"
            icon="circle-check"
            title="Автопроверка"
            description="Как только фраза собрана"
          />
          <SettingToggle
            name="autoAdvance"
            icon="forward-step"
            title="Автопереход"
            description="К следующему заданию"
          />
          <SettingToggle name="hideTiles" icon="eye-slash" title="Без плиток" description="Сначала вспомните сами" />
          <View>
            <Row icon="bullseye" title="Цель дня" description="Ответов в день" />
            <View className="px-4 pb-1">
              <AnswerTargetPicker />
            </View>
          </View>
        </RowGroup>
        <RowGroup label="Звук">
          {!hasVoice && (
            <ActionRow
              icon="volume-xmark"
              title="Установить голос"
              description="На телефоне нет итальянского голоса"
              onPress={() => setVoiceHelpOpen(true)}
            />
          )}
          <SettingToggle
            name="speakPicks"
            icon="comment-dots"
            title="Произносить слова"
            description="При нажатии на плитку"
          />
          <SpeechRateSlider />
        </RowGroup>
        <RowGroup label="Приложение">
          <ActionRow icon="floppy-disk" title="Резервная копия" onPress={() => router.navigate('/backup')} />
          <ActionRow icon="envelope" title="Написать авторам" onPress={() => router.navigate('/feedback')} />
          <ActionRow icon="circle-info" title="Версия и лицензии" onPress={() => router.navigate('/about')} />
          <ResetRow
            icon="trash"
            title="Сбросить весь прогресс"
            warning="Освоенные фразы, рекорды, серия дней и награды удалятся навсегда. Настройки останутся."
            doneMessage="Прогресс сброшен"
            onReset={() => actions.replaceProgress(EMPTY_PROGRESS)}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  )
}
