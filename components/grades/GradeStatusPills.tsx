import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Column from '@/components/layout/Column';
import Pill from '@/components/ui/Pill';
import { useI18n } from '@/src/i18n/context';

type Props = { isNew: boolean; isCorrected: boolean };

export default function GradeStatusPills({ isNew, isCorrected }: Props): ReactNode {
    const { t } = useI18n();
    return (
        <Column gap="xxs" style={styles.pills}>
            {isNew ? <Pill label={t('common.new')} /> : null}
            {isCorrected ? (
                <Pill tone="neutral" icon="history" label={t('grades.corrected')} />
            ) : null}
        </Column>
    );
}

const styles = StyleSheet.create({
    pills: { alignItems: 'flex-end' },
});
