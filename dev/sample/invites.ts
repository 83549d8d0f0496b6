import type { SampleContext } from './types';

export async function seedInvites(_context: SampleContext): Promise<void> {}
