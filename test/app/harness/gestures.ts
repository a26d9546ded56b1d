import { act, fireEvent, screen, userEvent } from 'expo-router/testing-library'

const TIME_STEP_MS = 100
const SETTLE_DURATION_MS = 300
const DOUBLE_TAP_GAP_MS = 100

/** Renders between the steps, so that a timer which an effect starts on the way also runs. */
export async function advanceTime(durationMs) {
  await act(async () => {})
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, TIME_STEP_MS)))
  }
}

/** Waits until promises have settled, dialogs have faded and new controls accept touches. */
export function waitUntilSettled() {
  return advanceTime(SETTLE_DURATION_MS)
}

export function getAncestors(element) {
  return element.parent ? [element.parent, ...getAncestors(element.parent)] : []
}

/** An empty last child that claims touches is drawn above its siblings. */
function hasTouchOverlay(element) {
  const props = element.children.at(-1).props
  return props.onStartShouldSetResponder !== undefined && props.children === undefined
}

/** Presses `element` without advancing time. Adds the overlays and the capture phase that `fireEvent` skips. */
export async function touchElement(element) {
  const ancestorViews = getAncestors(element).filter((ancestor) => ancestor.type === 'View')
  if (ancestorViews.some(hasTouchOverlay)) return
  act(() => ancestorViews.forEach((view) => view.props.onStartShouldSetResponderCapture?.()))
  fireEvent.press(element)
  await advanceTime(0)
}

export async function tapElement(element) {
  await touchElement(element)
  await waitUntilSettled()
}

/** `getSecondTarget` returns the element that is under the finger after the first tap. */
export async function doubleTapElement(element, getSecondTarget = () => element) {
  await touchElement(element)
  await advanceTime(DOUBLE_TAP_GAP_MS)
  await tapElement(getSecondTarget())
}

export function longPressElement(element) {
  const user = userEvent.setup({ advanceTimers: (durationMs) => act(() => jest.advanceTimersByTime(durationMs)) })
  return user.longPress(element)
}

export function getButton(name) {
  return screen.getByRole('button', { name })
}

export function queryButton(name) {
  return screen.queryByRole('button', { name })
}

export function getHeading(name) {
  return screen.getByRole('heading', { name })
}

export function tapButton(name) {
  return tapElement(getButton(name))
}

export function tapTab(name) {
  return tapElement(screen.getByRole('tab', { name }))
}

export function tapRadio(name) {
  return tapElement(screen.getByRole('radio', { name }))
}

export function tapSwitch(name) {
  return tapElement(screen.getByRole('switch', { name }))
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await waitUntilSettled()
}

/** Returns the text inside `element`, without the line break controls that `Typography` inserts. */
export function getText(element) {
  if (typeof element === 'string') return element.replaceAll('\u2060', '').replaceAll('\u00a0', ' ')
  return element.children.map(getText).join('')
}
