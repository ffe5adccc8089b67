import { idField } from '@tidyjar/api/inputs/fields'
import { z } from 'zod'

interface Json<Schema> {
  content: { 'application/json': { schema: Schema } }
}

type Described<Schema> = Json<Schema> & { description: string }

function json<Schema>(schema: Schema): Json<Schema> {
  return { content: { 'application/json': { schema } } }
}

/** Without `required`, a request that has no body would skip validation. */
export function body<Schema extends z.ZodType>(schema: Schema): Json<Schema> & { required: true } {
  return { ...json(schema), required: true }
}

/** Only for a schema that accepts `{}`, which is what the handler gets without a body. */
export function optionalBody<Schema extends z.ZodType>(schema: Schema): Json<Schema> {
  return json(schema)
}

export function ok<Schema extends z.ZodType>(schema: Schema): { 200: Described<Schema> } {
  return { 200: { ...json(schema), description: 'OK' } }
}

export function created<Schema extends z.ZodType>(schema: Schema): { 201: Described<Schema> } {
  return { 201: { ...json(schema), description: 'Created' } }
}

export const noContent = { 204: { description: 'Done' } }

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() })
}

export const idParams = z.object({ id: idField })
export const cursorQuery = z.object({ cursor: z.string().optional() })
