import { open } from 'node:fs/promises';

import { readVideoTimeline } from '@/video/readVideoTimeline';
import type { VideoTimeline } from '@/video/timeline';

/** Runs the app's reader on a file of this computer. */
export async function readTimelineFromPath(
  filePath: string,
): Promise<{ timeline: VideoTimeline; readByteCount: number }> {
  const file = await open(filePath);
  let readByteCount = 0;
  try {
    const timeline = await readVideoTimeline({
      size: (await file.stat()).size,
      async readBytes(offset, length) {
        const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
        readByteCount += bytesRead;
        return buffer;
      },
    });
    return { timeline, readByteCount };
  } finally {
    await file.close();
  }
}
