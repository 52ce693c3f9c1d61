import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { Haptics } from '@/device/haptics';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const haptics: Haptics = {
  play(feedback) {
    void (feedback === 'selection' ? selectionAsync() : notificationAsync(FEEDBACK_TYPES[feedback]));
  },
};
