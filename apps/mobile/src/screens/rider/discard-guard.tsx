import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui';

/** Asks before the screen closes with unsaved text. A screen that has finished leaves with `popTo`, which passes. */
export function DiscardGuard({ hasUnsavedText }: { hasUnsavedText: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedText, ({ data: { action } }) => {
    if (action.type === 'POP_TO') navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function discardText(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    blockedAction && (
      <ConfirmDialog
        visible
        destructive
        title={t('rider.discard.title')}
        confirmLabel={t('rider.discard.confirm')}
        cancelLabel={t('rider.discard.dismiss')}
        onConfirm={() => discardText(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
