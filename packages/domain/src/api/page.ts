import { z } from 'zod';

export const PAGE_SIZE = 20;

export interface Page<Item> {
  items: Item[];
  /** Pass as `?cursor=` to continue. Null on the last page. */
  nextCursor: string | null;
}

export const pageQuerySchema = z.object({ cursor: z.string().max(1000).optional() });

export function createPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ items: z.ZodArray<ItemSchema>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
