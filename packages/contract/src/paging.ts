import { z } from 'zod'

export interface Page<Item> {
  items: Item[]
  next_cursor: string | null
}

export interface PageRequest {
  cursor?: string
  limit: number
}

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() })
}

export function pageQueryUpTo(usual: number, most: number) {
  const message = `Use a limit from 1 to ${most}`
  return z.object({
    cursor: z.string().max(400).optional(),
    limit: z.coerce.number(message).int(message).min(1, message).max(most, message).default(usual),
  })
}

export const pageQuery = pageQueryUpTo(50, 200)
