// Prints what the app reads from a video file, as one line of JSON.
import { calculateSubmittedFps, detectCaptureFps } from '@/video/frameRate';
import { VideoError } from '@/video/videoError';

import { readTimelineFromPath } from '../video/readTimelineFromPath';

const USAGE = 'Usage: npm run -s inspect:video -- FILE FRAME_START FRAME_END';

async function inspectVideo([filePath, ...frameArguments]: string[]): Promise<void> {
  const [frameStart, frameEnd] = frameArguments.map(Number);
  if (filePath === undefined || frameStart === undefined || frameEnd === undefined) {
    throw new TypeError(USAGE);
  }
  if (!(frameStart < frameEnd)) {
    throw new RangeError(`FRAME_START ${frameStart} is not less than FRAME_END ${frameEnd}`);
  }

  const { timeline } = await readTimelineFromPath(filePath);
  const captureFps = detectCaptureFps({ timeline, isRecordedInApp: false });
  const report = {
    frameCount: timeline.timestampsS.length,
    fps: calculateSubmittedFps(timeline, captureFps ?? timeline.playbackFps, frameStart, frameEnd),
    isCaptureRateKnown: captureFps !== null,
  };
  console.log(JSON.stringify(report));
}

inspectVideo(process.argv.slice(2)).catch((error: Error) => {
  if (error instanceof VideoError) console.log(JSON.stringify({ error: error.code }));
  else console.error(error.message);
  process.exitCode = error instanceof VideoError ? 1 : 2;
});
