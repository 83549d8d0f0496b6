import Toast from 'react-native-toast-message';
import { convertToApiError } from '@/src/services/apiError';

const ERROR_VISIBILITY_MS = 6000;

export function showSuccess(message: string): void {
    Toast.show({ type: 'success', text1: message });
}

export function showError(error: unknown): void {
    Toast.show({
        type: 'error',
        text1: convertToApiError(error).message,
        visibilityTime: ERROR_VISIBILITY_MS,
    });
}
