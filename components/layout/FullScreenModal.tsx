import type { ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';
import ToastHost from './ToastHost';

/** An edge-to-edge modal that is open while it is mounted. It covers the root's toasts, so it hosts its own. */
export default function FullScreenModal({ children, ...props }: ModalProps): ReactNode {
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
            {...props}
        >
            {children}
            <ToastHost />
        </Modal>
    );
}
