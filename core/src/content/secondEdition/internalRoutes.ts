import {ARTICLE_IDS} from '../articleIds';
import {earlierGuidelines, keralaRule} from '../questions/sources';
import {atLeast, SLOPE} from './phrases';
import {added, kept, revisedCategory} from './revise';
import {stairsAndRails, NO_RAMP} from './stairsAndRails';

export const internalRoutes = revisedCategory('internal_routes', {
  spots: {noun: {en: 'floor', hi: 'मंज़िल', ml: 'നില'}, rule: 'all'},
  questions: [
    // Not critical: the missing lift is the barrier, and this says which floors it cuts off.
    added({
      key: 'internal_routes.floor_reached',
      text: {
        en: 'Is there a way to this floor without stairs?',
        hi: 'क्या इस मंज़िल तक बिना सीढ़ी के पहुँचने का रास्ता है?',
        ml: 'കോണി കയറാതെ ഈ നിലയിൽ എത്താൻ വഴിയുണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'A working lift or a ramp reaches it.',
          hi: 'यहाँ तक चालू लिफ़्ट या रैंप आता है।',
          ml: 'പ്രവർത്തിക്കുന്ന ലിഫ്റ്റോ റാമ്പോ ഇവിടെ എത്തുന്നു.',
        },
        partial: {
          en: 'Only stairs reach it, but a notice offers all its services on the entrance floor.',
          hi: 'केवल सीढ़ियाँ हैं, पर सूचना लगी है कि इसकी सब सेवाएँ प्रवेश वाली मंज़िल पर मिलेंगी।',
          ml: 'കോണി മാത്രമേയുള്ളൂ, എന്നാൽ ഇവിടത്തെ എല്ലാ സേവനവും കവാടമുള്ള നിലയിൽ കിട്ടുമെന്ന് അറിയിപ്പുണ്ട്.',
        },
        na: {
          en: 'This is the entrance floor. Add each other floor that visitors use.',
          hi: 'यह प्रवेश वाली मंज़िल है। आने वालों के काम की बाकी हर मंज़िल जोड़ें।',
          ml: 'ഇത് കവാടമുള്ള നിലയാണ്. സന്ദർശകർ ഉപയോഗിക്കുന്ന മറ്റ് ഓരോ നിലയും ചേർക്കുക.',
        },
      },
      fix: {
        en: 'Bring a lift or ramp to this floor, or move its public rooms to the entrance floor.',
        hi: 'इस मंज़िल तक लिफ़्ट या रैंप लाएँ, या इसके सार्वजनिक कमरे प्रवेश वाली मंज़िल पर ले आएँ।',
        ml: 'ഈ നിലയിലേക്ക് ലിഫ്റ്റോ റാമ്പോ എത്തിക്കുക, അല്ലെങ്കിൽ ഇവിടത്തെ പൊതുമുറികൾ കവാടമുള്ള നിലയിലേക്കു മാറ്റുക.',
      },
      weight: 2,
      effort: 'works',
      needs: ['mobility'],
      articleId: ARTICLE_IDS.internalRoutes,
      source: keralaRule(2),
    }),
    kept('internal_routes.step_free', {
      text: {
        en: 'Is there a step-free way to every public room on this floor?',
        hi: 'क्या इस मंज़िल के हर सार्वजनिक कमरे तक बिना सीढ़ी का रास्ता है?',
        ml: 'ഈ നിലയിലെ എല്ലാ പൊതുമുറികളിലേക്കും പടിയില്ലാത്ത വഴി ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'Once you are on this floor, the way is level or ramped, and no door sill is higher than 13 mm.',
          hi: 'इस मंज़िल पर आने के बाद रास्ता समतल या रैंप वाला है, और कोई दहलीज़ 13 मिमी से ऊँची नहीं है।',
          ml: 'ഈ നിലയിൽ എത്തിയാൽ വഴി നിരപ്പാണ്, അല്ലെങ്കിൽ റാമ്പുണ്ട്. ഒരു വാതിൽപ്പടിയും 13 മി.മീ. കവിയുന്നില്ല.',
        },
      },
      always: true,
      barrier: {
        en: 'Steps block a route inside',
        hi: 'अंदर के एक रास्ते में सीढ़ियों की रुकावट',
        ml: 'ഉള്ളിലെ ഒരു വഴിയിൽ പടികൾ തടസ്സമാണ്',
      },
    }),
    added({
      key: 'internal_routes.ramp_slope',
      text: {
        en: 'Do the indoor ramps have a gentle slope?',
        hi: 'क्या अंदर के रैंप की ढलान हल्की है?',
        ml: 'അകത്തെ റാമ്പുകൾക്ക് അനായാസം കയറാവുന്ന ചരിവ് ഉണ്ടോ?',
      },
      criteria: {...SLOPE.criteria, na: NO_RAMP},
      fix: {
        en: 'Lengthen indoor ramps to 1:12 or gentler, with a level landing after every 9 m.',
        hi: 'अंदर के रैंप लंबे करके ढलान 1:12 या उससे हल्की करें, और हर 9 मीटर के बाद समतल जगह दें।',
        ml: 'ചരിവ് 1:12 കവിയാത്തവിധം അകത്തെ റാമ്പുകൾ നീട്ടുക; ഓരോ 9 മീറ്ററിനു ശേഷവും നിരപ്പായ ഇടം നൽകുക.',
      },
      measure: SLOPE.measure,
      weight: 2,
      critical: true,
      hazard: true,
      effort: 'works',
      barrier: {
        en: 'An indoor ramp is too steep for a wheelchair',
        hi: 'अंदर का एक रैंप व्हीलचेयर के लिए बहुत ढलवाँ',
        ml: 'അകത്തെ ഒരു റാമ്പ് വീൽചെയറിന് കയറാനാകാത്തത്ര കുത്തനെ',
      },
      needs: ['mobility'],
      articleId: ARTICLE_IDS.internalRoutes,
      source: keralaRule(3),
    }),
    kept('internal_routes.corridor_width', {
      criteria: {
        yes: {
          en: 'At least 1200 mm at the narrowest point on the way to the public rooms of this floor, past any furniture.',
          hi: 'इस मंज़िल के सार्वजनिक कमरों के रास्ते की सबसे सँकरी जगह पर, फ़र्नीचर छोड़कर, कम से कम 1200 मिमी।',
          ml: 'ഈ നിലയിലെ പൊതുമുറികളിലേക്കുള്ള വഴിയുടെ ഏറ്റവും ഇടുങ്ങിയ ഭാഗത്ത്, ഫർണിച്ചർ ഒഴിച്ച് 1200 മി.മീ. എങ്കിലും.',
        },
      },
      critical: true,
      always: true,
      barrier: {
        en: 'A corridor is too narrow for a wheelchair',
        hi: 'एक गलियारा व्हीलचेयर के लिए बहुत संकरा',
        ml: 'ഒരു ഇടനാഴിക്ക് വീൽചെയർ കടക്കാൻ വീതിയില്ല',
      },
      needs: ['mobility'],
    }),
    kept('internal_routes.door_width', {
      criteria: {
        yes: {
          en: 'At least 900 mm clear at the narrowest door of a public room on this floor. Leave out toilets.',
          hi: 'इस मंज़िल के सार्वजनिक कमरों के सबसे सँकरे दरवाज़े में कम से कम 900 मिमी खाली जगह। शौचालय न गिनें।',
          ml: 'ഈ നിലയിലെ പൊതുമുറികളുടെ ഏറ്റവും ഇടുങ്ങിയ വാതിലിന് 900 മി.മീ. വീതിയെങ്കിലും. ശുചിമുറികൾ കണക്കാക്കേണ്ട.',
        },
        partial: atLeast(750, 900),
        na: {
          en: 'Visitors pass no door on this floor.',
          hi: 'इस मंज़िल पर आने वालों को कोई दरवाज़ा पार नहीं करना पड़ता।',
          ml: 'ഈ നിലയിൽ സന്ദർശകർ വാതിലൊന്നും കടക്കേണ്ടതില്ല.',
        },
      },
      critical: true,
      barrier: {
        en: 'An inside door is too narrow for a wheelchair',
        hi: 'अंदर का एक दरवाज़ा व्हीलचेयर के लिए बहुत संकरा',
        ml: 'അകത്തെ ഒരു വാതിലിന് വീൽചെയർ കടക്കാൻ വീതിയില്ല',
      },
    }),
    kept('internal_routes.head_clearance', {
      criteria: {
        no: {
          en: 'There are more, or a person could walk head first into the underside of a staircase.',
          hi: 'इससे ज़्यादा खतरे हैं, या ज़ीने के निचले हिस्से से किसी का सिर टकरा सकता है।',
          ml: 'അതിലധികമുണ്ട്, അല്ലെങ്കിൽ കോണിയുടെ അടിഭാഗത്ത് തലയിടിക്കാം.',
        },
      },
      critical: true,
      always: true,
      barrier: {
        en: 'Obstacles at head height that a cane cannot find',
        hi: 'सिर की ऊँचाई पर रुकावटें, जो छड़ी से पता नहीं चलतीं',
        ml: 'വടികൊണ്ട് തിരിച്ചറിയാനാകാത്ത തടസ്സങ്ങൾ തലപ്പൊക്കത്തിൽ',
      },
    }),
    added({
      key: 'internal_routes.tactile_route',
      text: {
        en: 'Is there a tactile route to guide a blind person on this floor?',
        hi: 'क्या इस मंज़िल पर दृष्टिबाधित व्यक्ति को राह बताने वाली उभरी (टैक्टाइल) पट्टी है?',
        ml: 'കാഴ്ചപരിമിതർക്ക് വഴികാട്ടാൻ ഈ നിലയിൽ ടാക്റ്റൈൽ പാത ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'Raised lines lead unbroken from the door or lift to the reception or the main room.',
          hi: 'उभरी लकीरें दरवाज़े या लिफ़्ट से स्वागत कक्ष या मुख्य कमरे तक लगातार जाती हैं।',
          ml: 'വാതിലിൽനിന്നോ ലിഫ്റ്റിൽനിന്നോ റിസപ്ഷനിലേക്കോ പ്രധാന മുറിയിലേക്കോ പൊന്തിയ വരകൾ മുറിയാതെ പോകുന്നു.',
        },
        partial: {
          en: 'A cane would lose the line at a gap, a mat or furniture.',
          hi: 'बीच की खाली जगह, पायदान या फ़र्नीचर पर छड़ी से लकीर छूट जाएगी।',
          ml: 'വിടവിലോ ചവിട്ടിയിലോ ഫർണിച്ചറിലോ വച്ച് വടിക്ക് വര നഷ്ടമാകും.',
        },
        na: {
          en: 'The floor is one small room, with staff by the door.',
          hi: 'मंज़िल पर एक ही छोटा कमरा है और कर्मचारी दरवाज़े के पास हैं।',
          ml: 'ഈ നിലയിൽ ചെറിയ ഒരു മുറിയേയുള്ളൂ; ജീവനക്കാർ വാതിലിനടുത്തുണ്ട്.',
        },
      },
      fix: {
        en: 'Stick guiding strips from the door and the lift to the reception and the toilet, and keep mats and chairs off them.',
        hi: 'दरवाज़े और लिफ़्ट से स्वागत कक्ष और शौचालय तक उभरी पट्टियाँ चिपकाएँ और उन पर पायदान या कुर्सियाँ न रखें।',
        ml: 'വാതിലിൽനിന്നും ലിഫ്റ്റിൽനിന്നും റിസപ്ഷനിലേക്കും ശുചിമുറിയിലേക്കും വഴികാട്ടുന്ന സ്ട്രിപ്പുകൾ ഒട്ടിക്കുക. അവയിൽ ചവിട്ടിയോ കസേരയോ ഇടരുത്.',
      },
      weight: 2,
      effort: 'repair',
      needs: ['vision'],
      featureTags: ['tactile_paving'],
      articleId: ARTICLE_IDS.internalRoutes,
      source: earlierGuidelines('clause 5.1.3'),
    }),
    ...stairsAndRails,
  ],
});
