import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export const signalRefusal = () => notificationAsync(NotificationFeedbackType.Error);
