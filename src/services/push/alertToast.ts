import type { NotificationItem } from '@zvono/contract';
import Toast from 'react-native-toast-message';

const VISIBILITY_MS = 4000;

export function showAlertToast({ title, body }: NotificationItem, onPress: () => void): void {
    Toast.show({ type: 'info', text1: title, text2: body, visibilityTime: VISIBILITY_MS, onPress });
}
