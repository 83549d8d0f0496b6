import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import EmptyState from '@/components/ui/EmptyState';
import { i18n } from '@/src/i18n';
import ContentColumn from './ContentColumn';

type Props = { children: ReactNode; onError: (error: Error) => void };
type State = { hasCrashed: boolean };

export default class CrashBoundary extends Component<Props, State> {
    state: State = { hasCrashed: false };

    static getDerivedStateFromError(): State {
        return { hasCrashed: true };
    }

    componentDidCatch(error: Error): void {
        this.props.onError(error);
    }

    render(): ReactNode {
        if (!this.state.hasCrashed) return this.props.children;
        return (
            <View style={styles.screen}>
                <ContentColumn>
                    <EmptyState
                        icon="bell-alert-outline"
                        title={i18n.t('common.crashTitle')}
                        message={i18n.t('common.crashMessage')}
                        action={{
                            label: i18n.t('common.retry'),
                            onPress: () => this.setState({ hasCrashed: false }),
                        }}
                    />
                </ContentColumn>
            </View>
        );
    }
}

const styles = StyleSheet.create({
    screen: { flex: 1, justifyContent: 'center' },
});
