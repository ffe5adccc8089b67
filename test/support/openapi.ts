import document from '../../docs/api/openapi.json' with { type: 'json' }

export interface Operation {
  name: string
  method: string
  path: string
  /** Undefined for a route that needs no sign-in. */
  access?: string
  body?: any
  query: { name: string; required?: boolean; schema: any }[]
}

export function resolve(schema: any): any {
  return schema?.$ref ? (document.components.schemas as any)[schema.$ref.split('/').pop()] : schema
}

/** Every route in the OpenAPI file, so that a test over these covers routes that come later. */
export const OPERATIONS: Operation[] = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries<any>(methods).map(([method, operation]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method: method.toUpperCase(),
    path,
    access: operation['x-access'],
    body: resolve(operation.requestBody?.content['application/json']?.schema),
    query: (operation.parameters ?? []).filter((parameter: any) => parameter.in === 'query'),
  })),
)

/** A value that the schema accepts. `known` gives the value for fields of those names. */
export function sampleOf(reference: any, known: Record<string, unknown>): any {
  const schema = resolve(reference)
  if (!schema) return undefined
  if (schema.anyOf ?? schema.oneOf) return sampleOf((schema.anyOf ?? schema.oneOf)[0], known)
  if (schema.enum) return schema.enum[0]
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(([name]) => name in known || schema.required?.includes(name))
          .map(([name, field]) => [name, known[name] ?? sampleOf(field, known)]),
      )
    case 'array':
      return [sampleOf(schema.items, known)]
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 2, 2)
    case 'boolean':
      return true
    default:
      return (
        {
          date: '2027-01-05',
          'date-time': '2027-01-04T15:00:00Z',
          email: 'someone@tidyjar.test',
          uuid: crypto.randomUUID(),
        }[schema.format as string] ?? 'Some text'
      )
  }
}
