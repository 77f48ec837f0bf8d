import { MP4BoxBuffer, MultiBufferStream, type Box as ParsedBox } from 'mp4box';

import { VideoError } from '../videoError';

const HEADER_SIZE = 8;
export const EXTENDED_HEADER_SIZE = 16;

interface BoxHeader {
  type: string;
  headerSize: number;
  /** Includes the header. */
  size: number;
}

export interface Box {
  type: string;
  payload: Uint8Array;
}

export function readUint32(bytes: Uint8Array, offset: number): number {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint32(offset);
}

/** Returns null unless `bytes` starts with a box header. A size of 0 stands for `remainingSize`. */
export function parseBoxHeader(bytes: Uint8Array, remainingSize: number): BoxHeader | null {
  if (bytes.length < HEADER_SIZE) return null;
  const sizeField = readUint32(bytes, 0);
  const hasExtendedSize = sizeField === 1;
  const headerSize = hasExtendedSize ? EXTENDED_HEADER_SIZE : HEADER_SIZE;
  if (bytes.length < headerSize) return null;

  const type = String.fromCharCode(...bytes.subarray(4, HEADER_SIZE));
  const size = hasExtendedSize
    ? readUint32(bytes, 8) * 2 ** 32 + readUint32(bytes, 12)
    : sizeField || remainingSize;
  return size >= headerSize ? { type, headerSize, size } : null;
}

/** Splits `bytes` into consecutive boxes. QuickTime may end a container with four zero bytes. */
export function splitBoxes(bytes: Uint8Array): Box[] {
  const boxes: Box[] = [];
  let remainder = bytes;
  while (remainder.length >= HEADER_SIZE) {
    const header = parseBoxHeader(remainder, remainder.length);
    if (!header || header.size > remainder.length) {
      throw new VideoError('unreadable_video', `Child box ${boxes.length} has an invalid size`);
    }
    boxes.push({ type: header.type, payload: remainder.subarray(header.headerSize, header.size) });
    remainder = remainder.subarray(header.size);
  }
  return boxes;
}

/** Returns the descendants of `container` at `path`, such as "mdia.minf.stbl". */
export function findBoxes(container: Box, path: string): Box[] {
  let boxes = [container];
  for (const type of path.split('.')) {
    boxes = boxes.flatMap((box) => splitBoxes(box.payload)).filter((box) => box.type === type);
  }
  return boxes;
}

export function getBox(container: Box, path: string): Box {
  const [box] = findBoxes(container, path);
  if (!box) throw new VideoError('unreadable_video', `Box ${container.type}.${path} is missing`);
  return box;
}

/**
 * Parses one box with its mp4box class, on a stream that ends with the box. mp4box's whole-file
 * parser trusts every count and length, so a corrupt one makes it hang or allocate gigabytes.
 */
export function parseBox<Parsed extends ParsedBox>(
  BoxClass: new (size: number) => Parsed,
  { payload }: Box,
): Parsed {
  const buffer = new MP4BoxBuffer(payload.length);
  new Uint8Array(buffer).set(payload);
  const stream = new MultiBufferStream(buffer);
  stream.dynamicSize = 0;

  const parsedBox = new BoxClass(payload.length);
  parsedBox.start = 0;
  parsedBox.hdr_size = 0;
  parsedBox.parse(stream);
  return parsedBox;
}
