import { StyleSheet } from 'react-native';
import { mapStyles, spacing } from '@/src/theme';

export const gapStyles = StyleSheet.create(mapStyles(spacing, (gap) => ({ gap })));
