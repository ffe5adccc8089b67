import { isVideoTooLong, MAX_MEDIA_MB, MAX_VIDEO_SEC, MEGABYTE } from '@tidyjar/api/inputs/proof'
import {
  Conversion,
  CustomSource,
  Input,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  WEBM,
  WebMOutputFormat,
  type AudioSource,
  type AudioTrackMetadata,
  type OutputAudioTrack,
  type OutputFormat,
  type OutputVideoTrack,
  type StreamTargetChunk,
  type VideoSource,
  type VideoTrackMetadata,
} from 'mediabunny'
import { badFile, fileTooLarge } from '../domain/proof'
import { Refusal } from '../domain/refusal'
import { writePatched, type Write } from './patched-file'
import { randomAccess, StorageFailure, type FileSlot, type SealedFile } from './sealed-file'

/** A minute of slow motion has 14,400 frames. Each packet costs memory until the copy ends. */
const MAX_PACKETS = 20_000
/** A file's index can name the same bytes many times, so its copy needs a limit of its own. */
const MAX_COPY_BYTES = (MAX_MEDIA_MB.video + 2) * MEGABYTE

interface CleanVideo {
  file: SealedFile
  contentType: string
  durationSec: number
}

function refuseAsNoVideo(): never {
  throw badFile('proofs.errors.NOT_A_VIDEO')
}

function openVideo(file: SealedFile): Input {
  const source = new CustomSource({
    getSize: () => file.sizeBytes,
    read: randomAccess(file),
    maxCacheSize: 0,
  })
  return new Input({ source, formats: [MP4, QTFF, WEBM, MATROSKA] })
}

/** Measured from the packets, since a header can be wrong or missing. */
async function measure(input: Input): Promise<number> {
  for (const track of await input.getTracks()) {
    const { packetCount } = await track.computePacketStats(MAX_PACKETS)
    if (packetCount >= MAX_PACKETS) return Infinity
  }
  return (await input.computeDuration()) - Math.max(await input.getFirstTimestamp(), 0)
}

/** A conversion copies each track's name even with `tags: {}`, and cameras put theirs there. */
class NamelessOutput extends Output {
  override addVideoTrack(source: VideoSource, metadata?: VideoTrackMetadata): OutputVideoTrack {
    return super.addVideoTrack(source, { ...metadata, name: undefined })
  }

  override addAudioTrack(source: AudioSource, metadata?: AudioTrackMetadata): OutputAudioTrack {
    return super.addAudioTrack(source, { ...metadata, name: undefined })
  }
}

/** Moves the picture and the sound, as they are encoded, into a container with no tags. */
async function* copyTracks(input: Input, format: OutputFormat): AsyncGenerator<Write> {
  let fail: (error: unknown) => void
  const writes = new TransformStream<StreamTargetChunk, StreamTargetChunk>({
    start: (controller) => void (fail = (error) => controller.error(error)),
  })
  const conversion = await Conversion.init({
    input,
    output: new NamelessOutput({ format, target: new StreamTarget(writes.writable) }),
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
    showWarnings: false,
  })
  if (!conversion.utilizedTracks.some((track) => track.isVideoTrack())) refuseAsNoVideo()
  const copying = conversion.execute()
  copying.catch((error: unknown) => fail(error))
  for await (const write of writes.readable) {
    if (write.position > MAX_COPY_BYTES) throw fileTooLarge('video')
    yield write
  }
  // A failed conversion may close its target as if it were done.
  await copying
}

/** A track without one whole key frame is copied without an error, as nothing at all. */
async function checkHasPicture(copy: SealedFile): Promise<void> {
  const input = openVideo(copy)
  if (!(await input.getPrimaryVideoTrack().finally(() => input.dispose()))) refuseAsNoVideo()
}

export async function cleanVideo(
  upload: SealedFile,
  draft: FileSlot,
  slot: FileSlot,
): Promise<CleanVideo> {
  const input = openVideo(upload)
  try {
    const track = (await input.getPrimaryVideoTrack()) ?? refuseAsNoVideo()
    const durationSec = await measure(input)
    if (isVideoTooLong(durationSec))
      throw badFile('proofs.errors.VIDEO_TOO_LONG', { limit: MAX_VIDEO_SEC })

    // Players don't expect VP8 in an MP4.
    const format =
      (await track.getCodec()) === 'vp8'
        ? new WebMOutputFormat()
        : new Mp4OutputFormat({ fastStart: false })
    const file = await writePatched(draft, slot, copyTracks(input, format))
    await checkHasPicture(file)
    return {
      file,
      contentType: format.mimeType,
      durationSec: Math.min(Math.max(Math.round(durationSec), 1), MAX_VIDEO_SEC),
    }
  } catch (error) {
    if (error instanceof Refusal || error instanceof StorageFailure) throw error
    return refuseAsNoVideo()
  } finally {
    input.dispose()
  }
}
