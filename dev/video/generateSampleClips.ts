import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { runFfmpeg, runInTemporaryDirectory, splitOptions } from './ffmpeg';
import { jumpScene } from './jumpScene';
import { SCENE_FPS, type Scene } from './sceneParts';
import { sprintScene } from './sprintScene';

const ENCODER_OPTIONS = splitOptions(`
  -vf scale=out_color_matrix=bt709,format=yuv420p
  -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1
  -c:v libx264 -preset faster -crf 19 -g 48 -movflags +faststart`);

function encodeScene(
  { width, height, frameCount, drawFrame }: Scene,
  outputPath: string,
): Promise<void> {
  return runInTemporaryDirectory((frameDirectory) => {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      writeFileSync(
        path.join(frameDirectory, `${frameIndex}.svg`),
        `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${drawFrame(frameIndex)}</svg>`,
      );
    }
    const inputOptions = [
      '-framerate',
      String(SCENE_FPS),
      '-i',
      path.join(frameDirectory, '%d.svg'),
    ];
    runFfmpeg([...inputOptions, ...ENCODER_OPTIONS], outputPath);
  });
}

export async function generateSampleClips(outputDirectory: string): Promise<void> {
  await encodeScene(jumpScene, path.join(outputDirectory, 'jump.mp4'));
  await encodeScene(sprintScene, path.join(outputDirectory, 'sprint.mp4'));
}
