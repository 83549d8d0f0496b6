import type { SampleContext } from './types';

export async function seedAbsences(_context: SampleContext): Promise<void> {}
