import { AccessibilityInfo } from 'react-native';

let isReduced = false;

function storeSetting(isEnabled: boolean): void {
    isReduced = isEnabled;
}

// Read ahead of use, because the query is asynchronous and an animation needs it for its first frame.
void AccessibilityInfo.isReduceMotionEnabled().then(storeSetting);
AccessibilityInfo.addEventListener('reduceMotionChanged', storeSetting);

export function isMotionReduced(): boolean {
    return isReduced;
}
