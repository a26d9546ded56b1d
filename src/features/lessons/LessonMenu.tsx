import { router } from 'expo-router'
import { ResetRow } from '@/components/ResetRow'
import { RowGroup } from '@/components/RowGroup'
import { ActionRow } from '@/components/Rows'
import type { Lesson } from '@/domain/course'
import { useStores } from '@/stores/storesContext'

export function LessonMenu({ lesson }: { lesson: Lesson }) {
  const { actions } = useStores()
  return (
    <RowGroup>
      <ActionRow
        icon="spell-check"
        title="Слова урока"
        onPress={() => router.navigate(`/lessons/${lesson.id}/words`)}
      />
      <ResetRow
        icon="rotate-left"
        title="Сбросить урок"
        warning="Освоенные фразы и рекорд этого урока удалятся. Другие уроки не изменятся."
        doneMessage="Урок сброшен"
        onReset={() => actions.resetLesson(lesson)}
      />
    </RowGroup>
  )
}
