import abacus from 'fluentui-emoji/icons/flat/abacus.svg'
import adhesiveBandage from 'fluentui-emoji/icons/flat/adhesive-bandage.svg'
import alarmClock from 'fluentui-emoji/icons/flat/alarm-clock.svg'
import books from 'fluentui-emoji/icons/flat/books.svg'
import brain from 'fluentui-emoji/icons/flat/brain.svg'
import bullseye from 'fluentui-emoji/icons/flat/bullseye.svg'
import catFace from 'fluentui-emoji/icons/flat/cat-face.svg'
import classicalBuilding from 'fluentui-emoji/icons/flat/classical-building.svg'
import compass from 'fluentui-emoji/icons/flat/compass.svg'
import crown from 'fluentui-emoji/icons/flat/crown.svg'
import fire from 'fluentui-emoji/icons/flat/fire.svg'
import floppyDisk from 'fluentui-emoji/icons/flat/floppy-disk.svg'
import glowingStar from 'fluentui-emoji/icons/flat/glowing-star.svg'
import graduationCap from 'fluentui-emoji/icons/flat/graduation-cap.svg'
import headphone from 'fluentui-emoji/icons/flat/headphone.svg'
import highVoltage from 'fluentui-emoji/icons/flat/high-voltage.svg'
import hotBeverage from 'fluentui-emoji/icons/flat/hot-beverage.svg'
import hourglassDone from 'fluentui-emoji/icons/flat/hourglass-done.svg'
import megaphone from 'fluentui-emoji/icons/flat/megaphone.svg'
import microphone from 'fluentui-emoji/icons/flat/microphone.svg'
import motorScooter from 'fluentui-emoji/icons/flat/motor-scooter.svg'
import pizza from 'fluentui-emoji/icons/flat/pizza.svg'
import puzzlePiece from 'fluentui-emoji/icons/flat/puzzle-piece.svg'
import softIceCream from 'fluentui-emoji/icons/flat/soft-ice-cream.svg'
import spaghetti from 'fluentui-emoji/icons/flat/spaghetti.svg'
import speechBalloon from 'fluentui-emoji/icons/flat/speech-balloon.svg'
import spiralCalendar from 'fluentui-emoji/icons/flat/spiral-calendar.svg'
import trophy from 'fluentui-emoji/icons/flat/trophy.svg'
import worldMap from 'fluentui-emoji/icons/flat/world-map.svg'
import wrappedGift from 'fluentui-emoji/icons/flat/wrapped-gift.svg'

export const EMOJI_SOURCES = {
  abacus,
  adhesiveBandage,
  alarmClock,
  books,
  brain,
  bullseye,
  catFace,
  classicalBuilding,
  compass,
  crown,
  fire,
  floppyDisk,
  glowingStar,
  graduationCap,
  headphone,
  highVoltage,
  hotBeverage,
  hourglassDone,
  megaphone,
  microphone,
  motorScooter,
  pizza,
  puzzlePiece,
  softIceCream,
  spaghetti,
  speechBalloon,
  spiralCalendar,
  trophy,
  worldMap,
  wrappedGift,
}

export type EmojiName = keyof typeof EMOJI_SOURCES
