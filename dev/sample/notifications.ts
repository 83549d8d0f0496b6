import type { SampleContext } from './types';

export async function seedNotifications(_context: SampleContext): Promise<void> {}
