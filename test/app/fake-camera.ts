import { createPermissionHook } from 'expo-modules-core'
import { createElement, useEffect, useImperativeHandle } from 'react'
import { View } from 'react-native'
import { cacheFile, phoneFiles } from './fake-files'

// Stands in for expo-camera and expo-image-manipulator. A file's content tells what was done to it.

export const allowed = { camera: true, microphone: true, asked: [] as string[] }

function permissionHook(name: 'camera' | 'microphone') {
  const getMethod = async (): Promise<any> => ({ granted: allowed[name] })
  function requestMethod() {
    allowed.asked.push(name)
    return getMethod()
  }
  return createPermissionHook({ getMethod, requestMethod })
}

export const useCameraPermissions = permissionHook('camera')
export const useMicrophonePermissions = permissionHook('microphone')

export const lens = {
  takePictureAsync: async () => ({ uri: cacheFile('photo'), width: 3024, height: 4032 }),
  recordAsync: jest.fn(
    () =>
      new Promise((resolve) => (lens.stopRecording = () => resolve({ uri: cacheFile('video') }))),
  ),
  stopRecording() {},
}

export function CameraView({ ref, onCameraReady, ...props }: any) {
  useImperativeHandle(ref, () => lens)
  useEffect(() => onCameraReady(), [onCameraReady])
  return createElement(View, { testID: 'camera', ...props })
}

export const SaveFormat = { JPEG: 'jpeg' }

export const ImageManipulator = {
  manipulate(uri: string) {
    const steps = [phoneFiles.get(uri)!.content]
    const image = {
      resize: (size: object) => steps.push(Object.entries(size).flat().join(' ')),
      renderAsync: async () => image,
      saveAsync: async ({ format }: any) => ({ uri: cacheFile([...steps, format].join(', ')) }),
      release() {},
    }
    return image
  },
}
