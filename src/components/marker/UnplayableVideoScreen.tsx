import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';

import { EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { VIDEO_ERROR_MESSAGES } from '@/constants/videoErrorMessages';
import { navigateBack } from '@/hooks/navigation';

export function UnplayableVideoScreen({ title }: { title: string }): ReactNode {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <EmptyState
        icon={VideoOff}
        color="error"
        title="This video can’t be played"
        message={VIDEO_ERROR_MESSAGES.unsupported_codec}
        action={{ label: 'Choose another video', onPress: navigateBack }}
      />
    </Screen>
  );
}
