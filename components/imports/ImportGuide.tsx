import {
    IMPORT_LIMITS,
    listOptionalImportFields,
    REQUIRED_IMPORT_FIELDS,
    type ImportKind,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import Column from '../layout/Column';
import Row from '../layout/Row';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import HeroCard from '../ui/HeroCard';
import Pill from '../ui/Pill';
import Section from '../ui/Section';
import { useFieldLabel } from './useFieldLabel';

type Props = { kind: ImportKind; onDownloadTemplate: () => Promise<void> };

/** What a file of `kind` must hold. */
export default function ImportGuide({ kind, onDownloadTemplate }: Props): ReactNode {
    const { t } = useI18n();
    const getFieldLabel = useFieldLabel();
    const groups = [
        { title: t('imports.requiredColumns'), tone: 'gold', fields: REQUIRED_IMPORT_FIELDS[kind] },
        {
            title: t('imports.optionalColumns'),
            tone: 'neutral',
            fields: listOptionalImportFields(kind),
        },
    ] as const;
    return (
        <>
            <HeroCard>
                <AppText variant="label" color="gold">
                    {t('imports.tileHint')}
                </AppText>
                <AppText variant="title" color="heroText">
                    {t(`imports.headings.${kind}`)}
                </AppText>
                <AppText color="heroMuted">{t(`imports.hints.${kind}`)}</AppText>
            </HeroCard>
            <Section title={t('imports.columns')}>
                <Card>
                    {groups.map(({ title, tone, fields }) => (
                        <Column key={title} gap="xs">
                            <AppText variant="label" color="accent">
                                {title}
                            </AppText>
                            <Row wrap>
                                {fields.map((field) => (
                                    <Pill key={field} tone={tone} label={getFieldLabel(field)} />
                                ))}
                            </Row>
                        </Column>
                    ))}
                    <AppText variant="caption" color="muted">
                        {t('imports.columnsHint')}{' '}
                        {t('imports.limits', { size: IMPORT_LIMITS.fileMegabytes })}
                    </AppText>
                    <Row>
                        <Button
                            compact
                            variant="secondary"
                            icon="tray-arrow-down"
                            label={t('imports.template')}
                            onPress={onDownloadTemplate}
                        />
                    </Row>
                </Card>
            </Section>
        </>
    );
}
