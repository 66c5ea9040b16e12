import { requiredContext } from './requiredContext';

/** Runs something the user asked for. If it fails, tells them so and resolves to false. */
export type Attempt = (action: () => Promise<unknown>) => Promise<boolean>;

export const [AttemptContext, useAttempt] = requiredContext<Attempt>('Attempt');
