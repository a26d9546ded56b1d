import Constants from 'expo-constants'
import { router } from 'expo-router'
import { MascotMessage } from '@/components/MascotMessage'
import { RowGroup } from '@/components/RowGroup'
import { ActionRow, Row } from '@/components/Rows'
import { Screen, ScrollContent } from '@/components/Screen'
import { StackHeader } from '@/components/ScreenHeader'

const CREDITS = [
  { title: 'Шрифт Nunito', description: '© The Nunito Project Authors. SIL Open Font License 1.1' },
  { title: 'Значки Font Awesome Free', description: '© Fonticons, Inc. CC BY 4.0 и SIL Open Font License 1.1' },
  { title: 'Рисунки Fluent Emoji', description: '© Microsoft Corporation. MIT' },
  {
    title: 'Библиотеки',
    description:
      'Expo, React, React Native, Paper, Reanimated, NativeWind, Zustand, Valibot, date-fns, ts-fsrs, pure-rand, italian-numbers: MIT. jsdiff: BSD 3-Clause',
  },
]

export function AboutScreen() {
  return (
    <Screen>
      <StackHeader title="О приложении" />
      <ScrollContent>
        <MascotMessage mood="resting" title="Parolino" message={`Версия ${Constants.expoConfig?.version}`} />
        <RowGroup>
          <Row
            icon="shield-halved"
            title="Ваши данные"
            description="Прогресс хранится на этом телефоне. Ответы голосом может обрабатывать системная служба распознавания, в том числе через интернет."
          />
          <Row
            icon="book-open"
            title="Курс"
            description="Уроки написаны и проверены языковыми моделями. Носители языка их ещё не читали."
          />
          <ActionRow icon="envelope" title="Сообщить об ошибке" onPress={() => router.navigate('/feedback')} />
        </RowGroup>
        <RowGroup label="Лицензии">
          {CREDITS.map((credit) => (
            <Row key={credit.title} {...credit} />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  )
}
