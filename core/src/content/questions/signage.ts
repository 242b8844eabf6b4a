import type {Category} from '../../schemas/questionSet';
import {ARTICLE_IDS} from '../articleIds';
import {EVERYWHERE} from './placeTypes';
import {CHECKLIST, earlierGuidelines} from './sources';

export const signage: Category = {
  key: 'signage',
  title: {en: 'Signs and information', hi: 'संकेत और जानकारी', ml: 'ബോർഡുകളും വിവരങ്ങളും'},
  appliesTo: EVERYWHERE,
  weight: 1,
  questions: [
    {
      key: 'signage.directions',
      text: {
        en: 'Are there signs that lead you around without having to ask?',
        hi: 'क्या ऐसे बोर्ड हैं जिनसे बिना पूछे रास्ता मिल जाए?',
        ml: 'ആരോടും ചോദിക്കാതെ വഴി കണ്ടെത്താവുന്ന ബോർഡുകൾ ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'From the entrance, signs at every turn lead to the toilets and to the place most visitors need.',
          hi: 'प्रवेश से हर मोड़ पर लगे बोर्ड शौचालय तक और उस जगह तक पहुँचाते हैं जहाँ ज़्यादातर लोग जाते हैं।',
          ml: 'കവാടം മുതൽ എല്ലാ തിരിവിലുമുള്ള ബോർഡുകൾ ശുചിമുറിയിലേക്കും മിക്കവർക്കും പോകേണ്ട ഇടത്തേക്കും വഴികാട്ടുന്നു.',
        },
        partial: {
          en: 'Some turns have no sign. Choose Not applicable if everything is in sight from the entrance.',
          hi: 'कुछ मोड़ों पर बोर्ड नहीं है। प्रवेश से ही सब कुछ दिखता हो तो “लागू नहीं” चुनें।',
          ml: 'ചില തിരിവുകളിൽ ബോർഡില്ല. കവാടത്തിൽനിന്നുതന്നെ എല്ലാം കാണാമെങ്കിൽ “ബാധകമല്ല” തിരഞ്ഞെടുക്കുക.',
        },
      },
      fix: {
        en: 'Put an arrow sign at the entrance and every turn, with the same name for each place throughout.',
        hi: 'प्रवेश और हर मोड़ पर तीर वाला बोर्ड लगाएँ, और एक जगह का हर बोर्ड पर एक ही नाम रखें।',
        ml: 'കവാടത്തിലും എല്ലാ തിരിവിലും അമ്പടയാളമുള്ള ബോർഡ് വയ്ക്കുക. ഒരു സ്ഥലത്തിന് എല്ലായിടത്തും ഒരേ പേര് ഉപയോഗിക്കുക.',
      },
      weight: 3,
      needs: ['cognitive', 'hearing'],
      featureTags: [],
      articleId: ARTICLE_IDS.signage,
      source: CHECKLIST,
    },
    {
      key: 'signage.contrast',
      text: {
        en: 'Do the signs have clear, high-contrast lettering?',
        hi: 'क्या बोर्डों के अक्षर पृष्ठभूमि से साफ़ अलग दिखते हैं?',
        ml: 'ബോർഡുകളിൽ പശ്ചാത്തലത്തിൽനിന്ന് എടുത്തുകാണുന്ന അക്ഷരങ്ങൾ ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'Check the first 3 direction or room signs you meet. All are light on dark or dark on light, without glare, with letters at least 15 mm tall.',
          hi: 'रास्ते या कमरे के पहले 3 बोर्ड जाँचें। सब पर गहरे पर हल्के या हल्के पर गहरे अक्षर हैं, चमक नहीं है, और अक्षर कम से कम 15 मिमी ऊँचे हैं।',
          ml: 'വഴിയോ മുറിയോ കാണിക്കുന്ന ആദ്യത്തെ 3 ബോർഡുകൾ നോക്കുക. എല്ലാറ്റിലും കടും നിറത്തിൽ ഇളം അക്ഷരമോ മറിച്ചോ ആണ്; തിളക്കമില്ല; അക്ഷരത്തിന് 15 മി.മീ. ഉയരമെങ്കിലുമുണ്ട്.',
        },
        partial: {
          en: 'Only some of them pass. If there are no such signs, use the name board.',
          hi: 'उनमें से कुछ ही सही हैं। ऐसे बोर्ड न हों तो स्थान के नाम का बोर्ड जाँचें।',
          ml: 'അവയിൽ ചിലതേ ശരിയുള്ളൂ. അത്തരം ബോർഡുകളില്ലെങ്കിൽ സ്ഥലത്തിന്റെ പേരുബോർഡ് പരിശോധിക്കുക.',
        },
      },
      fix: {
        en: 'Use matt signs with large, plain, light letters on a dark ground, 900 to 1800 mm above the floor.',
        hi: 'गहरी पृष्ठभूमि पर बड़े, सादे, हल्के अक्षरों वाले बिना चमक के बोर्ड फ़र्श से 900 से 1800 मिमी ऊपर लगाएँ।',
        ml: 'കടും പശ്ചാത്തലത്തിൽ വലിയ, ലളിതമായ ഇളം അക്ഷരങ്ങളുള്ള തിളങ്ങാത്ത ബോർഡുകൾ തറയിൽനിന്ന് 900 മുതൽ 1800 മി.മീ. വരെ ഉയരത്തിൽ വയ്ക്കുക.',
      },
      weight: 2,
      needs: ['vision'],
      featureTags: ['high_contrast_signage'],
      articleId: ARTICLE_IDS.signage,
      source: `${CHECKLIST}; ${earlierGuidelines('clause 3.3')}`,
    },
    {
      key: 'signage.pictograms',
      text: {
        en: 'Do the signs have symbols as well as words?',
        hi: 'क्या बोर्डों पर शब्दों के साथ चित्र-चिह्न भी हैं?',
        ml: 'ബോർഡുകളിൽ വാക്കുകൾക്കൊപ്പം ചിത്രചിഹ്നങ്ങളും ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'Whichever of toilets, lifts, exits and drinking water the site has, each is marked with a familiar symbol.',
          hi: 'शौचालय, लिफ़्ट, निकास और पीने के पानी में से जो भी यहाँ है, हर एक पर जाना-पहचाना चिह्न है।',
          ml: 'ശുചിമുറി, ലിഫ്റ്റ്, പുറത്തേക്കുള്ള വഴി, കുടിവെള്ളം എന്നിവയിൽ ഇവിടെയുള്ള ഓരോന്നിനും പരിചിതമായ ചിഹ്നമുണ്ട്.',
        },
        partial: {
          en: 'Only some of them have a symbol.',
          hi: 'उनमें से कुछ पर ही चिह्न है।',
          ml: 'അവയിൽ ചിലതിനേ ചിഹ്നമുള്ളൂ.',
        },
      },
      fix: {
        en: 'Add standard symbols to the signs for toilets, lifts, exits and drinking water.',
        hi: 'शौचालय, लिफ़्ट, निकास और पीने के पानी के बोर्डों पर मानक चिह्न लगाएँ।',
        ml: 'ശുചിമുറി, ലിഫ്റ്റ്, പുറത്തേക്കുള്ള വഴി, കുടിവെള്ളം എന്നിവയുടെ ബോർഡുകളിൽ അംഗീകൃത ചിഹ്നങ്ങൾ ചേർക്കുക.',
      },
      weight: 2,
      needs: ['cognitive'],
      featureTags: [],
      articleId: ARTICLE_IDS.signage,
      source: CHECKLIST,
    },
    {
      key: 'signage.languages',
      text: {
        en: 'Do the signs use the local language?',
        hi: 'क्या बोर्ड स्थानीय भाषा में हैं?',
        ml: 'ബോർഡുകളിൽ പ്രാദേശിക ഭാഷ ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'The first 3 direction or room signs you meet are all in the local language and at least one other.',
          hi: 'रास्ते या कमरे के पहले 3 बोर्ड स्थानीय भाषा और कम से कम एक दूसरी भाषा में हैं।',
          ml: 'വഴിയോ മുറിയോ കാണിക്കുന്ന ആദ്യത്തെ 3 ബോർഡുകളിലും പ്രാദേശിക ഭാഷയും മറ്റൊരു ഭാഷയെങ്കിലും ഉണ്ട്.',
        },
        partial: {
          en: 'Only some use the local language, or they use no other. If there are no such signs, use the name board.',
          hi: 'कुछ ही बोर्ड स्थानीय भाषा में हैं, या उन पर दूसरी कोई भाषा नहीं है। ऐसे बोर्ड न हों तो स्थान के नाम का बोर्ड जाँचें।',
          ml: 'ചിലതിലേ പ്രാദേശിക ഭാഷയുള്ളൂ, അല്ലെങ്കിൽ മറ്റൊരു ഭാഷയുമില്ല. അത്തരം ബോർഡുകളില്ലെങ്കിൽ സ്ഥലത്തിന്റെ പേരുബോർഡ് പരിശോധിക്കുക.',
        },
      },
      fix: {
        en: 'Write signs in short, everyday words, in the local language and one or two others that visitors read.',
        hi: 'बोर्ड छोटे, रोज़मर्रा के शब्दों में लिखें: स्थानीय भाषा में और एक-दो ऐसी भाषाओं में जो आने वाले पढ़ते हों।',
        ml: 'പ്രാദേശിക ഭാഷയിലും സന്ദർശകർ വായിക്കുന്ന മറ്റ് ഒന്നോ രണ്ടോ ഭാഷകളിലും ചെറിയ, സാധാരണ വാക്കുകളിൽ ബോർഡ് എഴുതുക.',
      },
      weight: 1,
      needs: ['cognitive'],
      featureTags: [],
      articleId: ARTICLE_IDS.signage,
      source: CHECKLIST,
    },
    {
      key: 'signage.braille',
      text: {
        en: 'Do the room and toilet signs have Braille?',
        hi: 'क्या कमरों और शौचालयों के बोर्डों पर ब्रेल है?',
        ml: 'മുറികളുടെയും ശുചിമുറികളുടെയും ബോർഡുകളിൽ ബ്രെയിൽ ലിപി ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'Toilets and public rooms have a sign by the door, within reach, with Braille and raised letters.',
          hi: 'शौचालयों और सार्वजनिक कमरों के दरवाज़े के पास, हाथ की पहुँच में, ब्रेल और उभरे अक्षरों वाला बोर्ड है।',
          ml: 'ശുചിമുറികളുടെയും പൊതുമുറികളുടെയും വാതിലിനരികിൽ, കൈയെത്തുന്നിടത്ത്, ബ്രെയിലും പൊന്തിയ അക്ഷരങ്ങളുമുള്ള ബോർഡുണ്ട്.',
        },
        partial: {
          en: 'Only some do, or the signs are out of reach. Choose Not applicable if there are no rooms or toilets to label.',
          hi: 'कुछ पर ही है, या बोर्ड पहुँच से बाहर हैं। नाम लिखने के लिए कमरे या शौचालय न हों तो “लागू नहीं” चुनें।',
          ml: 'ചിലതിലേ ഉള്ളൂ, അല്ലെങ്കിൽ കൈയെത്തില്ല. പേരെഴുതാൻ മുറിയോ ശുചിമുറിയോ ഇല്ലെങ്കിൽ “ബാധകമല്ല” തിരഞ്ഞെടുക്കുക.',
        },
      },
      fix: {
        en: 'Fix plates with Braille and raised letters on the wall by each door handle. Have a Braille reader check them.',
        hi: 'हर दरवाज़े के हैंडल के पास दीवार पर ब्रेल और उभरे अक्षरों वाली प्लेट लगाएँ। ब्रेल जानने वाले से जँचवाएँ।',
        ml: 'ഓരോ വാതിൽപ്പിടിക്കരികിലും ഭിത്തിയിൽ ബ്രെയിലും പൊന്തിയ അക്ഷരങ്ങളുമുള്ള ഫലകം വയ്ക്കുക. ബ്രെയിൽ അറിയുന്നയാളെക്കൊണ്ട് പരിശോധിപ്പിക്കുക.',
      },
      weight: 2,
      needs: ['vision'],
      featureTags: [],
      articleId: ARTICLE_IDS.signage,
      source: CHECKLIST,
    },
  ],
};
