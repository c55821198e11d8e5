import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { Haptics } from '@/types/services';

export const DEVICE_HAPTICS: Haptics = {
  playConfirmation: () => void notificationAsync(NotificationFeedbackType.Success),
  playError: () => void notificationAsync(NotificationFeedbackType.Error),
  playSelection: () => void selectionAsync(),
};
