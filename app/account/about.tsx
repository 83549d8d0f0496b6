import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import Column from '@/components/layout/Column';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import BellMark from '@/components/ui/BellMark';
import HeroCard from '@/components/ui/HeroCard';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import Section from '@/components/ui/Section';
import { useServerInfo } from '@/hooks/use-server-info';
import { useI18n } from '@/src/i18n/context';
import { joinDetails } from '@/src/utils/text';
import Page from '../shell/page';

const PRIVACY_TOPICS = [
    { name: 'records', icon: 'shield-account-outline' },
    { name: 'messages', icon: 'message-lock-outline' },
    { name: 'device', icon: 'cellphone-lock' },
    { name: 'tracking', icon: 'eye-off-outline' },
    { name: 'corrections', icon: 'file-edit-outline' },
] as const;

export default function AboutScreen(): ReactNode {
    const { t } = useI18n();
    const serverInfo = useServerInfo();
    const version = t('settings.version', { version: Constants.expoConfig?.version });
    return (
        <Page title={t('settings.about')} eyebrow={t('settings.title')}>
            <HeroCard>
                <Row gap="md">
                    <BellMark size={64} />
                    <Column grow>
                        <AppText variant="display" color="heroText">
                            {t('common.appName')}
                        </AppText>
                        <AppText variant="label" color="gold">
                            {t('account.tagline')}
                        </AppText>
                    </Column>
                </Row>
                <AppText color="heroMuted">
                    {joinDetails(serverInfo?.ministryName, version)}
                </AppText>
            </HeroCard>
            <Section title={t('settings.privacyTitle')}>
                <ListCard>
                    {PRIVACY_TOPICS.map(({ name, icon }) => (
                        <ListRow
                            key={name}
                            leading={<IconWell icon={icon} />}
                            title={t(`settings.privacy.${name}.title`)}
                            subtitle={t(`settings.privacy.${name}.text`)}
                        />
                    ))}
                </ListCard>
            </Section>
        </Page>
    );
}
