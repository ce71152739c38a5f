import { useMe } from '../../hooks/useLocal';

/** What a screen that adds up other people's work must tell a limited editor, whose device holds only part of it. */
export const useLimitedCountsNote = () =>
  useMe()?.regionIds ? 'Only work at the sites that you see is counted. People may have more.' : null;
