import type {Question} from '../../schemas/questionSet';
import {ARTICLE_IDS} from '../articleIds';
import {CHECKLIST} from '../questions/sources';
import {atMost} from './phrases';
import {added, kept, revisedCategory, under} from './revise';

const ANNOUNCEMENT = {
  weight: 1,
  effort: 'repair',
  articleId: ARTICLE_IDS.lifts,
  source: CHECKLIST,
  dependsOn: under('lifts.provided', 'na'),
} satisfies Partial<Question>;

export const lifts = revisedCategory('lifts', {
  spots: {noun: {en: 'lift', hi: 'लिफ़्ट', ml: 'ലിഫ്റ്റ്'}, rule: 'all'},
  questions: [
    kept('lifts.provided', {
      text: {
        en: 'Is there a working lift here to every floor that visitors use?',
        hi: 'क्या यहाँ आने वालों के काम की हर मंज़िल तक चालू लिफ़्ट है?',
        ml: 'സന്ദർശകർ ഉപയോഗിക്കുന്ന എല്ലാ നിലകളിലേക്കും പ്രവർത്തിക്കുന്ന ലിഫ്റ്റ് ഇവിടെ ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'It works today, is reached without steps, and stops at every public floor of its block.',
          hi: 'लिफ़्ट आज चालू है, उस तक सीढ़ी नहीं है और वह अपने भवन की हर सार्वजनिक मंज़िल पर रुकती है।',
          ml: 'ഇന്ന് പ്രവർത്തിക്കുന്നുണ്ട്, പടിയില്ലാതെ എത്താം, ആ കെട്ടിടത്തിലെ എല്ലാ പൊതുനിലയിലും നിർത്തുന്നു.',
        },
        partial: {
          en: 'It does all that, but you must ask staff to use it.',
          hi: 'यह सब ठीक है, पर इस्तेमाल के लिए कर्मचारियों से पूछना पड़ता है।',
          ml: 'ഇതെല്ലാം ശരിയാണ്, എന്നാൽ ഉപയോഗിക്കാൻ ജീവനക്കാരോട് ചോദിക്കണം.',
        },
        no: {
          en: 'There is no lift, it is out of order, or a public floor can be reached only by steps.',
          hi: 'लिफ़्ट नहीं है, खराब है, या किसी सार्वजनिक मंज़िल तक केवल सीढ़ी से पहुँच सकते हैं।',
          ml: 'ലിഫ്റ്റില്ല, കേടാണ്, അല്ലെങ്കിൽ ഏതെങ്കിലും പൊതുനിലയിൽ പടി കയറിയേ എത്താനാകൂ.',
        },
        na: {
          en: 'Visitors use only the entrance floor, or there is no lift but ramps reach every floor.',
          hi: 'लोग केवल प्रवेश वाली मंज़िल पर आते हैं, या लिफ़्ट की जगह हर मंज़िल तक रैंप है।',
          ml: 'സന്ദർശകർ കവാടമുള്ള നില മാത്രമേ ഉപയോഗിക്കുന്നുള്ളൂ, അല്ലെങ്കിൽ ലിഫ്റ്റിനു പകരം എല്ലാ നിലയിലേക്കും റാമ്പുണ്ട്.',
        },
      },
      barrier: {
        en: 'A lift is missing or out of order',
        hi: 'एक ज़रूरी लिफ़्ट नहीं है या खराब है',
        ml: 'ആവശ്യമായ ഒരു ലിഫ്റ്റ് ഇല്ല, അല്ലെങ്കിൽ കേടാണ്',
      },
    }),
    kept('lifts.door_width', {
      critical: true,
      barrier: {
        en: 'A lift door is too narrow for a wheelchair',
        hi: 'एक लिफ़्ट का दरवाज़ा व्हीलचेयर के लिए बहुत संकरा',
        ml: 'ഒരു ലിഫ്റ്റിന്റെ വാതിലിന് വീൽചെയർ കടക്കാൻ വീതിയില്ല',
      },
    }),
    kept('lifts.car_size', {
      fix: {
        en: 'Order a lift for 13 persons or more at installation or refit, and keep its floor clear.',
        hi: 'लगवाते या बदलते समय 13 या अधिक व्यक्तियों वाली लिफ़्ट लें और उसका फ़र्श खाली रखें।',
        ml: 'സ്ഥാപിക്കുമ്പോഴോ നവീകരിക്കുമ്പോഴോ 13 പേർക്കെങ്കിലുമുള്ള ലിഫ്റ്റ് വാങ്ങുക; അതിന്റെ തറ ഒഴിച്ചിടുക.',
      },
      critical: true,
      barrier: {
        en: 'A lift is too small for a wheelchair',
        hi: 'एक लिफ़्ट व्हीलचेयर के लिए बहुत छोटी',
        ml: 'ഒരു ലിഫ്റ്റിൽ വീൽചെയറിന് ഇടമില്ല',
      },
    }),
    kept('lifts.button_height', {
      criteria: {
        yes: {
          en: 'The highest button, inside or outside, is no more than 1200 mm above the floor. With two panels, measure the lower one.',
          hi: 'अंदर या बाहर का सबसे ऊँचा बटन फ़र्श से अधिकतम 1200 मिमी ऊपर है। दो पैनल हों तो नीचे वाला नापें।',
          ml: 'അകത്തോ പുറത്തോ ഉള്ള ഏറ്റവും മുകളിലെ ബട്ടൺ തറയിൽനിന്ന് പരമാവധി 1200 മി.മീ. ഉയരത്തിലാണ്. രണ്ടു പാനലുണ്ടെങ്കിൽ താഴത്തേത് അളക്കുക.',
        },
        partial: atMost(1200, 1400),
      },
      measure: {
        unit: 'mm',
        yes: {max: 1200},
        partial: {max: 1400},
        plausible: {min: 500, max: 2500},
      },
    }),
    kept('lifts.braille_buttons'),
    added({
      ...ANNOUNCEMENT,
      key: 'lifts.floor_voice',
      text: {
        en: 'Does the lift speak each floor?',
        hi: 'क्या लिफ़्ट हर मंज़िल बोलकर बताती है?',
        ml: 'ലിഫ്റ്റ് ഓരോ നിലയും വിളിച്ചുപറയുന്നുണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'On a ride, you clearly hear each floor spoken.',
          hi: 'लिफ़्ट में जाने पर हर मंज़िल का नाम साफ़ सुनाई देता है।',
          ml: 'ലിഫ്റ്റിൽ പോകുമ്പോൾ ഓരോ നിലയും പറയുന്നത് വ്യക്തമായി കേൾക്കാം.',
        },
        partial: {
          en: 'There is a voice, but it is hard to make out.',
          hi: 'आवाज़ आती है, पर समझना कठिन है।',
          ml: 'പറയുന്നുണ്ട്, എന്നാൽ മനസ്സിലാക്കാൻ പ്രയാസമാണ്.',
        },
        no: {
          en: 'It is silent, or only beeps.',
          hi: 'कोई आवाज़ नहीं है, या केवल बीप है।',
          ml: 'ശബ്ദമില്ല, അല്ലെങ്കിൽ ബീപ്പ് മാത്രമേയുള്ളൂ.',
        },
      },
      fix: {
        en: 'Ask the lift company to switch on or fit voice announcements.',
        hi: 'लिफ़्ट कंपनी से बोलकर बताने की सुविधा चालू कराएँ या लगवाएँ।',
        ml: 'ശബ്ദ അറിയിപ്പ് ഓണാക്കാനോ ഘടിപ്പിക്കാനോ ലിഫ്റ്റ് കമ്പനിയോട് ആവശ്യപ്പെടുക.',
      },
      needs: ['vision'],
    }),
    added({
      ...ANNOUNCEMENT,
      key: 'lifts.floor_display',
      text: {
        en: 'Does the lift show each floor on a display?',
        hi: 'क्या लिफ़्ट हर मंज़िल स्क्रीन पर दिखाती है?',
        ml: 'ലിഫ്റ്റ് ഓരോ നിലയും സ്ക്രീനിൽ കാണിക്കുന്നുണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'On a ride, you can read the number of each floor.',
          hi: 'लिफ़्ट में जाने पर हर मंज़िल का नंबर पढ़ सकते हैं।',
          ml: 'ലിഫ്റ്റിൽ പോകുമ്പോൾ ഓരോ നിലയുടെയും നമ്പർ വായിക്കാം.',
        },
        partial: {
          en: 'There is a display, but it is hard to read.',
          hi: 'स्क्रीन है, पर पढ़ना कठिन है।',
          ml: 'സ്ക്രീനുണ്ട്, എന്നാൽ വായിക്കാൻ പ്രയാസമാണ്.',
        },
      },
      fix: {
        en: 'Ask the lift company to mend or fit a floor display inside the lift.',
        hi: 'लिफ़्ट कंपनी से लिफ़्ट के अंदर मंज़िल की स्क्रीन ठीक कराएँ या लगवाएँ।',
        ml: 'ലിഫ്റ്റിനുള്ളിൽ നില കാണിക്കുന്ന സ്ക്രീൻ നന്നാക്കാനോ ഘടിപ്പിക്കാനോ ലിഫ്റ്റ് കമ്പനിയോട് ആവശ്യപ്പെടുക.',
      },
      needs: ['hearing'],
    }),
  ],
});
