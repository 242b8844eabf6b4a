import {setTimeout} from 'node:timers/promises';
import {localize, type LocalizedText} from '@audit/core';
import type {Transporter} from 'nodemailer';
import type {Context} from '../context';
import {issueResetCode} from './reset';

const SUBJECT: LocalizedText = {
  en: 'Your password reset code',
  hi: 'पासवर्ड रीसेट करने का आपका कोड',
  ml: 'പാസ്‌വേഡ് മാറ്റാനുള്ള നിങ്ങളുടെ കോഡ്',
};

const INSTRUCTIONS: LocalizedText = {
  en: 'Enter this code in Accessibility Audit to choose a new password. It works once, within an hour. If you did not ask for it, ignore this mail.',
  hi: 'नया पासवर्ड चुनने के लिए यह कोड Accessibility Audit में डालें। यह एक घंटे के भीतर, एक ही बार काम करेगा। अगर आपने यह कोड नहीं माँगा है, तो इस मेल को अनदेखा करें।',
  ml: 'പുതിയ പാസ്‌വേഡ് തിരഞ്ഞെടുക്കാൻ ഈ കോഡ് Accessibility Audit ആപ്പിൽ നൽകുക. ഒരു മണിക്കൂറിനുള്ളിൽ ഒരു തവണ മാത്രമേ ഇത് ഉപയോഗിക്കാനാകൂ. നിങ്ങൾ ആവശ്യപ്പെട്ടതല്ലെങ്കിൽ ഈ മെയിൽ അവഗണിക്കുക.',
};

/** Short enough that the reset form hears of a dead mail server before its own call times out. */
const PATIENCE_MS = 8000;

/** Rejects unless the mail server answers and accepts the password. */
export async function connectToMail(url: string): Promise<Transporter> {
  const {createTransport} = await import('nodemailer');
  const transport = createTransport(url);
  const tooSlow = setTimeout(PATIENCE_MS, undefined, {ref: false}).then(() => {
    throw Object.assign(new Error('The mail server did not answer'), {code: 'ETIMEDOUT'});
  });
  await Promise.race([transport.verify(), tooSlow]);
  return transport;
}

export async function mailResetCode(
  context: Context,
  transport: Transporter,
  email: string,
): Promise<void> {
  const issued = await issueResetCode(context, email);
  if (!issued) return;
  await transport.sendMail({
    from: context.settings.SMTP_FROM,
    to: {name: '', address: email},
    subject: localize(SUBJECT, issued.language),
    text: `${issued.code}\n\n${localize(INSTRUCTIONS, issued.language)}\n`,
  });
}
