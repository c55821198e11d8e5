import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import React, { useState } from 'react';
import Dialog from '@/components/common/Dialog';

interface LeaveGuardProps {
  hasChanges: boolean;
}

/** Asks before any navigation removes an editor that has changes. */
const LeaveGuard: React.FC<LeaveGuardProps> = ({ hasChanges }) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // A finished save resets the stack from the screen above the editor, and must not be blocked.
  usePreventRemove(hasChanges && isFocused, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  const handleDiscard = (): void => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    <Dialog
      title="Discard your changes?"
      message="They haven’t been saved."
      actions={[{ label: 'Discard changes', variant: 'destructive', onPress: handleDiscard }]}
      dismissLabel="Keep editing"
      onDismiss={() => setBlockedAction(null)}
    />
  );
};

export default LeaveGuard;
