import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ConfirmDialog } from './confirm-dialog';

const LABELS = { title: 'Cancel this trip?', confirmLabel: 'Cancel trip', cancelLabel: 'Keep trip' };

it("treats Android's back button as a cancellation", async () => {
  const onConfirm = jest.fn();
  const onCancel = jest.fn();
  await renderAsync(<ConfirmDialog visible {...LABELS} onConfirm={onConfirm} onCancel={onCancel} />);

  fireEvent(screen.getByRole('heading'), 'requestClose');

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

it('announces its error to screen readers', async () => {
  await renderAsync(<ConfirmDialog visible {...LABELS} error="No internet" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('No internet');
});
