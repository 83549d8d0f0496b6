import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import BrandLayout from '@/components/account/BrandLayout';
import LanguageLinks from '@/components/account/LanguageLinks';
import { useServerInfo } from '@/hooks/use-server-info';
import { setLanguage, usePreferences } from '@/src/state/preferences';
import { useDocumentTitle } from '../shell/use-document-title';

type Props = { title: string; children: ReactNode };

export default function BrandPage({ title, children }: Props): ReactNode {
    const language = usePreferences((preferences) => preferences.language);
    const serverInfo = useServerInfo();
    const isFocused = useIsFocused();
    useDocumentTitle(title);
    return (
        <BrandLayout
            ministryName={serverInfo?.ministryName}
            footer={<LanguageLinks value={language} onChange={setLanguage} />}
        >
            {isFocused ? <StatusBar style="light" /> : null}
            {children}
        </BrandLayout>
    );
}
