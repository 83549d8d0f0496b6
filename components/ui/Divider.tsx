import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/src/theme';

export default function Divider(): ReactNode {
    return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
    divider: { height: 1, backgroundColor: colors.border },
}));
