import { getSiteName, groupLinks, type Link } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Page from '@/app/shell/page';
import CardGrid from '@/components/layout/CardGrid';
import QueryView from '@/components/layout/QueryView';
import Row from '@/components/layout/Row';
import LinkGroupTitle from '@/components/links/LinkGroupTitle';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import Pill from '@/components/ui/Pill';
import RoundButton from '@/components/ui/RoundButton';
import { useSchoolLinks } from '@/hooks/use-links';
import { useSave } from '@/hooks/use-save';
import { useI18n } from '@/src/i18n/context';
import { saveLinkOrder } from '@/src/services/linksApi';
import { spacing } from '@/src/theme';
import { mapQuery } from '@/src/utils/queryState';
import { useIsOffline } from '@/src/utils/useIsOffline';
import LinkForm from './link-form';

export default function ManageLinksScreen(): ReactNode {
    const { t } = useI18n();
    const query = useSchoolLinks();
    const isOffline = useIsOffline();
    const saveOrder = useSave(saveLinkOrder, ['links']);
    const [formState, setFormState] = useState<{ link?: Link } | null>(null);

    function swapLinks(first: Link, second: Link): Promise<void> {
        const swappedIds = { [first.id]: second.id, [second.id]: first.id };
        return saveOrder((query.data ?? []).map(({ id }) => swappedIds[id] ?? id));
    }

    function renderLink(link: Link, index: number, group: Link[]): ReactNode {
        const { title, audience } = link;
        const orderButtons = (
            <Row gap="xxs">
                <RoundButton
                    variant="well"
                    icon="arrow-up"
                    label={t('links.moveUp', { title })}
                    disabled={isOffline || index === 0}
                    onPress={() => swapLinks(link, group[index - 1])}
                />
                <RoundButton
                    variant="well"
                    icon="arrow-down"
                    label={t('links.moveDown', { title })}
                    disabled={isOffline || index === group.length - 1}
                    onPress={() => swapLinks(link, group[index + 1])}
                />
            </Row>
        );
        return (
            <ListRow
                key={link.id}
                title={title}
                subtitle={getSiteName(link.url)}
                action={group.length > 1 ? orderButtons : null}
                onPress={() => setFormState({ link })}
            >
                {audience === 'everyone' ? null : (
                    <Row style={styles.pillRow}>
                        <Pill
                            tone="info"
                            icon="eye-outline"
                            label={t(`links.audiences.${audience}`)}
                        />
                    </Row>
                )}
            </ListRow>
        );
    }

    return (
        <Page
            wide
            title={t('links.title')}
            footer={<Button icon="plus" label={t('links.add')} onPress={() => setFormState({})} />}
        >
            <QueryView
                query={mapQuery(query, groupLinks)}
                empty={
                    <EmptyState
                        icon="link-variant"
                        title={t('links.empty')}
                        message={t('links.emptyAdminHint')}
                    />
                }
            >
                {(groups) => (
                    <CardGrid initialCardCount={3}>
                        {groups.map(({ name, links }) => (
                            <ListCard key={name}>
                                <LinkGroupTitle name={name} />
                                {links.map(renderLink)}
                            </ListCard>
                        ))}
                    </CardGrid>
                )}
            </QueryView>
            {formState ? (
                <LinkForm link={formState.link} onClose={() => setFormState(null)} />
            ) : null}
        </Page>
    );
}

const styles = StyleSheet.create({
    pillRow: { marginTop: spacing.xxs },
});
