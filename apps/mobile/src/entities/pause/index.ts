export { useAddPause, usePauses, useRemovePause, type Pause } from './model/use-pauses'
