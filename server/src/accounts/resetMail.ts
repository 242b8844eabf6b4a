import {localize, type LocalizedText} from '@audit/core';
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

export async function mailResetCode(context: Context, email: string): Promise<void> {
  const issued = await issueResetCode(context, email);
  if (!issued) return;
  const {SMTP_URL, SMTP_FROM} = context.settings;
  const {createTransport} = await import('nodemailer');
  await createTransport(SMTP_URL).sendMail({
    from: SMTP_FROM,
    to: {name: '', address: email},
    subject: localize(SUBJECT, issued.language),
    text: `${issued.code}\n\n${localize(INSTRUCTIONS, issued.language)}\n`,
  });
}
