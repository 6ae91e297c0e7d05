import { z } from 'zod';

export const MAX_TITLE_LENGTH = 120;

export const titleFormSchema = z.object({ title: z.string().trim().min(1).max(MAX_TITLE_LENGTH) });
