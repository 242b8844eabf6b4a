import type {Category} from '../../schemas/questionSet';
import {ARTICLE_IDS} from '../articleIds';
import {BUILDINGS} from './placeTypes';
import {ada, CHECKLIST, keralaRule} from './sources';

export const lifts: Category = {
  key: 'lifts',
  title: {en: 'Lifts', hi: 'लिफ़्ट', ml: 'ലിഫ്റ്റുകൾ'},
  appliesTo: BUILDINGS,
  weight: 2,
  questions: [
    {
      key: 'lifts.provided',
      text: {
        en: 'Is there a working lift to every floor that visitors use?',
        hi: 'क्या आने वालों के काम की हर मंज़िल तक चालू लिफ़्ट है?',
        ml: 'സന്ദർശകർ ഉപയോഗിക്കുന്ന എല്ലാ നിലകളിലേക്കും പ്രവർത്തിക്കുന്ന ലിഫ്റ്റ് ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'It works today, is reached without steps and needs no key. With several lifts, use the largest public one, from here on.',
          hi: 'लिफ़्ट आज चालू है, उस तक सीढ़ी नहीं है और चाबी नहीं चाहिए। कई हों तो अब से सबसे बड़ी सार्वजनिक लिफ़्ट जाँचें।',
          ml: 'ഇന്ന് പ്രവർത്തിക്കുന്നുണ്ട്, പടിയില്ലാതെ എത്താം, താക്കോൽ വേണ്ട. പലതുണ്ടെങ്കിൽ ഇനിയങ്ങോട്ട് ഏറ്റവും വലിയ പൊതു ലിഫ്റ്റ് പരിശോധിക്കുക.',
        },
        partial: {
          en: 'It misses a public floor, or you must ask to use it. Choose Not applicable if visitors use only the entrance floor, or if there is no lift but ramps reach every floor.',
          hi: 'कोई सार्वजनिक मंज़िल छूट जाती है, या इस्तेमाल के लिए पूछना पड़ता है। लोग केवल प्रवेश वाली मंज़िल पर आते हों, या लिफ़्ट की जगह हर मंज़िल तक रैंप हो, तो “लागू नहीं” चुनें।',
          ml: 'ഏതെങ്കിലും പൊതുനിലയിൽ എത്തുന്നില്ല, അല്ലെങ്കിൽ അനുവാദം ചോദിക്കണം. സന്ദർശകർ കവാടമുള്ള നില മാത്രമേ ഉപയോഗിക്കുന്നുള്ളൂവെങ്കിലോ ലിഫ്റ്റിനു പകരം എല്ലാ നിലയിലേക്കും റാമ്പുണ്ടെങ്കിലോ “ബാധകമല്ല” തിരഞ്ഞെടുക്കുക.',
        },
      },
      fix: {
        en: 'Repair or install a lift to every public floor. Until then, offer every service on the entrance floor.',
        hi: 'हर सार्वजनिक मंज़िल के लिए लिफ़्ट लगाएँ या ठीक कराएँ। तब तक हर सेवा प्रवेश वाली मंज़िल पर दें।',
        ml: 'എല്ലാ പൊതുനിലയിലേക്കും ലിഫ്റ്റ് സ്ഥാപിക്കുകയോ നന്നാക്കുകയോ ചെയ്യുക. അതുവരെ എല്ലാ സേവനവും കവാടമുള്ള നിലയിൽ നൽകുക.',
      },
      weight: 3,
      critical: true,
      needs: ['mobility'],
      featureTags: ['lift'],
      articleId: ARTICLE_IDS.lifts,
      source: `${keralaRule(2)}; ${ada('206.2.3')}`,
    },
    {
      key: 'lifts.door_width',
      text: {
        en: 'Is the lift door wide enough for a wheelchair?',
        hi: 'क्या लिफ़्ट का दरवाज़ा व्हीलचेयर के लिए पर्याप्त चौड़ा है?',
        ml: 'ലിഫ്റ്റിന്റെ വാതിലിന് വീൽചെയർ കടക്കാനുള്ള വീതി ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'At least 900 mm when fully open. Have someone hold the door-open button while you measure.',
          hi: 'पूरा खुलने पर कम से कम 900 मिमी। नापते समय किसी से दरवाज़ा खोलने का बटन दबाए रखने को कहें।',
          ml: 'മുഴുവനായി തുറന്നാൽ 900 മി.മീ. എങ്കിലും. അളക്കുമ്പോൾ വാതിൽ തുറക്കുന്ന ബട്ടൺ അമർത്തിപ്പിടിക്കാൻ മറ്റൊരാളോടു പറയുക.',
        },
        partial: {
          en: 'At least 750 mm, but under 900 mm.',
          hi: 'कम से कम 750 मिमी, पर 900 मिमी से कम।',
          ml: '750 മി.മീ. എങ്കിലും ഉണ്ട്, എന്നാൽ 900 മി.മീ. തികയില്ല.',
        },
      },
      fix: {
        en: 'Order doors with a clear opening of at least 900 mm when the lift is installed or refitted.',
        hi: 'लिफ़्ट लगवाते या नवीनीकरण कराते समय कम से कम 900 मिमी खुलने वाले दरवाज़े लें।',
        ml: 'ലിഫ്റ്റ് സ്ഥാപിക്കുമ്പോഴോ നവീകരിക്കുമ്പോഴോ 900 മി.മീ. എങ്കിലും തുറക്കുന്ന വാതിലുകൾ ആവശ്യപ്പെടുക.',
      },
      weight: 2,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.lifts,
      source: keralaRule(2),
      measure: {unit: 'mm', yes: {min: 900}, partial: {min: 750}},
      dependsOn: {questionKey: 'lifts.provided', whenNo: 'no'},
    },
    {
      key: 'lifts.car_size',
      text: {
        en: 'Is there room for a wheelchair inside the lift?',
        hi: 'क्या लिफ़्ट के अंदर व्हीलचेयर के लिए जगह है?',
        ml: 'ലിഫ്റ്റിനുള്ളിൽ വീൽചെയറിന് സ്ഥലം ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'The plate inside says 13 persons or more, or the floor is at least 1900 by 1900 mm.',
          hi: 'अंदर की प्लेट पर 13 या अधिक व्यक्ति लिखा है, या फ़र्श कम से कम 1900 × 1900 मिमी है।',
          ml: 'ഉള്ളിലെ ഫലകത്തിൽ 13 പേരോ അതിലധികമോ എന്നുണ്ട്, അല്ലെങ്കിൽ തറ 1900 × 1900 മി.മീ. എങ്കിലും ഉണ്ട്.',
        },
        partial: {
          en: 'It is smaller, but at least 1000 mm wide and 1300 mm deep.',
          hi: 'इससे छोटी है, पर कम से कम 1000 मिमी चौड़ी और 1300 मिमी गहरी है।',
          ml: 'അതിലും ചെറുതാണ്, എന്നാൽ 1000 മി.മീ. വീതിയും 1300 മി.മീ. നീളവും എങ്കിലും ഉണ്ട്.',
        },
      },
      fix: {
        en: 'Remove any stool or bin now. Order a lift for 13 persons or more at installation or refit.',
        hi: 'स्टूल या कूड़ेदान अभी हटाएँ। लगवाते या बदलते समय 13 या अधिक व्यक्तियों वाली लिफ़्ट लें।',
        ml: 'സ്റ്റൂളോ കുട്ടയോ ഉണ്ടെങ്കിൽ ഉടൻ മാറ്റുക. സ്ഥാപിക്കുമ്പോഴോ നവീകരിക്കുമ്പോഴോ 13 പേർക്കെങ്കിലുമുള്ള ലിഫ്റ്റ് വാങ്ങുക.',
      },
      weight: 2,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.lifts,
      source: CHECKLIST,
      dependsOn: {questionKey: 'lifts.provided', whenNo: 'no'},
    },
    {
      key: 'lifts.button_height',
      text: {
        en: 'Are the lift buttons within reach of a seated person?',
        hi: 'क्या लिफ़्ट के बटन बैठे हुए व्यक्ति की पहुँच में हैं?',
        ml: 'ഇരിക്കുന്നയാൾക്ക് കൈയെത്തുന്ന ഉയരത്തിൽ ലിഫ്റ്റിന്റെ ബട്ടണുകൾ ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'The highest button, inside or outside, is 900 to 1200 mm above the floor. With two panels, measure the lower one.',
          hi: 'अंदर या बाहर का सबसे ऊँचा बटन फ़र्श से 900 से 1200 मिमी ऊपर है। दो पैनल हों तो नीचे वाला नापें।',
          ml: 'അകത്തോ പുറത്തോ ഉള്ള ഏറ്റവും മുകളിലെ ബട്ടൺ തറയിൽനിന്ന് 900 മുതൽ 1200 മി.മീ. വരെ ഉയരത്തിലാണ്. രണ്ടു പാനലുണ്ടെങ്കിൽ താഴത്തേത് അളക്കുക.',
        },
        partial: {
          en: 'Outside that range, but within 750 to 1400 mm.',
          hi: 'उस सीमा से बाहर, पर 750 से 1400 मिमी के भीतर।',
          ml: 'ആ പരിധിക്കു പുറത്താണ്, എന്നാൽ 750 മുതൽ 1400 മി.മീ. വരെ.',
        },
      },
      fix: {
        en: 'Lower the panel, or add a second one, with all buttons 900 to 1200 mm high.',
        hi: 'पैनल नीचे करें या दूसरा लगाएँ, जिसके सब बटन 900 से 1200 मिमी की ऊँचाई पर हों।',
        ml: 'എല്ലാ ബട്ടണും 900 മുതൽ 1200 മി.മീ. വരെ ഉയരത്തിൽ വരുംവിധം പാനൽ താഴ്ത്തുക, അല്ലെങ്കിൽ മറ്റൊന്നുകൂടി വയ്ക്കുക.',
      },
      weight: 1,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.lifts,
      source: CHECKLIST,
      measure: {unit: 'mm', yes: {min: 900, max: 1200}, partial: {min: 750, max: 1400}},
      dependsOn: {questionKey: 'lifts.provided', whenNo: 'no'},
    },
    {
      key: 'lifts.braille_buttons',
      text: {
        en: 'Do the lift buttons have Braille?',
        hi: 'क्या लिफ़्ट के बटनों पर ब्रेल है?',
        ml: 'ലിഫ്റ്റിന്റെ ബട്ടണുകളിൽ ബ്രെയിൽ ലിപി ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'You can feel raised dots on or beside every button, including the alarm.',
          hi: 'अलार्म समेत हर बटन पर या उसके पास उभरे बिंदु महसूस होते हैं।',
          ml: 'അലാറം ഉൾപ്പെടെ എല്ലാ ബട്ടണിലും, അല്ലെങ്കിൽ അതിനരികിൽ, പൊന്തിയ കുത്തുകൾ തൊട്ടറിയാം.',
        },
        partial: {
          en: 'Only some buttons have dots, or they have raised numbers alone.',
          hi: 'कुछ ही बटनों पर बिंदु हैं, या केवल उभरे अंक हैं।',
          ml: 'ചില ബട്ടണുകളിലേ കുത്തുകളുള്ളൂ, അല്ലെങ്കിൽ പൊന്തിയ അക്കങ്ങൾ മാത്രമേയുള്ളൂ.',
        },
      },
      fix: {
        en: 'Add labels with Braille and raised numbers beside every button.',
        hi: 'हर बटन के पास ब्रेल और उभरे अंकों वाले लेबल लगाएँ।',
        ml: 'ഓരോ ബട്ടണിനരികിലും ബ്രെയിലും പൊന്തിയ അക്കവുമുള്ള ലേബൽ ഒട്ടിക്കുക.',
      },
      weight: 1,
      needs: ['vision'],
      featureTags: [],
      articleId: ARTICLE_IDS.lifts,
      source: CHECKLIST,
      dependsOn: {questionKey: 'lifts.provided', whenNo: 'na'},
    },
    {
      key: 'lifts.floor_announcements',
      text: {
        en: 'Does the lift tell you each floor by voice and on a display?',
        hi: 'क्या लिफ़्ट हर मंज़िल बोलकर और स्क्रीन पर बताती है?',
        ml: 'ഓരോ നിലയും ശബ്ദത്തിലൂടെയും സ്ക്രീനിലൂടെയും അറിയിക്കാൻ ലിഫ്റ്റിൽ സംവിധാനം ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'On a ride, you hear the floor spoken and see its number.',
          hi: 'लिफ़्ट में जाने पर मंज़िल का नाम सुनाई देता है और उसका नंबर दिखता है।',
          ml: 'ലിഫ്റ്റിൽ പോകുമ്പോൾ നില പറയുന്നത് കേൾക്കാം, അതിന്റെ നമ്പർ കാണാം.',
        },
        partial: {
          en: 'Only the voice or only the display works. A beep is not a voice.',
          hi: 'केवल आवाज़ या केवल स्क्रीन चालू है। बीप को आवाज़ न मानें।',
          ml: 'ശബ്ദമോ സ്ക്രീനോ ഒന്നു മാത്രമേ പ്രവർത്തിക്കുന്നുള്ളൂ. ബീപ്പ് മാത്രം പോരാ.',
        },
      },
      fix: {
        en: 'Ask the lift company to switch on or fit voice announcements and a floor display.',
        hi: 'लिफ़्ट कंपनी से बोलकर बताने की सुविधा और मंज़िल की स्क्रीन चालू कराएँ या लगवाएँ।',
        ml: 'ശബ്ദ അറിയിപ്പും നില കാണിക്കുന്ന സ്ക്രീനും ഓണാക്കാനോ ഘടിപ്പിക്കാനോ ലിഫ്റ്റ് കമ്പനിയോട് ആവശ്യപ്പെടുക.',
      },
      weight: 1,
      needs: ['vision', 'hearing'],
      featureTags: [],
      articleId: ARTICLE_IDS.lifts,
      source: CHECKLIST,
      dependsOn: {questionKey: 'lifts.provided', whenNo: 'na'},
    },
  ],
};
