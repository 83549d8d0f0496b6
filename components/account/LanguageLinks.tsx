import type { Language } from '@zvono/contract';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useI18n } from '@/src/i18n/context';
import { spacing, TOUCH_TARGET } from '@/src/theme';
import Row from '../layout/Row';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';
import { LANGUAGE_OPTIONS } from './languageOptions';

type Props = { value: Language; onChange: (language: Language) => void };

/** The language switch for a navy background. */
export default function LanguageLinks({ value, onChange }: Props): ReactNode {
    const { t } = useI18n();
    return (
        <Row
            wrap
            gap="xxs"
            role="radiogroup"
            aria-label={t('settings.language')}
            style={styles.row}
        >
            {LANGUAGE_OPTIONS.map((option, index) => {
                const isSelected = option.value === value;
                return (
                    <Fragment key={option.value}>
                        {index > 0 ? (
                            <AppText color="heroMuted" aria-hidden>
                                ·
                            </AppText>
                        ) : null}
                        <Touchable
                            role="radio"
                            aria-checked={isSelected}
                            onPress={() => onChange(option.value)}
                            style={styles.link}
                        >
                            <AppText variant="strong" color={isSelected ? 'gold' : 'heroMuted'}>
                                {option.label}
                            </AppText>
                        </Touchable>
                    </Fragment>
                );
            })}
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { justifyContent: 'center' },
    link: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.xxs },
});
