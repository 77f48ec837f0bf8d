import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { Card, ListRow } from '@/components/ui';

import { DeleteAccountDialog } from './DeleteAccountDialog';

export function AccountActions(): ReactNode {
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  return (
    <>
      <Card>
        <ListRow
          icon={ShieldCheck}
          iconColor="success"
          title="Data and method"
          subtitle="What’s sent, how we measure"
          onPress={() => router.navigate('/settings/about')}
        />
        <ListRow
          icon={Trash}
          iconColor="error"
          title="Delete account"
          subtitle="Erase all your data"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </Card>
      {isConfirmingDeletion && (
        <DeleteAccountDialog onCancel={() => setIsConfirmingDeletion(false)} />
      )}
    </>
  );
}
