import { MessageScreen } from '@/components/MessageScreen'

export function NotFoundScreen() {
  return (
    <MessageScreen
      title="Такой страницы нет"
      message="Похоже, ссылка устарела. Все уроки ждут вас на главном экране."
    />
  )
}
