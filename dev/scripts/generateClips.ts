// Regenerates the committed sample clips and test videos. Needs ffmpeg with librsvg, x264 and x265.
import path from 'node:path';

import { generateFixtures } from '../video/generateFixtures';
import { generateSampleClips } from '../video/generateSampleClips';

generateFixtures(path.join(__dirname, '../../test/fixtures'));
void generateSampleClips(path.join(__dirname, '../clips'));
