import * as z from 'zod';

// A backup is a gzipped tar, the same from either engine: the manifest, then
// pages of rows as rows/<table>/<n>.json, then files/<storage path>.

export const manifestName = 'manifest.json';

export const manifest = z.object({
  product: z.literal('hr-task-approval'),
  version: z.string(),
  created_at: z.string(),
  migrations: z.array(z.string()),
});

export type Manifest = z.output<typeof manifest>;

export const rowsName = /^rows\/(\w+)\/\d+\.json$/;

export const fileName = /^files\/(\w\w\/[\w-]+)$/;

export interface Totals {
  rows: number;
  files: number;
}

export type OnProgress = (totals: Totals) => void;
