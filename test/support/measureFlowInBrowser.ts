import { markFrames } from './markFramesInBrowser';
import { JUMP_CLIP_PATH } from './sampleClips';

/** Picks the file at `path` on the Capture screen. */
export async function pickClip(page, path = JUMP_CLIP_PATH) {
  const pickButton = page.getByRole('button', { name: 'Pick from gallery' });
  await pickButton.waitFor();
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pickButton.click()]);
  await fileChooser.setFiles(path);
}

/** Marks and submits on the frame marker, and waits for Result. */
export async function submitMarks(page, frameStart, frameEnd) {
  await markFrames(page, frameStart, frameEnd);
  await page.getByRole('button', { name: 'Submit' }).click();
  await page.getByRole('heading', { name: 'Result' }).waitFor();
}
