import { ApiError } from '@tidyjar/api'
import { t } from '../i18n'

export function errorText(error: unknown): string {
  return error instanceof ApiError ? error.message : t('common.errors.UNEXPECTED')
}

export function hasCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code
}
