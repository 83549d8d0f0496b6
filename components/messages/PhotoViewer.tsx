import { Image, type ImageSource } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import FullScreenModal from '@/components/layout/FullScreenModal';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import RoundButton from '@/components/ui/RoundButton';
import { useI18n } from '@/src/i18n/context';
import { spacing, useColors } from '@/src/theme';

const ZOOM_SCALE = 2.5;

type Props = {
    name: string;
    source: ImageSource;
    onDownload?: () => Promise<void>;
    onClose: () => void;
};

export default function PhotoViewer({ name, source, onDownload, onClose }: Props): ReactNode {
    const { t } = useI18n();
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const verticalRef = useRef<ScrollView>(null);
    const horizontalRef = useRef<ScrollView>(null);
    const [viewport, setViewport] = useState({ width: 0, height: 0 });
    const [isZoomed, setIsZoomed] = useState(false);
    const scale = isZoomed ? ZOOM_SCALE : 1;

    function centerPhoto(contentWidth: number, contentHeight: number): void {
        horizontalRef.current?.scrollTo({
            x: (contentWidth - viewport.width) / 2,
            animated: false,
        });
        verticalRef.current?.scrollTo({
            y: (contentHeight - viewport.height) / 2,
            animated: false,
        });
    }

    const frameStyle = {
        backgroundColor: colors.heroEnd,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
    };
    return (
        <FullScreenModal aria-label={name} onRequestClose={onClose}>
            <StatusBar style="light" />
            <View style={[styles.fill, frameStyle]}>
                <Row style={styles.toolbar}>
                    <RoundButton
                        variant="hero"
                        icon="close"
                        label={t('common.close')}
                        onPress={onClose}
                    />
                    <AppText
                        variant="strong"
                        color="heroText"
                        numberOfLines={1}
                        style={styles.fill}
                    >
                        {name}
                    </AppText>
                    <RoundButton
                        variant="hero"
                        icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
                        label={t(isZoomed ? 'messages.attach.zoomOut' : 'messages.attach.zoomIn')}
                        onPress={() => setIsZoomed(!isZoomed)}
                    />
                    {onDownload ? (
                        <RoundButton
                            variant="hero"
                            icon="tray-arrow-down"
                            label={t('messages.attach.download')}
                            onPress={onDownload}
                        />
                    ) : null}
                </Row>
                <ScrollView
                    ref={verticalRef}
                    maximumZoomScale={ZOOM_SCALE}
                    onLayout={(event) => setViewport(event.nativeEvent.layout)}
                    style={styles.fill}
                >
                    <ScrollView
                        ref={horizontalRef}
                        horizontal
                        tabIndex={0}
                        onContentSizeChange={centerPhoto}
                    >
                        <Image
                            source={source}
                            accessibilityLabel={name}
                            contentFit="contain"
                            allowDownscaling={false}
                            style={{
                                width: viewport.width * scale,
                                height: viewport.height * scale,
                            }}
                        />
                    </ScrollView>
                </ScrollView>
            </View>
        </FullScreenModal>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    toolbar: { padding: spacing.md },
});
