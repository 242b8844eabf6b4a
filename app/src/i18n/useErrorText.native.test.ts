import {renderHook} from '@testing-library/react-native';
import {ApiError} from '@/api';
import './i18n';
import {useErrorText} from './useErrorText';

test.each([
  ['rate_limited', 5, 'Too many attempts. Try again in 1 minute.'],
  ['rate_limited', 841, 'Too many attempts. Try again in 15 minutes.'],
  ['rate_limited', 3590, 'Too many attempts. Try again in 1 hour.'],
  ['rate_limited', 3700, 'Too many attempts. Try again in 62 minutes.'],
  ['daily_limit', 30_000, /in one day.*Try again in 9 hours\.$/],
])('%s with a wait of %i s names that wait', (code, seconds, text) => {
  const error = new ApiError('not_now', {code, status: 429, retryAfterMs: seconds * 1000});
  expect(renderHook(useErrorText).result.current(error)).toMatch(text);
});
