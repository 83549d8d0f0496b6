import { useEffect, useId, useState, type ReactNode } from 'react';
import { Keyboard, type ModalProps } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import FullScreenModal from './FullScreenModal';
import ToastHost from './ToastHost';

const openLayerIds = new Set<string>();

/**
 * UIKit refuses a second modal beside an open one, and when two nested modals close together it
 * leaves the outer one blocking the screen. So only the lowest sheet is a modal, and those above it
 * are window overlays. An overlay also covers system dialogs such as the share sheet.
 */
export default function SheetLayer(props: ModalProps): ReactNode {
    const layerId = useId();
    const [kind, setKind] = useState<'modal' | 'overlay'>();

    useEffect(() => {
        Keyboard.dismiss();
        // By the next frame, a modal that this one replaces has been dismissed.
        const frameId = requestAnimationFrame(() => {
            setKind(openLayerIds.size === 0 ? 'modal' : 'overlay');
            openLayerIds.add(layerId);
        });
        return () => {
            cancelAnimationFrame(frameId);
            openLayerIds.delete(layerId);
        };
    }, [layerId]);

    if (!kind) return null;
    if (kind === 'modal') return <FullScreenModal {...props} />;
    return (
        <FullWindowOverlay>
            {props.children}
            <ToastHost />
        </FullWindowOverlay>
    );
}
