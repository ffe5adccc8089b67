import type { Readable } from 'node:stream'
import { S3 } from '@aws-sdk/client-s3'
import { Upload } from '@aws-sdk/lib-storage'
import type { MediaStore } from './media-store'

export interface S3Options {
  endpoint: string
  region: string
  bucket: string
  credentials: { accessKeyId: string; secretAccessKey: string }
}

// A download holds a socket for as long as its client reads, so the default of 50 is too few.
const AGENT_OPTIONS = { maxSockets: 1000 }

export function createS3Client({ endpoint, region, credentials }: S3Options): S3 {
  return new S3({
    // With these four set, the SDK consults neither its credential chain nor a metadata service.
    endpoint,
    region,
    credentials,
    defaultsMode: 'standard',
    forcePathStyle: true,
    // Not every S3-compatible server has the optional checksums, and sealed files carry their own.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 10_000,
      socketTimeout: 120_000,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
  })
}

/** Throws unless the bucket exists and accepts the credentials. */
export async function openS3Store(options: S3Options): Promise<MediaStore> {
  const client = createS3Client(options)
  const { bucket } = options
  await client.headBucket({ Bucket: bucket }).catch((cause: unknown) => {
    throw new Error(
      `The bucket "${bucket}" is not accessible. Check S3_ENDPOINT, S3_BUCKET and the access key.`,
      { cause },
    )
  })
  return {
    async put(key, content): Promise<void> {
      const params = { Bucket: bucket, Key: key, Body: content }
      // Each queued part holds 5 MB of memory.
      await new Upload({ client, params, queueSize: 1 }).done()
    },
    async read(key, start, end): Promise<Readable> {
      const range = `bytes=${start}-${end}`
      const { Body } = await client.getObject({ Bucket: bucket, Key: key, Range: range })
      return Body as Readable
    },
    async remove(key): Promise<void> {
      // The parts that a killed process left are no object, so deleting the key would keep them.
      const { Uploads = [] } = await client.listMultipartUploads({ Bucket: bucket, Prefix: key })
      for (const { Key, UploadId } of Uploads) {
        if (Key === key) await client.abortMultipartUpload({ Bucket: bucket, Key, UploadId })
      }
      await client.deleteObject({ Bucket: bucket, Key: key })
    },
  }
}
