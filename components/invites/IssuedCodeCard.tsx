import { formatCode } from '@zvono/contract';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import HeroCard from '../ui/HeroCard';

type Props = { code: string };

export default function IssuedCodeCard({ code }: Props): ReactNode {
    const { t } = useI18n();
    const [isCopied, setIsCopied] = useState(false);
    return (
        <HeroCard>
            <AppText variant="label" color="gold" align="center">
                {t('account.inviteCode')}
            </AppText>
            <AppText
                variant="figure"
                color="heroText"
                align="center"
                selectable
                maxFontSizeMultiplier={1.3}
            >
                {formatCode(code)}
            </AppText>
            <AppText variant="caption" color="heroMuted" align="center">
                {t('invites.shownOnce')}
            </AppText>
            <Button
                compact
                icon={isCopied ? 'check' : 'content-copy'}
                label={t(isCopied ? 'invites.copied' : 'invites.copy')}
                onPress={async () => setIsCopied(await setStringAsync(formatCode(code)))}
            />
        </HeroCard>
    );
}
