import type { ReactNode } from 'react';

import { TextField } from '@/components/ui';

interface Props {
  value: string;
  hint?: string;
  isLarge?: boolean;
  errorMessage: string | undefined;
  onChange(text: string): void;
}

export function StandingReachField({ onChange, ...fieldProps }: Props): ReactNode {
  return (
    <TextField
      label="Standing reach"
      unit="cm"
      inputMode="decimal"
      onChangeText={onChange}
      {...fieldProps}
    />
  );
}
