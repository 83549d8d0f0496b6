import type { RecordBook } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useI18n } from '@/src/i18n/context';
import { spacing } from '@/src/theme';
import Column from '../layout/Column';
import Row from '../layout/Row';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import HeroCard from '../ui/HeroCard';

const MAX_DISPLAY_NAME_LENGTH = 14;

type Props = { book: RecordBook };

export default function IdentityCard({ book }: Props): ReactNode {
    const { t } = useI18n();
    const latestYear = book.years.at(0);
    const nameVariant = book.fullName.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display';
    const fields = [
        { label: t('recordBook.studentNo'), value: book.studentNo },
        { label: t('common.class'), value: latestYear?.records?.className },
        { label: t('recordBook.year'), value: latestYear?.label },
    ];
    return (
        <HeroCard style={styles.card}>
            <AppText variant="label" color="gold">
                {book.schoolName}
            </AppText>
            <Row gap="sm">
                <Avatar name={book.fullName} size="large" variant="gold" />
                <Column grow>
                    <AppText variant={nameVariant} color="heroText" maxFontSizeMultiplier={1.3}>
                        {book.fullName}
                    </AppText>
                    {book.programme ? <AppText color="heroMuted">{book.programme}</AppText> : null}
                </Column>
            </Row>
            <Row wrap fill gap="sm">
                {fields.map(({ label, value }) => (
                    <Column key={label} style={styles.field}>
                        <AppText variant="caption" color="heroMuted">
                            {label}
                        </AppText>
                        <AppText variant="strong" color="heroText" selectable>
                            {value ?? '–'}
                        </AppText>
                    </Column>
                ))}
            </Row>
        </HeroCard>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
    field: { flexGrow: 1, minWidth: 80, maxWidth: '100%' },
});
