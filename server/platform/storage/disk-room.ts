import {statfs} from 'node:fs/promises';
import type {DiskRoom} from '../../../contract/server-status.ts';
import type {Settings} from '../settings.ts';

const gigabyte = 1024 ** 3;

/** The room on the disk of DATA_DIR, which uploads pass through also with S3. */
export async function diskRoom({dataDir}: Settings): Promise<DiskRoom> {
  const {bavail, blocks, bsize} = await statfs(dataDir);
  const [free_bytes, total_bytes] = [bavail * bsize, blocks * bsize];
  const reserve_bytes = Math.floor(Math.min(gigabyte, total_bytes / 10));
  const withRoom = free_bytes < 3 * reserve_bytes ? 'low' : 'ok';
  const state = free_bytes < reserve_bytes ? 'full' : withRoom;
  return {free_bytes, total_bytes, reserve_bytes, state};
}
