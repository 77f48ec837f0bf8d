import { BoxParser } from 'mp4box';

import { findBoxes, getBox, parseBox, readUint32, splitBoxes, type Box } from './boxes';

/** mp4box returns a key with its four-character namespace in front. */
const CAPTURE_RATE_KEY = 'mdtacom.android.capture.fps';
const VERSION_AND_FLAGS_SIZE = 4;

/** An ISO `meta` box has a zero version and flags before its children; a QuickTime one has not. */
function removeVersionAndFlags({ type, payload }: Box): Box {
  const isIsoBox = payload.length >= VERSION_AND_FLAGS_SIZE && readUint32(payload, 0) === 0;
  return { type, payload: isIsoBox ? payload.subarray(VERSION_AND_FLAGS_SIZE) : payload };
}

/** The type of an `ilst` item is the 1-based index of its key, as a 32-bit integer. */
function getKeyIndex(item: Box): number {
  return readUint32(
    Uint8Array.from(item.type, (character) => character.charCodeAt(0)),
    0,
  );
}

function findCaptureRateItems(metadata: Box): Box[] {
  const keys = findBoxes(metadata, 'keys').flatMap((box) =>
    Object.values(parseBox(BoxParser.box.keys, box).keys),
  );
  if (!keys.includes(CAPTURE_RATE_KEY)) return [];
  return splitBoxes(getBox(metadata, 'ilst').payload).filter(
    (item) => keys[getKeyIndex(item) - 1] === CAPTURE_RATE_KEY,
  );
}

/** Returns Android's capture-rate tag, which is a float or a string, or null without a usable one. */
export function parseCaptureRateTag(movie: Box): number | null {
  const [item] = [...findBoxes(movie, 'meta'), ...findBoxes(movie, 'udta.meta')]
    .map(removeVersionAndFlags)
    .flatMap(findCaptureRateItems);
  if (!item) return null;
  const fps = Number(parseBox(BoxParser.box.data, getBox(item, 'data')).value);
  return Number.isFinite(fps) && fps > 0 ? fps : null;
}
