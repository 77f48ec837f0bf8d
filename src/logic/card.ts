import { z } from 'zod';

import { epochMsSchema } from './dates';

/** Records that a card was made. Its id equals `measurementId`; the image stays on the device. */
export const cardSchema = z.object({
  id: z.string(),
  userId: z.string(),
  measurementId: z.string(),
  createdAt: epochMsSchema,
  localMonth: z.string(),
});
export type CardDocument = z.infer<typeof cardSchema>;
