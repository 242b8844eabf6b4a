import type {Article} from '../../schemas/content';
import {ARTICLE_IDS} from '../articleIds';

export const signage: Article = {
  id: ARTICLE_IDS.signage,
  category: 'signage',
  updatedAt: '2027-01-01T00:00:00.000Z',
  title: {
    en: 'Signs that everyone can follow',
    hi: 'ऐसे बोर्ड जो सब समझ सकें',
    ml: 'എല്ലാവർക്കും മനസ്സിലാകുന്ന ബോർഡുകൾ',
  },
  body: {
    en: `Asking the way is hard if you are deaf, anxious or do not speak the language. Good signs let people find their own way, and they are among the cheapest things to fix.

## How to check
- Start at the entrance and find the toilet and the main service by signs alone. Note each turn where you had to guess.
- Take the first 3 direction or room signs you meet. Look for light letters on dark, or dark on light, at least 15 mm tall. Signs read from far away need much larger letters.
- Unsure about contrast? View a photo of the sign in black and white. The words should still stand out.
- Look for the local language, another language and familiar symbols.
- Run a finger over the room signs for Braille and raised letters.

## Common mistakes
- Judging the big name board outside instead of the signs that give directions.
- Counting printed dots, or Braille behind glass. It has to be felt.
- Missing glare from shiny metal or lamination.

## Low-cost fixes
- Print large, plain signs with arrows on matt paper.
- Take down old notices that crowd the useful ones.
- Call each place by the same name on every sign.`,
    hi: `बधिर, घबराए हुए या भाषा न जानने वाले व्यक्ति के लिए रास्ता पूछना कठिन है। अच्छे बोर्डों से लोग खुद रास्ता पा लेते हैं, और यह सबसे सस्ते सुधारों में से है।

## कैसे जाँचें
- प्रवेश से शुरू करके केवल बोर्डों के सहारे शौचालय और मुख्य सेवा खोजें। जिस मोड़ पर अंदाज़ा लगाना पड़े, उसे लिख लें।
- रास्ते या कमरे के पहले 3 बोर्ड लें। गहरे पर हल्के या हल्के पर गहरे अक्षर हों, कम से कम 15 मिमी ऊँचे। दूर से पढ़े जाने वाले बोर्डों पर अक्षर कहीं बड़े चाहिए।
- रंगों के फ़र्क पर शक हो तो बोर्ड की फ़ोटो श्वेत-श्याम में देखें। शब्द तब भी साफ़ दिखने चाहिए।
- स्थानीय भाषा, एक दूसरी भाषा और जाने-पहचाने चिह्न देखें।
- कमरों के बोर्डों पर उँगली फेरकर ब्रेल और उभरे अक्षर जाँचें।

## आम गलतियाँ
- रास्ता बताने वाले बोर्डों के बजाय बाहर का बड़ा नामपट्ट जाँचना।
- छपे हुए बिंदु या काँच के पीछे की ब्रेल गिनना। ब्रेल छूकर पढ़ी जाती है।
- चमकीली धातु या लैमिनेशन की चमक पर ध्यान न देना।

## सस्ते सुधार
- बिना चमक के कागज़ पर तीर वाले बड़े, सादे बोर्ड छापें।
- काम के बोर्डों को दबाने वाले पुराने नोटिस हटाएँ।
- हर बोर्ड पर एक जगह का एक ही नाम लिखें।`,
    ml: `കേൾവിയില്ലാത്തവർക്കും ഉത്കണ്ഠയുള്ളവർക്കും ഭാഷ അറിയാത്തവർക്കും വഴി ചോദിക്കുക പ്രയാസമാണ്. നല്ല ബോർഡുകളുണ്ടെങ്കിൽ സ്വയം വഴി കണ്ടെത്താം. ഏറ്റവും ചെലവു കുറഞ്ഞ പരിഹാരങ്ങളിലൊന്നുമാണിത്.

## എങ്ങനെ പരിശോധിക്കാം
- കവാടത്തിൽനിന്ന് ബോർഡുകൾ മാത്രം നോക്കി ശുചിമുറിയും പ്രധാന സേവനവും കണ്ടെത്തുക. ഊഹിക്കേണ്ടിവന്ന തിരിവുകൾ കുറിക്കുക.
- വഴിയോ മുറിയോ കാണിക്കുന്ന ആദ്യത്തെ 3 ബോർഡുകൾ എടുക്കുക. കടും നിറത്തിൽ ഇളം അക്ഷരമോ മറിച്ചോ വേണം; 15 മി.മീ. ഉയരമെങ്കിലും. ദൂരെനിന്നു വായിക്കേണ്ടവയിൽ ഇതിലും വളരെ വലുതാകണം.
- നിറവ്യത്യാസത്തിൽ സംശയമുണ്ടെങ്കിൽ ബോർഡിന്റെ ഫോട്ടോ ബ്ലാക്ക് ആൻഡ് വൈറ്റിൽ നോക്കുക. അപ്പോഴും വാക്കുകൾ തെളിയണം.
- പ്രാദേശിക ഭാഷയും മറ്റൊരു ഭാഷയും പരിചിതമായ ചിഹ്നങ്ങളും ഉണ്ടോ എന്നു നോക്കുക.
- മുറികളുടെ ബോർഡിൽ വിരലോടിച്ച് ബ്രെയിലും പൊന്തിയ അക്ഷരങ്ങളും പരിശോധിക്കുക.

## പതിവു തെറ്റുകൾ
- വഴികാട്ടുന്ന ബോർഡുകൾക്കു പകരം പുറത്തെ വലിയ പേരുബോർഡ് വിലയിരുത്തുന്നത്.
- അച്ചടിച്ച കുത്തുകളോ ചില്ലിനുള്ളിലെ ബ്രെയിലോ കണക്കാക്കുന്നത്. അത് തൊട്ടറിയാനാകണം.
- ലോഹത്തിന്റെയോ ലാമിനേഷന്റെയോ തിളക്കം ശ്രദ്ധിക്കാത്തത്.

## ചെലവു കുറഞ്ഞ പരിഹാരങ്ങൾ
- തിളങ്ങാത്ത കടലാസിൽ അമ്പടയാളത്തോടെ വലിയ, ലളിതമായ ബോർഡുകൾ അച്ചടിക്കുക.
- പഴയ നോട്ടീസുകൾ നീക്കുക.
- ഒരു സ്ഥലത്തിന് എല്ലാ ബോർഡിലും ഒരേ പേര് എഴുതുക.`,
  },
};
