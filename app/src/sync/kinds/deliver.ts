import {isRefusal, PROXY_TOO_LARGE} from '../../api/ApiError';
import {TIMEOUT_MS, type Call} from '../../api/transport';
import type {Attempt} from '../Lane';
import type {Refusal} from '../stored/parts';
import type {Workspace} from '../Workspace';

export type Delivery<Reply> =
  {receipt: Reply; refusal?: undefined} | {receipt?: undefined; refusal: Refusal};

/**
 * Makes one attempt. Rejects if it is worth trying again. Each failure allows the next try more
 * time, so that a very slow link gets through in the end.
 */
export async function deliver<Reply>(
  {api}: Workspace,
  call: Call<Reply>,
  {failures, signal}: Attempt,
  sizeOf?: () => number,
): Promise<Delivery<Reply>> {
  const timeoutMs = (call.timeoutMs ?? TIMEOUT_MS) * (1 + Math.min(failures, 4));
  try {
    return {receipt: await api.request({...call, timeoutMs, signal})};
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const {code, message} = error;
    return {refusal: {code, message, ...(code === PROXY_TOO_LARGE.code && {bytes: sizeOf?.()})}};
  }
}
