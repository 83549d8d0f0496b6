import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect } from 'react';

export function useDocumentTitle(title: string): void {
    const navigation = useNavigation();
    // An option re-renders the navigator; as a transition, that does not delay the screen's first frame.
    useEffect(() => startTransition(() => navigation.setOptions({ title })), [navigation, title]);
}
