import type { ReadingProgress } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Column from '@/components/layout/Column';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import ProgressMeter from '@/components/ui/ProgressMeter';
import { useI18n } from '@/src/i18n/context';
import { spacing } from '@/src/theme';

type Props = { subjectName: string; progress: ReadingProgress };

export default function ReadingSubjectHeader({ subjectName, progress }: Props): ReactNode {
    const { t } = useI18n();
    const { readCount, totalCount } = progress;
    const tone = readCount === totalCount ? 'success' : undefined;
    return (
        <Column gap="xs" style={styles.header}>
            <Row>
                <Column grow>
                    <AppText
                        variant="heading"
                        role="heading"
                        aria-level={2}
                        maxFontSizeMultiplier={1.5}
                    >
                        {subjectName}
                    </AppText>
                </Column>
                <AppText variant="captionStrong" color="accent" tone={tone}>
                    {t('reading.fraction', progress)}
                </AppText>
            </Row>
            <ProgressMeter label={subjectName} value={readCount} max={totalCount} tone={tone} />
        </Column>
    );
}

const styles = StyleSheet.create({
    header: { paddingVertical: spacing.md },
});
