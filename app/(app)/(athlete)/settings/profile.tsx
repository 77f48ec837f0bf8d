import type { ReactNode } from 'react';

import { EditProfileScreen } from '@/components/profile/EditProfileScreen';

export default function EditProfileRoute(): ReactNode {
  return <EditProfileScreen />;
}
