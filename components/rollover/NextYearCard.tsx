import { formatDateSpan, type NextYear } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import Column from '../layout/Column';
import Row from '../layout/Row';
import AppText from '../ui/AppText';
import HeroCard from '../ui/HeroCard';
import RoundButton from '../ui/RoundButton';

type Props = { sourceLabel: string; year: NextYear; onEdit?: () => void };

export default function NextYearCard({ sourceLabel, year, onEdit }: Props): ReactNode {
    const { t, language } = useI18n();
    return (
        <HeroCard>
            <Row>
                <Column grow>
                    <AppText variant="label" color="gold">
                        {t('rollover.fromYear', { label: sourceLabel })}
                    </AppText>
                    <AppText variant="figure" color="heroText" maxFontSizeMultiplier={1.3}>
                        {year.label}
                    </AppText>
                    <AppText variant="caption" color="heroMuted">
                        {formatDateSpan(year, language, 'long')}
                    </AppText>
                </Column>
                {onEdit ? (
                    <RoundButton
                        variant="hero"
                        icon="pencil-outline"
                        label={t('rollover.editYear')}
                        onPress={onEdit}
                    />
                ) : null}
            </Row>
        </HeroCard>
    );
}
