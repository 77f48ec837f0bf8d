import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AccountActions } from '@/components/account/AccountActions';
import { AthleteSummary } from '@/components/account/AthleteSummary';
import { LegalLinks } from '@/components/account/LegalLinks';
import { PlanCard } from '@/components/account/PlanCard';
import { SignOutButton } from '@/components/sync/SignOutButton';
import { Button, Screen, SectionLabel, TabHeader } from '@/components/ui';

export default function ProfileRoute(): ReactNode {
  const editButton = (
    <Button
      label="Edit profile"
      variant="secondary"
      isCompact
      onPress={() => router.navigate('/settings/profile')}
    />
  );
  return (
    <Screen header={<TabHeader title="Profile" trailing={editButton} />}>
      <AthleteSummary />
      <SectionLabel>Your plan</SectionLabel>
      <PlanCard />
      <SectionLabel>Account</SectionLabel>
      <AccountActions />
      <SignOutButton />
      <LegalLinks />
    </Screen>
  );
}
