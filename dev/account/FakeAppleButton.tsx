import type { AppleAuthenticationButtonProps } from 'expo-apple-authentication';
import Apple from 'lucide-react-native/icons/apple';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui';

/** Stands in for Apple's button, which is a native iOS view. */
export function FakeAppleButton({ onPress }: AppleAuthenticationButtonProps): ReactNode {
  return <Button label="Continue with Apple" variant="secondary" icon={Apple} onPress={onPress} />;
}
