import { MAX_MEDIA_MB, type MediaType } from '@tidyjar/api/inputs/proof'
import type { TextValues } from '@tidyjar/i18n'
import { Refusal, type ErrorKey } from './refusal'

export function badFile(key: ErrorKey, values?: TextValues): Refusal {
  return new Refusal('invalid', key, { field: 'file', values })
}

export function fileTooLarge(mediaType: MediaType): Refusal {
  return new Refusal('tooLarge', `proofs.errors.${mediaType}.FILE_TOO_LARGE`, {
    field: 'file',
    values: { limit: MAX_MEDIA_MB[mediaType] },
  })
}
