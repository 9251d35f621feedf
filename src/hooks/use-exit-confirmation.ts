import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/** While `isRequired`, prevents a stack screen's removal. Returns props for a `ConfirmSheet`. */
export function useExitConfirmation(isRequired: boolean) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isRequired, ({ data }) => setPendingAction(data.action));

  function confirmExit(): void {
    setPendingAction(null);
    if (pendingAction && navigation.isFocused()) navigation.dispatch(pendingAction);
  }

  return {
    isOpen: pendingAction !== null,
    onConfirm: confirmExit,
    onCancel: () => setPendingAction(null),
  };
}
