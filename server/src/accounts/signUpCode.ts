import type {Context} from '../context';
import {digest} from '../digest';
import {Refusal} from '../http/errors';
import {limitGuess} from './attempts';

export async function checkSignUpCode(
  context: Context,
  typed: string | undefined,
  ip: string,
): Promise<void> {
  const {SIGN_UP_CODE} = context.settings;
  if (!SIGN_UP_CODE) return;
  if (!typed) throw new Refusal('sign_up_code');
  // Digests are compared, so that the time taken tells nothing about the code.
  const right = digest(typed) === digest(SIGN_UP_CODE);
  await limitGuess(context, [['signUpCodeByAddress', ip]], () =>
    right ? Promise.resolve() : Promise.reject(new Refusal('sign_up_code')),
  );
}
