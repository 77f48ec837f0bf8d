import { openSettings } from 'expo-linking';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';

import { Button, Notice } from '@/components/ui';
import type { SourceProblem, VideoSources } from '@/hooks/measure/useVideoSources';

const DENIAL_MESSAGES = {
  camera_denied:
    'Leapmark isn’t allowed to use the camera. Pick a video from your gallery instead, or allow it in Settings.',
  gallery_denied:
    'Leapmark needs your permission to open a video from your gallery. Allow it in Settings.',
};

function ProblemNotice({ problem }: { problem: SourceProblem }): ReactNode {
  if (problem.type === 'failed') return <Notice severity="error" message={problem.message} />;
  return (
    <>
      <Notice severity="warning" message={DENIAL_MESSAGES[problem.type]} />
      <Button
        label="Open Settings"
        variant="ghost"
        icon={Settings}
        onPress={() => void openSettings()}
      />
    </>
  );
}

export function SourceActions({ sources }: { sources: VideoSources }): ReactNode {
  const { problem, isImporting, openCamera, openGallery } = sources;
  const isCameraDenied = problem?.type === 'camera_denied';
  return (
    <>
      {problem && <ProblemNotice problem={problem} />}
      {isImporting && (
        <Notice message="A long video, or one stored in the cloud, can take a minute to copy." />
      )}
      <Button
        label="Record a video"
        variant={isCameraDenied ? 'secondary' : 'primary'}
        icon={Video}
        disabled={isImporting}
        onPress={openCamera}
      />
      <Button
        label={isImporting ? 'Getting your video…' : 'Pick from gallery'}
        variant={isCameraDenied ? 'primary' : 'secondary'}
        icon={Images}
        isLoading={isImporting}
        onPress={openGallery}
      />
    </>
  );
}
