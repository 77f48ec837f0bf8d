import { sum } from 'd3-array';
import { BoxParser } from 'mp4box';

import { VideoError } from '../videoError';
import { findBoxes, getBox, parseBox, type Box } from './boxes';

const EMPTY_EDIT_MEDIA_TIME = -1;

/** The part of a track that is presented. */
export interface Edit {
  /** The time on the player's clock at which the part starts. */
  delayS: number;
  /** The composition time at which the part starts, in the track's timescale. */
  mediaTime: number;
  durationS: number;
}

const WHOLE_TRACK: Edit = { delayS: 0, mediaTime: 0, durationS: Infinity };

/** Accepts a delay and a trim. Throws for an edit list that splices or changes speed. */
export function parseEdit(movie: Box, track: Box): Edit {
  const entries = findBoxes(track, 'edts.elst').flatMap(
    (box) => parseBox(BoxParser.box.elst, box).entries,
  );
  const mediaEntries = entries.filter((entry) => entry.media_time !== EMPTY_EDIT_MEDIA_TIME);
  const [mediaEntry] = mediaEntries;
  if (!mediaEntry) return WHOLE_TRACK;

  if (mediaEntries.length > 1) {
    throw new VideoError('unsupported_edit', `elst has ${mediaEntries.length} media entries`);
  }
  if (mediaEntry.media_rate_integer !== 1 || mediaEntry.media_rate_fraction !== 0) {
    throw new VideoError('unsupported_edit', 'elst has a media_rate other than 1');
  }

  const { timescale } = parseBox(BoxParser.box.mvhd, getBox(movie, 'mvhd'));
  const leadingEntries = entries.slice(0, entries.indexOf(mediaEntry));
  return {
    delayS: sum(leadingEntries, (entry) => entry.segment_duration) / timescale,
    mediaTime: mediaEntry.media_time,
    // A fragmented file, whose length is unknown when its header is written, stores 0.
    durationS: mediaEntry.segment_duration / timescale || Infinity,
  };
}
