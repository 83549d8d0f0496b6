import { ALERT_CATEGORIES, type AlertCategory } from '@zvono/contract';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ALERT_STYLES } from '@/components/notifications/alertStyles';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import Section from '@/components/ui/Section';
import SwitchRow from '@/components/ui/SwitchRow';
import { useAlertToggle, usePushStatus } from '@/hooks/use-notifications';
import { useI18n } from '@/src/i18n/context';
import PermissionBanner from './permission-banner';

function CategoryToggle({ category }: { category: AlertCategory }): ReactNode {
    const { t } = useI18n();
    const { isEnabled, setEnabled } = useAlertToggle(category);
    return (
        <SwitchRow
            title={t(`notifications.categories.${category}`)}
            subtitle={t(`notifications.categoryHints.${category}`)}
            leading={<IconWell {...ALERT_STYLES[category]} />}
            value={isEnabled}
            onChange={setEnabled}
        />
    );
}

export default function AlertSettings(): ReactNode {
    const { t } = useI18n();
    const pushStatus = usePushStatus().data;
    // A gateway reaches only phones.
    const mayBeLate = Platform.OS === 'web' || pushStatus?.hasGateway === false;
    return (
        <>
            <PermissionBanner />
            <Section title={t('notifications.togglesTitle')}>
                <ListCard>
                    {ALERT_CATEGORIES.map((category) => (
                        <CategoryToggle key={category} category={category} />
                    ))}
                </ListCard>
                <AppText variant="caption" color="muted">
                    {t('notifications.togglesHint')}
                </AppText>
            </Section>
            {mayBeLate ? (
                <Banner tone="info" icon="clock-outline" message={t('notifications.mayBeLate')} />
            ) : null}
        </>
    );
}
