import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Column from '@/components/layout/Column';
import Pill from '@/components/ui/Pill';

type Props = { isNew: boolean; isCorrected: boolean };

export default function GradeStatusPills({ isNew, isCorrected }: Props): ReactNode {
    const { t } = useTranslation();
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
