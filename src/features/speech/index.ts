export { SpeakButton, SpokenExample } from './SpeakButton'
export { useSpeakOnRequest } from './useSpeakOnRequest'
export { MissingVoiceNotice, VoiceHelpDialog } from './VoiceHelp'
