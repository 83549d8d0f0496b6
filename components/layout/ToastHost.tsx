import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
    type ToastConfig,
    type ToastConfigParams,
    type ToastShowParams,
} from 'react-native-toast-message';
import Card from '@/components/ui/Card';
import IconWell from '@/components/ui/IconWell';
import ListRow from '@/components/ui/ListRow';
import { spacing, type IconName, type Tone } from '@/src/theme';
import { joinDetails } from '@/src/utils/text';

const VISIBILITY_MS = 2500;

function renderToast(
    { text1, text2, isVisible, onPress, hide }: ToastConfigParams<unknown>,
    icon: IconName,
    tone: Tone,
): ReactNode {
    if (!isVisible || !text1) return null;

    function handlePress(): void {
        hide();
        onPress();
    }

    return (
        <View role="alert" style={styles.toast}>
            <Card highlighted onPress={handlePress} style={styles.card}>
                <ListRow
                    title={text1}
                    subtitle={text2}
                    leading={<IconWell icon={icon} tone={tone} />}
                />
            </Card>
        </View>
    );
}

const TOAST_CONFIG: ToastConfig = {
    success: (params) => renderToast(params, 'check', 'success'),
    error: (params) => renderToast(params, 'alert-circle-outline', 'danger'),
    info: (params) => renderToast(params, 'bell-ring-outline', 'gold'),
};

/** The host that mounted last shows new toasts. */
export default function ToastHost(): ReactNode {
    const visibleToast = useRef<ToastShowParams>(undefined);

    // A sheet confirms a save as it closes, so its toast moves to the host below.
    useEffect(
        () => () => {
            if (visibleToast.current) Toast.show(visibleToast.current);
        },
        [],
    );

    function handleShow(toast: ToastShowParams): void {
        visibleToast.current = toast;
        AccessibilityInfo.announceForAccessibility(joinDetails(toast.text1, toast.text2));
    }

    function handleHide(): void {
        visibleToast.current = undefined;
    }

    return (
        <Toast
            config={TOAST_CONFIG}
            topOffset={useSafeAreaInsets().top + spacing.xs}
            visibilityTime={VISIBILITY_MS}
            onShow={handleShow}
            onHide={handleHide}
        />
    );
}

const styles = StyleSheet.create({
    toast: { width: '92%', maxWidth: 420 },
    card: { paddingVertical: 0 },
});
