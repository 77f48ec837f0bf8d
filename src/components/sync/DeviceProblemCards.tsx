import type { LucideIcon } from 'lucide-react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { PropsWithChildren, ReactNode } from 'react';

import { AppText, Button, Card, ListRow } from '@/components/ui';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { formatCount } from '@/logic/valueFormat';
import { useSession, useSessionValue } from '@/store/SessionContext';
import { OUTBOX_ROW_PREFIX } from '@/sync/Outbox';

import { ConfirmedActionButton } from './ConfirmedActionButton';

type ProblemCardProps = PropsWithChildren<{ icon: LucideIcon; title: string; message: string }>;

function ProblemCard({ icon, title, message, children }: ProblemCardProps): ReactNode {
  return (
    <Card>
      <ListRow icon={icon} iconColor="error" title={title} />
      <AppText variant="secondary" color="textSecondary">
        {message}
      </AppText>
      {children}
    </Card>
  );
}

function describeCorruptRows(rowNames: readonly string[]): { title: string; message: string } {
  const outboxRowCount = rowNames.filter((name) => name.startsWith(OUTBOX_ROW_PREFIX)).length;
  if (outboxRowCount === 0) {
    return {
      title: 'Some data on this phone can’t be read',
      message:
        'Everything in your account is safe and is downloaded again. An unfinished workout or a setting may be missing.',
    };
  }
  return {
    title: `${formatCount(outboxRowCount, 'unsynced change')} can’t be read`,
    message:
      'The data was damaged on this phone before it reached your account. Check whether a recent result or workout is missing.',
  };
}

/** The problems that concern this device's storage or release rather than one operation. */
export function DeviceProblemCards(): ReactNode {
  const session = useSession();
  const { hasCorruptRows, hasPersistFailed, unparsableCount } = useSyncStatus();
  const corruptRowNames = useSessionValue(({ storage }) => storage.corruptRowNames);
  const sync = useAsyncAction(session.sync);

  return (
    <>
      {hasPersistFailed && (
        <ProblemCard
          icon={HardDrive}
          title="This phone may be out of space"
          message="Your account is safe, but your latest data isn’t available offline. Free up some space and try again."
        >
          <Button
            label="Try again"
            variant="secondary"
            isCompact
            isLoading={sync.isRunning}
            onPress={sync.run}
          />
        </ProblemCard>
      )}
      {hasCorruptRows && (
        <ProblemCard icon={FileX} {...describeCorruptRows(corruptRowNames)}>
          <ConfirmedActionButton
            label="Discard"
            title="Discard the unreadable data?"
            message="If you keep it, an update of Leapmark may be able to read it. Nothing in your account is affected."
            confirmLabel="Discard for good"
            onConfirm={() => session.storage.removeCorruptRows()}
          />
        </ProblemCard>
      )}
      {unparsableCount > 0 && (
        <ProblemCard
          icon={EyeOff}
          title={`${formatCount(unparsableCount, 'saved item')} can’t be shown`}
          message="Your account has data that this version of Leapmark can’t read. Nothing is lost. Update the app to see it."
        />
      )}
    </>
  );
}
