import { registerApp } from '@/registerApp'
import { createPreviewServices } from './createPreviewServices'
import { simulateFontScale } from './simulateFontScale'

const parameters = new URLSearchParams(window.location.search)

simulateFontScale(Number(parameters.get('fontScale') ?? 1))
registerApp(createPreviewServices(parameters))
