import type { ServerContext } from '../../context';
import type { AttemptLimiter } from './attemptLimiter';

export type AccountsContext = ServerContext & { attemptLimiter: AttemptLimiter };
