import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui';
import { getRequestErrorMessage } from '@/constants/errorMessages';
import { useDeleteAccount } from '@/hooks/account/useDeleteAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useToday';
import type { LocalDate } from '@/logic/dates';
import { formatBirthDate } from '@/logic/onboarding/birthDate';
import { calculateAgeYears } from '@/logic/profile';
import { formatCount } from '@/logic/valueFormat';

interface Props {
  birthDate: LocalDate;
  onCancel(): void;
}

/**
 * Rules out a typo before the new account is deleted. It does not name the minimum age, which
 * would prompt a false date.
 */
export function UnderageDialog({ birthDate, onCancel }: Props): ReactNode {
  const ageYears = calculateAgeYears(birthDate, useToday());
  const deleteAccount = useDeleteAccount();
  const deletion = useAsyncAction(async () => {
    await deleteAccount();
    router.navigate('/age-limit');
  });

  return (
    <ConfirmDialog
      title="Is this date right?"
      message={`You entered ${formatBirthDate(birthDate)}, which makes you ${formatCount(ageYears, 'year')} old.`}
      confirmLabel="Yes, that’s right"
      cancelLabel="Change the date"
      isLoading={deletion.isRunning}
      errorMessage={deletion.error === null ? undefined : getRequestErrorMessage(deletion.error)}
      onConfirm={deletion.run}
      onCancel={onCancel}
    />
  );
}
