import type { ReactNode } from 'react';
import ScreenBody from '@/components/layout/ScreenBody';
import TileGrid from '@/components/layout/TileGrid';
import MenuTile from '@/components/ui/MenuTile';
import Section from '@/components/ui/Section';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import ClassTiles from './class-tiles';
import type { ClassBookPanelProps } from './panel-props';

export default function MorePanel({ subject }: ClassBookPanelProps): ReactNode {
    const { t } = useI18n();
    const params = { subjectId: subject.id };
    return (
        <ScreenBody wide>
            <Section title={subject.name}>
                <TileGrid>
                    <MenuTile
                        icon="seal-variant"
                        title={t('classBook.finals.title')}
                        subtitle={t('classBook.links.finalGradesHint')}
                        onPress={() => openScreen('FinalGrades', params)}
                    />
                    <MenuTile
                        icon="book-open-page-variant-outline"
                        title={t('reading.title')}
                        subtitle={t('classBook.links.readingHint')}
                        onPress={() => openScreen('SubjectReading', params)}
                    />
                </TileGrid>
            </Section>
            <Section title={t('classBook.classSection', { name: subject.className })}>
                <ClassTiles classId={subject.classId} />
            </Section>
        </ScreenBody>
    );
}
