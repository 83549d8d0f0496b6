import type { ReactNode } from 'react';
import IconWell from '@/components/ui/IconWell';
import { getGradeTone } from '@/src/theme';

type Props = { value: number; small?: boolean };

export default function GradeWell({ value, small }: Props): ReactNode {
    return <IconWell text={value} tone={getGradeTone(value)} small={small} />;
}
