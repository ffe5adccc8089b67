import AsyncStorage from '@react-native-async-storage/async-storage'
import * as ImagePicker from 'expo-image-picker'
import { t } from '@/shared/i18n'
import { CaptureProblem, type Capture } from '../../model/capture'
import type { Gallery } from './types'

const PICKING_FOR = 'picking-for-occurrence'

function captureOf({ assets }: ImagePicker.ImagePickerResult): Capture | undefined {
  if (!assets?.[0]) return undefined
  const { type, uri, width, height, duration: durationMs } = assets[0]
  return type === 'video'
    ? { mediaType: 'video', uri, durationSec: durationMs ? durationMs / 1000 : undefined }
    : { mediaType: 'photo', uri, width, height }
}

export const gallery: Gallery = {
  async pick(mediaType, occurrenceId) {
    await AsyncStorage.setItem(PICKING_FOR, occurrenceId)
    try {
      // The system's picker hands over one file, so the app asks for no access to the library.
      const result = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: mediaType === 'photo' ? 'images' : 'videos',
        // An iPhone records HEVC, which a parent's browser may not play.
        videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
      })
      return captureOf(result)
    } catch (error) {
      const { status } = await ImagePicker.getMediaLibraryPermissionsAsync()
      throw status === 'denied' ? new CaptureProblem(t('capture.problems.galleryDenied')) : error
    } finally {
      await AsyncStorage.removeItem(PICKING_FOR)
    }
  },
  async recoverPick() {
    const occurrenceId = await AsyncStorage.getItem(PICKING_FOR)
    if (!occurrenceId) return undefined
    await AsyncStorage.removeItem(PICKING_FOR)
    const result = await ImagePicker.getPendingResultAsync()
    const capture = result && 'assets' in result ? captureOf(result) : undefined
    return capture && { occurrenceId, capture }
  },
}
