import sharp from 'sharp'
import { badFile } from '../domain/proof'

const MAX_MEGAPIXELS = 52
const PHOTO_SIDE_PX = 2560
const PREVIEW_SIDE_PX = 900
/** Ten previews and their list stay under 1 MB. */
const MAX_PREVIEW_BYTES = 90_000

// Checked before sharp sees the file: it would also run its SVG, TIFF and other decoders.
const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s
const HEIC = /^.{4}ftyp(hei|hev|mif1|msf1)/s

// No picture is decoded twice, so the cache would only hold on to memory.
sharp.cache(false)

/** sharp writes no tags unless asked to. */
function toJpeg(image: Buffer, sidePx: number, quality: number): Promise<Buffer> {
  // Some phones write JPEGs that decode with harmless warnings.
  return sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(sidePx, sidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer()
}

/** A grainy photo compresses badly, so it shrinks until it fits. */
async function previewOf(photo: Buffer, sidePx = PREVIEW_SIDE_PX): Promise<Buffer> {
  const preview = await toJpeg(photo, sidePx, 68)
  return preview.length <= MAX_PREVIEW_BYTES ? preview : previewOf(photo, Math.round(sidePx * 0.75))
}

function refuseAsNoPhoto(): never {
  throw badFile('proofs.errors.NOT_A_PHOTO')
}

/** An upright JPEG that holds the upload's pixels and nothing else, and a small copy for lists. */
export async function cleanPhoto(upload: Buffer): Promise<{ photo: Buffer; preview: Buffer }> {
  const signature = upload.toString('latin1', 0, 12)
  if (HEIC.test(signature)) throw badFile('proofs.errors.HEIC_PHOTO')
  if (!JPEG_PNG_OR_WEBP.test(signature)) refuseAsNoPhoto()

  const { width, height } = await sharp(upload, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(refuseAsNoPhoto)
  if (width * height > MAX_MEGAPIXELS * 1e6)
    throw badFile('proofs.errors.TOO_MANY_PIXELS', { limit: MAX_MEGAPIXELS })

  const photo = await toJpeg(upload, PHOTO_SIDE_PX, 82).catch(refuseAsNoPhoto)
  return { photo, preview: await previewOf(photo) }
}
