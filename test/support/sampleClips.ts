import path from 'node:path';

/** 240 fps. Takeoff at frame 1000 and landing at frame 1120 give 30.7 cm. */
export const JUMP_CLIP_PATH = path.resolve('dev/clips/jump.mp4');

/** 240 fps. The start at frame 120 and the finish at frame 552 give 1.80 s. */
export const SPRINT_CLIP_PATH = path.resolve('dev/clips/sprint.mp4');
