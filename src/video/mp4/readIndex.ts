import type { ByteSource } from '../byteSource';
import { VideoError } from '../videoError';
import { EXTENDED_HEADER_SIZE, parseBoxHeader, type Box } from './boxes';

const MAX_INDEX_SIZE = 32 * 1024 * 1024;
const INDEX_BOX_TYPES = ['moov', 'moof'];

export interface VideoIndex {
  movie: Box;
  fragments: Box[];
}

/** Reads the `moov` and `moof` boxes, and only the header of every other top-level box. */
export async function readIndex(source: ByteSource): Promise<VideoIndex> {
  const indexBoxes: Box[] = [];
  let indexSize = 0;
  let mediaBoxCount = 0;

  for (let offset = 0; offset < source.size;) {
    const remainingSize = source.size - offset;
    const headerBytes = await source.readBytes(
      offset,
      Math.min(EXTENDED_HEADER_SIZE, remainingSize),
    );
    const header = parseBoxHeader(headerBytes, remainingSize);
    // Some cameras append data that is not a box.
    if (!header) break;

    const { type, size, headerSize } = header;
    const isIndexBox = INDEX_BOX_TYPES.includes(type);
    if (size > remainingSize && (isIndexBox || type === 'mdat')) {
      throw new VideoError('unreadable_video', `Box ${type} has ${remainingSize} of ${size} bytes`);
    }
    if (type === 'mdat') mediaBoxCount++;
    if (isIndexBox) {
      indexSize += size;
      if (indexSize > MAX_INDEX_SIZE) {
        throw new VideoError('video_too_long', `indexSize ${indexSize} exceeds ${MAX_INDEX_SIZE}`);
      }
      const payload = await source.readBytes(offset + headerSize, size - headerSize);
      indexBoxes.push({ type, payload });
    }
    offset += size;
  }

  const movie = indexBoxes.find((box) => box.type === 'moov');
  const fragments = indexBoxes.filter((box) => box.type === 'moof');
  if (!movie) throw new VideoError('unreadable_video', 'Box moov is missing');
  if (mediaBoxCount < Math.max(fragments.length, 1)) {
    throw new VideoError('unreadable_video', 'Box mdat is missing');
  }
  return { movie, fragments };
}
