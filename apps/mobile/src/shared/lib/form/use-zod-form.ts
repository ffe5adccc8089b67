import { zodResolver } from '@hookform/resolvers/zod'
import { ApiError } from '@tidyjar/api'
import { issueText } from '@tidyjar/api/inputs/issues'
import { useRef } from 'react'
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form'
import { z } from 'zod'
import { t } from '../../i18n'
import { errorText } from '../error-text'

// `jitless`, because the browser app's content security policy forbids `eval`.
z.config({ customError: (issue) => issueText(issue, t), jitless: true })

interface FormOptions<Values, Output> {
  schema: z.ZodType<Output, Values>
  defaultValues: DefaultValues<NoInfer<Values>>
  /** Newer data for the fields that the user hasn't changed. */
  values?: NoInfer<Values>
  /** If this throws, the server's message appears beside its field, or else above the `SubmitButton`. */
  onSubmit: (output: NoInfer<Output>) => Promise<unknown>
}

export function useZodForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  values,
  onSubmit,
}: FormOptions<Values, Output>): {
  form: UseFormReturn<Values, unknown, Output>
  submit: () => void
} {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    values,
    resetOptions: values && { keepDirtyValues: true },
  })
  const isBusy = useRef(false)

  function showFailure(error: unknown): void {
    const fields = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
      ([name]) => name in form.getValues(),
    )
    for (const [name, message] of fields) form.setError(name as Path<Values>, { message })
    if (fields.length === 0) form.setError('root', { message: errorText(error) })
  }

  function submit(): void {
    // The Enter key can fire again while the button is disabled.
    if (isBusy.current) return
    isBusy.current = true
    void form
      .handleSubmit((output) => onSubmit(output).catch(showFailure))()
      .finally(() => (isBusy.current = false))
  }

  return { form, submit }
}
