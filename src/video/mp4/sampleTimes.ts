import { sum } from 'd3-array';
import { BoxParser } from 'mp4box';

import { VideoError } from '../videoError';
import { findBoxes, getBox, parseBox, readUint32, type Box } from './boxes';
import type { VideoIndex } from './readIndex';

const MAX_SAMPLE_COUNT = 200_000;
/** Where `sample_count` is in a payload. It is checked before anything iterates over it. */
const SAMPLE_COUNT_OFFSETS = { stsz: 8, trun: 4 };

/** In the track's timescale. */
interface SampleTimes {
  /** In decode order. */
  compositionTimes: number[];
  nextDecodeTime: number;
}

function checkSampleCount(sampleCount: number): void {
  if (sampleCount > MAX_SAMPLE_COUNT) {
    throw new VideoError(
      'video_too_long',
      `sampleCount ${sampleCount} exceeds ${MAX_SAMPLE_COUNT}`,
    );
  }
}

/** Expands a run-length table to one value per sample. */
function expandRuns(runLengths: number[], runValues: number[], sampleCount: number): Int32Array {
  if (sum(runLengths) < sampleCount) {
    throw new VideoError('unreadable_video', `A time table has fewer than ${sampleCount} samples`);
  }
  checkSampleCount(sampleCount);
  const values = new Int32Array(sampleCount);
  let sampleIndex = 0;
  runLengths.forEach((runLength, runIndex) => {
    values.fill(runValues[runIndex] ?? 0, sampleIndex, sampleIndex + runLength);
    sampleIndex += runLength;
  });
  return values;
}

function appendSample(times: SampleTimes, duration: number, compositionOffset = 0): void {
  // Writers store negative offsets even in boxes whose version declares them unsigned.
  times.compositionTimes.push(times.nextDecodeTime + (compositionOffset | 0));
  times.nextDecodeTime += duration;
}

function appendTableSamples(times: SampleTimes, sampleTable: Box): void {
  const sampleCount = readUint32(getBox(sampleTable, 'stsz').payload, SAMPLE_COUNT_OFFSETS.stsz);
  const stts = parseBox(BoxParser.box.stts, getBox(sampleTable, 'stts'));
  const [ctts] = findBoxes(sampleTable, 'ctts').map((box) => parseBox(BoxParser.box.ctts, box));
  const durations = expandRuns(stts.sample_counts, stts.sample_deltas, sampleCount);
  const offsets = ctts && expandRuns(ctts.sample_counts, ctts.sample_offsets, sampleCount);
  durations.forEach((duration, index) => appendSample(times, duration, offsets?.[index]));
}

function appendFragmentSamples(times: SampleTimes, index: VideoIndex, trackId: number): void {
  const trex = findBoxes(index.movie, 'mvex.trex')
    .map((box) => parseBox(BoxParser.box.trex, box))
    .find((box) => box.track_id === trackId);

  for (const trackFragment of index.fragments.flatMap((box) => findBoxes(box, 'traf'))) {
    const tfhd = parseBox(BoxParser.box.tfhd, getBox(trackFragment, 'tfhd'));
    if (tfhd.track_id !== trackId) continue;
    const defaultDuration = tfhd.default_sample_duration || trex?.default_sample_duration || 0;
    const [tfdt] = findBoxes(trackFragment, 'tfdt');
    if (tfdt) times.nextDecodeTime = parseBox(BoxParser.box.tfdt, tfdt).baseMediaDecodeTime;

    for (const run of findBoxes(trackFragment, 'trun')) {
      const runLength = readUint32(run.payload, SAMPLE_COUNT_OFFSETS.trun);
      checkSampleCount(times.compositionTimes.length + runLength);
      const trun = parseBox(BoxParser.box.trun, run);
      for (let sampleIndex = 0; sampleIndex < runLength; sampleIndex++) {
        const duration = trun.sample_duration[sampleIndex] ?? defaultDuration;
        appendSample(times, duration, trun.sample_composition_time_offset[sampleIndex]);
      }
    }
  }
}

/** Returns the time of each sample in the sample table and the fragments, in the track's timescale. */
export function parseCompositionTimes(
  index: VideoIndex,
  track: Box,
  trackId: number,
): Float64Array {
  const times: SampleTimes = { compositionTimes: [], nextDecodeTime: 0 };
  appendTableSamples(times, getBox(track, 'mdia.minf.stbl'));
  appendFragmentSamples(times, index, trackId);
  return new Float64Array(times.compositionTimes);
}
