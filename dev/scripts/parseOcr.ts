import { readFileSync } from 'node:fs';
import { extname } from 'node:path';

import type { RecognizedPage } from '@/platform/types';
import { parseReceipt, parseTag, type ReceiptDraft, type TagDraft } from '@/recognition';
import { z } from 'zod';

const USAGE = 'Usage: npm run parse:ocr -- tag|receipt FILE...';

const pointSchema = z.tuple([z.number(), z.number()]);
const pageSchema = z.object({
  width: z.number(),
  height: z.number(),
  lines: z.array(
    z.object({ text: z.string(), corners: z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]) }),
  ),
});

function readPage(filePath: string): RecognizedPage | string {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath));
  return extname(filePath).toLowerCase() === '.json' ? pageSchema.parse(JSON.parse(text)) : text;
}

function parseFile(kind: 'tag' | 'receipt', filePath: string): TagDraft | ReceiptDraft {
  const page = readPage(filePath);
  if (kind === 'receipt') return parseReceipt([page]);
  if (typeof page === 'string') throw new Error('A tag needs a .json file: plain text has no geometry.');
  return parseTag(page);
}

function runCommand([kind, ...filePaths]: string[]): number {
  if ((kind !== 'tag' && kind !== 'receipt') || filePaths.length === 0) {
    console.error(USAGE);
    return 2;
  }
  for (const filePath of filePaths) {
    try {
      console.log(JSON.stringify(parseFile(kind, filePath)));
    } catch (error) {
      console.error(`${filePath}: ${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}`);
      return 1;
    }
  }
  return 0;
}

process.exitCode = runCommand(process.argv.slice(2));
