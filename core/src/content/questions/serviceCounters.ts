import type {Category} from '../../schemas/questionSet';
import {ARTICLE_IDS} from '../articleIds';
import {BUILDINGS} from './placeTypes';
import {ada, CHECKLIST, earlierGuidelines} from './sources';

export const serviceCounters: Category = {
  key: 'service_counters',
  title: {en: 'Service counters', hi: 'सेवा काउंटर', ml: 'സേവന കൗണ്ടറുകൾ'},
  appliesTo: BUILDINGS,
  weight: 2,
  questions: [
    {
      key: 'service_counters.height',
      text: {
        en: 'Is there a counter low enough for a seated person?',
        hi: 'क्या बैठे हुए व्यक्ति के लायक नीचा काउंटर है?',
        ml: 'ഇരിക്കുന്നയാൾക്ക് ഉപയോഗിക്കാവുന്ന താഴ്ന്ന കൗണ്ടർ ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'The top is 750 to 800 mm high. Use the lowest staffed counter or desk of the main service, here and in the next question.',
          hi: 'ऊपरी सतह 750 से 800 मिमी ऊँची है। यहाँ और अगले प्रश्न में मुख्य सेवा का वह सबसे नीचा काउंटर या मेज़ जाँचें जहाँ कर्मचारी हो।',
          ml: 'മുകൾഭാഗത്തിന് 750 മുതൽ 800 മി.മീ. വരെ ഉയരം. ഇതിനും അടുത്ത ചോദ്യത്തിനും, പ്രധാന സേവനത്തിന് ആളിരിക്കുന്ന ഏറ്റവും താഴ്ന്ന കൗണ്ടറോ മേശയോ പരിശോധിക്കുക.',
        },
        partial: {
          en: 'Outside that range, but within 700 to 915 mm. Choose Not applicable if there is no counter or desk for visitors.',
          hi: 'उस सीमा से बाहर, पर 700 से 915 मिमी के भीतर। आने वालों के लिए काउंटर या मेज़ न हो तो “लागू नहीं” चुनें।',
          ml: 'ആ പരിധിക്കു പുറത്താണ്, എന്നാൽ 700 മുതൽ 915 മി.മീ. വരെ. സന്ദർശകർക്കായി കൗണ്ടറോ മേശയോ ഇല്ലെങ്കിൽ “ബാധകമല്ല” തിരഞ്ഞെടുക്കുക.',
        },
      },
      fix: {
        en: 'Lower one section of the counter to between 750 and 800 mm, or serve from a table of that height beside it.',
        hi: 'काउंटर का एक हिस्सा 750 से 800 मिमी तक नीचा करें, या उसके पास इतनी ऊँची मेज़ से सेवा दें।',
        ml: 'കൗണ്ടറിന്റെ ഒരു ഭാഗം 750 മുതൽ 800 മി.മീ. വരെ ഉയരത്തിലേക്ക് താഴ്ത്തുക, അല്ലെങ്കിൽ അരികിൽ അത്രയും ഉയരമുള്ള മേശയിൽ സേവനം നൽകുക.',
      },
      weight: 3,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.serviceCounters,
      source: CHECKLIST,
      measure: {unit: 'mm', yes: {min: 750, max: 800}, partial: {min: 700, max: 915}},
    },
    {
      key: 'service_counters.knee_space',
      text: {
        en: 'Is there room for knees under that counter?',
        hi: 'क्या उस काउंटर के नीचे घुटनों के लिए जगह है?',
        ml: 'ആ കൗണ്ടറിനടിയിൽ കാൽമുട്ടിന് ഇടം ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'At least 680 mm from the floor to the underside, on the visitor’s side.',
          hi: 'आने वाले की ओर, फ़र्श से निचली सतह तक कम से कम 680 मिमी।',
          ml: 'സന്ദർശകരുടെ വശത്ത്, തറയിൽനിന്ന് അടിഭാഗം വരെ 680 മി.മീ. എങ്കിലും.',
        },
        partial: {
          en: 'At least 620 mm, but under 680 mm. Choose No if the front is closed down to the floor.',
          hi: 'कम से कम 620 मिमी, पर 680 मिमी से कम। सामने का हिस्सा फ़र्श तक बंद हो तो “नहीं” चुनें।',
          ml: '620 മി.മീ. എങ്കിലും ഉണ്ട്, എന്നാൽ 680 മി.മീ. തികയില്ല. മുൻവശം തറ വരെ അടച്ചതാണെങ്കിൽ “ഇല്ല” തിരഞ്ഞെടുക്കുക.',
        },
      },
      fix: {
        en: 'Open up the front of the low counter to a height of 680 mm, and store nothing under it.',
        hi: 'कम ऊँचाई वाले काउंटर का सामने का हिस्सा 680 मिमी ऊँचाई तक खोल दें और उसके नीचे कुछ न रखें।',
        ml: 'താഴ്ന്ന കൗണ്ടറിന്റെ മുൻവശം 680 മി.മീ. ഉയരം വരെ തുറന്നതാക്കുക. അടിയിൽ ഒന്നും വയ്ക്കരുത്.',
      },
      weight: 1,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.serviceCounters,
      source: earlierGuidelines('clause 5.11.3'),
      measure: {unit: 'mm', yes: {min: 680}, partial: {min: 620}},
      dependsOn: {questionKey: 'service_counters.height', whenNo: 'no'},
    },
    {
      key: 'service_counters.deaf_visitors',
      text: {
        en: 'Do staff have a way to communicate with a deaf visitor?',
        hi: 'क्या कर्मचारियों के पास बधिर व्यक्ति से बात करने का तरीका है?',
        ml: 'ബധിരരായ സന്ദർശകരോട് ആശയവിനിമയം നടത്താൻ ജീവനക്കാർക്ക് മാർഗം ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'Ask them to show you. They can offer sign language today, in person or by video call, as well as writing.',
          hi: 'उनसे दिखाने को कहें। वे लिखने के अलावा आज ही सांकेतिक भाषा की सुविधा दे सकते हैं, आमने-सामने या वीडियो कॉल से।',
          ml: 'കാണിച്ചുതരാൻ പറയുക. എഴുത്തിനു പുറമേ, നേരിട്ടോ വീഡിയോ കോളിലൂടെയോ ഇന്നുതന്നെ ആംഗ്യഭാഷാ സഹായം നൽകാൻ അവർക്കു കഴിയും.',
        },
        partial: {
          en: 'They offer writing or typing, but no sign language.',
          hi: 'वे लिखकर या टाइप करके बात करते हैं, पर सांकेतिक भाषा नहीं है।',
          ml: 'എഴുതിയോ ടൈപ്പ് ചെയ്തോ സംസാരിക്കും, എന്നാൽ ആംഗ്യഭാഷയില്ല.',
        },
      },
      fix: {
        en: 'Keep pen and paper at the counter, arrange sign language interpreting by video, and train staff to use it.',
        hi: 'काउंटर पर कागज़-कलम रखें, वीडियो से सांकेतिक भाषा के दुभाषिए का इंतज़ाम करें और कर्मचारियों को सिखाएँ।',
        ml: 'കൗണ്ടറിൽ പേനയും കടലാസും വയ്ക്കുക. വീഡിയോ വഴി ആംഗ്യഭാഷാ പരിഭാഷ ഏർപ്പാടാക്കി ജീവനക്കാരെ പരിശീലിപ്പിക്കുക.',
      },
      weight: 2,
      needs: ['hearing'],
      featureTags: [],
      articleId: ARTICLE_IDS.serviceCounters,
      source: CHECKLIST,
    },
    {
      key: 'service_counters.hearing_loop',
      text: {
        en: 'Is there a hearing loop at the counter for hearing-aid users?',
        hi: 'क्या काउंटर पर श्रवण यंत्र वालों के लिए हियरिंग लूप है?',
        ml: 'ശ്രവണസഹായി ഉപയോഗിക്കുന്നവർക്കായി കൗണ്ടറിൽ ഹിയറിങ് ലൂപ്പ് ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'An ear symbol marks it, and staff show you it switched on. A loop sends speech straight to a hearing aid.',
          hi: 'कान का चिह्न लगा है और कर्मचारी उसे चालू करके दिखाते हैं। लूप आवाज़ सीधे श्रवण यंत्र तक भेजता है।',
          ml: 'ചെവിയുടെ ചിഹ്നമുണ്ട്; ജീവനക്കാർ അത് ഓണാക്കി കാണിക്കുന്നു. ലൂപ്പ് സംസാരം നേരെ ശ്രവണസഹായിയിൽ എത്തിക്കും.',
        },
        partial: {
          en: 'It works, but has no sign. Choose Not applicable if there is no counter or desk for visitors.',
          hi: 'लूप चालू है, पर चिह्न नहीं है। आने वालों के लिए काउंटर या मेज़ न हो तो “लागू नहीं” चुनें।',
          ml: 'പ്രവർത്തിക്കുന്നുണ്ട്, എന്നാൽ ചിഹ്നമില്ല. സന്ദർശകർക്കായി കൗണ്ടറോ മേശയോ ഇല്ലെങ്കിൽ “ബാധകമല്ല” തിരഞ്ഞെടുക്കുക.',
        },
      },
      fix: {
        en: 'Keep a portable hearing loop charged at the counter, and display its symbol.',
        hi: 'काउंटर पर चार्ज किया हुआ पोर्टेबल हियरिंग लूप रखें और उसका चिह्न लगाएँ।',
        ml: 'ചാർജ് ചെയ്ത പോർട്ടബിൾ ഹിയറിങ് ലൂപ്പ് കൗണ്ടറിൽ വയ്ക്കുക. അതിന്റെ ചിഹ്നം പ്രദർശിപ്പിക്കുക.',
      },
      weight: 1,
      needs: ['hearing'],
      featureTags: [],
      articleId: ARTICLE_IDS.serviceCounters,
      source: CHECKLIST,
    },
    {
      key: 'service_counters.drinking_water',
      text: {
        en: 'Is there drinking water that a seated person can get without help?',
        hi: 'क्या बैठा हुआ व्यक्ति बिना मदद पीने का पानी ले सकता है?',
        ml: 'ഇരിക്കുന്നയാൾക്ക് സഹായമില്ലാതെ എടുക്കാവുന്ന കുടിവെള്ളം ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'A tap has no step in front, is no higher than 915 mm, and works with a closed fist.',
          hi: 'किसी नल के आगे सीढ़ी नहीं है, वह 915 मिमी से ऊँचा नहीं है और बंद मुट्ठी से चलता है।',
          ml: 'ഒരു ടാപ്പിനെങ്കിലും മുന്നിൽ പടിയില്ല, ഉയരം 915 മി.മീ. കവിയുന്നില്ല, മുഷ്ടി ചുരുട്ടി തുറക്കാം.',
        },
        partial: {
          en: 'There is no step, but the tap is higher or must be gripped. Choose Not applicable if no visitor is offered water.',
          hi: 'सीढ़ी नहीं है, पर नल ऊँचा है या पकड़कर घुमाना पड़ता है। किसी के लिए भी पानी न हो तो “लागू नहीं” चुनें।',
          ml: 'പടിയില്ല, എന്നാൽ ടാപ്പ് ഉയരത്തിലാണ്, അല്ലെങ്കിൽ പിടിച്ചു തിരിക്കണം. ആർക്കും കുടിവെള്ളം നൽകുന്നില്ലെങ്കിൽ “ബാധകമല്ല” തിരഞ്ഞെടുക്കുക.',
        },
      },
      fix: {
        en: 'Add a lever tap no higher than 915 mm, with level floor in front and cups within reach.',
        hi: 'अधिकतम 915 मिमी की ऊँचाई पर लीवर वाला नल लगाएँ; सामने समतल फ़र्श और पहुँच में गिलास हों।',
        ml: 'പരമാവധി 915 മി.മീ. ഉയരത്തിൽ ലിവർ ടാപ്പ് വയ്ക്കുക. മുന്നിൽ നിരപ്പായ തറയും കൈയെത്തുന്നിടത്ത് ഗ്ലാസുകളും വേണം.',
      },
      weight: 1,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.serviceCounters,
      source: `${CHECKLIST}; ${ada('602.4')}`,
    },
  ],
};
