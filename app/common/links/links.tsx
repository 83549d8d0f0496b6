import { getSiteName, groupLinks, matchesSearch, type Link } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import { useProgressiveList } from '@/src/utils/useProgressiveList';
import Page from '@/app/shell/page';
import SearchBox from '@/components/forms/SearchBox';
import QueryView from '@/components/layout/QueryView';
import LinkGroupCard from '@/components/links/LinkGroupCard';
import LinkRow from '@/components/links/LinkRow';
import EmptyState from '@/components/ui/EmptyState';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useLinks } from '@/hooks/use-links';
import { useSave } from '@/hooks/use-save';
import { saveLinkFavourite } from '@/src/services/linksApi';
import { openInAppBrowser } from '@/src/services/webLinks';
import { useColors } from '@/src/theme';
import { mapQuery } from '@/src/utils/queryState';
import { joinDetails } from '@/src/utils/text';
import { showError } from '@/src/utils/toast';
import ShareLinkSheet from './share-link-sheet';

type LinksTab = 'all' | 'favourites';

const EMPTY_STATES = {
    all: { icon: 'link-variant', title: 'links.empty', message: 'links.emptyHint' },
    favourites: {
        icon: 'star-outline',
        title: 'links.noFavourites',
        message: 'links.noFavouritesHint',
    },
    search: { icon: 'magnify', title: 'common.noResults', message: 'common.noResultsHint' },
} as const;

export default function LinksScreen(): ReactNode {
    const { t } = useI18n();
    const colors = useColors();
    const query = useLinks();
    const saveFavourite = useSave(saveLinkFavourite, ['links']);
    const [search, setSearch] = useState('');
    const [tab, setTab] = useState<LinksTab>('all');
    const [sharedLink, setSharedLink] = useState<Link | null>(null);

    function isMatch({ title, description, url, category, favourite }: Link): boolean {
        if (tab === 'favourites' && !favourite) return false;
        if (!search) return true;
        const text = joinDetails(
            title,
            description,
            getSiteName(url),
            t(`links.groups.${category}`),
        );
        return matchesSearch(text, search);
    }

    const groupsQuery = mapQuery(query, (links) => groupLinks(links.filter(isMatch)));
    const shownGroups = useProgressiveList(groupsQuery.data ?? [], 3);
    const emptyState = EMPTY_STATES[search ? 'search' : tab];
    return (
        <Page title={t('links.title')}>
            {query.data?.length ? (
                <>
                    <SearchBox
                        value={search}
                        onChange={setSearch}
                        placeholder={t('links.searchHint')}
                    />
                    <SegmentedControl
                        value={tab}
                        onChange={setTab}
                        options={[
                            { value: 'all', label: t('common.all') },
                            { value: 'favourites', label: t('links.favourites') },
                        ]}
                    />
                </>
            ) : null}
            <QueryView
                query={groupsQuery}
                empty={
                    <EmptyState
                        icon={emptyState.icon}
                        title={t(emptyState.title)}
                        message={t(emptyState.message)}
                    />
                }
            >
                {() =>
                    shownGroups.map(({ name, links }) => (
                        <LinkGroupCard key={name} name={name}>
                            {links.map((link) => (
                                <LinkRow
                                    key={link.id}
                                    link={link}
                                    onOpen={() =>
                                        openInAppBrowser(link.url, colors).catch(showError)
                                    }
                                    onToggleFavourite={() =>
                                        saveFavourite({ id: link.id, favourite: !link.favourite })
                                    }
                                    onShare={() => setSharedLink(link)}
                                />
                            ))}
                        </LinkGroupCard>
                    ))
                }
            </QueryView>
            {sharedLink ? (
                <ShareLinkSheet link={sharedLink} onClose={() => setSharedLink(null)} />
            ) : null}
        </Page>
    );
}
