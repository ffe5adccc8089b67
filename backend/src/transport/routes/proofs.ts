import { createRoute } from '@hono/zod-openapi'
import { MEDIA_TYPES } from '@tidyjar/api/inputs/proof'
import { z } from 'zod'
import { uploadProof } from '../../service/proof-upload'
import { removeProof, viewMedia } from '../../service/proofs'
import { replyWithMedia } from '../media-reply'
import { deliverEarlyReply } from '../middleware/early-reply'
import { forChildren, forMembers, forParents } from '../middleware/guards'
import { createRouter } from '../router'
import { created, idParams, noContent } from '../shapes'
import { readUpload } from '../upload-form'

const proofReply = z
  .object({
    id: z.uuid(),
    occurrenceId: z.uuid(),
    mediaType: z.enum(MEDIA_TYPES),
    sizeBytes: z.int(),
    durationSec: z.int().nullable(),
    uploadedAt: z.iso.datetime(),
  })
  .meta({ id: 'Proof' })

const FILE = { schema: { type: 'string', format: 'binary' } } as const
const MEDIA = { 'image/jpeg': FILE, 'video/mp4': FILE, 'video/webm': FILE }

export const proofRoutes = createRouter()

proofRoutes.post('/proofs', deliverEarlyReply)

proofRoutes.openapi(
  createRoute({
    ...forChildren,
    method: 'post',
    path: '/proofs',
    summary: 'Upload the photo or video for an occurrence',
    request: {
      body: {
        required: true,
        content: {
          // Not Zod, whose validator would read the whole file into memory.
          'multipart/form-data': {
            schema: {
              type: 'object',
              required: ['occurrenceId', 'file'],
              properties: {
                occurrenceId: { type: 'string', format: 'uuid', description: 'Before the file' },
                file: FILE.schema,
              },
            },
          },
        },
      },
    },
    responses: created(proofReply),
  }),
  async (c) => c.json(await uploadProof(c.var.caller, await readUpload(c.env.incoming)), 201),
)

proofRoutes.openapi(
  createRoute({
    ...forMembers,
    method: 'get',
    path: '/proofs/{id}',
    summary: 'The photo or video',
    request: { params: idParams },
    responses: {
      200: { description: 'The whole file', content: MEDIA },
      206: { description: 'The part that the Range header asks for', content: MEDIA },
    },
  }),
  async (c) => replyWithMedia(c, await viewMedia(c.var.caller, c.req.valid('param').id, 'media')),
)

proofRoutes.openapi(
  createRoute({
    ...forMembers,
    method: 'get',
    path: '/proofs/{id}/preview',
    summary: 'A small copy of a photo, for lists',
    request: { params: idParams },
    responses: { 200: { description: 'OK', content: { 'image/jpeg': FILE } } },
  }),
  async (c) => replyWithMedia(c, await viewMedia(c.var.caller, c.req.valid('param').id, 'preview')),
)

proofRoutes.openapi(
  createRoute({
    ...forParents,
    method: 'delete',
    path: '/proofs/{id}',
    summary: 'Delete a photo or video now',
    request: { params: idParams },
    responses: noContent,
  }),
  async (c) => {
    await removeProof(c.var.caller, c.req.valid('param').id)
    return c.body(null, 204)
  },
)
