import { prepareZXingModule } from 'barcode-detector'

const DECODER_URL = require('zxing-wasm/reader/zxing_reader.wasm') as string

// In most browsers expo-camera reads codes with this decoder, which would load itself from a CDN.
prepareZXingModule({ overrides: { locateFile: () => DECODER_URL } })

export { CameraView as ScannerCamera } from 'expo-camera'
