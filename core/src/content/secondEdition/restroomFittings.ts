import type {Question} from '../../schemas/questionSet';
import {ARTICLE_IDS} from '../articleIds';
import {CHECKLIST, keralaRule} from '../questions/sources';
import {atLeast, atMost, within} from './phrases';
import {added, kept, under} from './revise';

/** What is behind a door that nobody can open serves nobody, so locking a poor toilet gains nothing. */
export const INSIDE = under('restrooms.unlocked', 'no');

const FITTING = {
  weight: 1,
  effort: 'repair',
  needs: ['mobility'],
  articleId: ARTICLE_IDS.restrooms,
  dependsOn: INSIDE,
} satisfies Partial<Question>;

/** The second half of the restrooms category: what is fitted inside. */
export const restroomFittings: Question[] = [
  added({
    ...FITTING,
    key: 'restrooms.transfer_space',
    text: {
      en: 'Is there room for a wheelchair beside the toilet seat?',
      hi: 'क्या टॉयलेट सीट के बगल में व्हीलचेयर के लिए जगह है?',
      ml: 'ടോയ്‌ലറ്റ് സീറ്റിന്റെ വശത്ത് വീൽചെയറിന് സ്ഥലം ഉണ്ടോ?',
    },
    criteria: {
      yes: {
        en: 'At least 900 mm of clear floor on one side, from the edge of the seat to the nearest wall or fitting. Fold up any hinged bar first.',
        hi: 'एक ओर, सीट के किनारे से सबसे पास की दीवार या फ़िटिंग तक कम से कम 900 मिमी खाली फ़र्श। मुड़ने वाली छड़ पहले ऊपर कर लें।',
        ml: 'ഒരു വശത്ത്, സീറ്റിന്റെ വക്കിൽനിന്ന് ഏറ്റവും അടുത്ത ഭിത്തിയോ ഉപകരണമോ വരെ 900 മി.മീ. എങ്കിലും ഒഴിഞ്ഞ തറ. മടക്കാവുന്ന കമ്പി ആദ്യം ഉയർത്തിവയ്ക്കുക.',
      },
      partial: atLeast(750, 900),
    },
    fix: {
      en: 'Clear 900 mm on one side of the seat, so that a person can slide across from a wheelchair. Move the basin or a partition if need be.',
      hi: 'सीट की एक ओर 900 मिमी जगह खाली करें, ताकि व्हीलचेयर से सरककर बैठ सकें। ज़रूरत हो तो बेसिन या बीच की दीवार हटाएँ।',
      ml: 'വീൽചെയറിൽനിന്ന് നിരങ്ങിയിരിക്കാൻ സീറ്റിന്റെ ഒരു വശത്ത് 900 മി.മീ. ഒഴിച്ചിടുക. വേണമെങ്കിൽ ബേസിനോ ഇടഭിത്തിയോ മാറ്റുക.',
    },
    measure: {unit: 'mm', yes: {min: 900}, partial: {min: 750}, plausible: {min: 150, max: 4000}},
    weight: 2,
    effort: 'works',
  }),
  kept('restrooms.seat_height', {
    criteria: {
      partial: within(400, 530),
      no: {
        en: 'It is higher or lower still, or is a squat toilet.',
        hi: 'इससे भी ऊँची या नीची है, या उकड़ूँ बैठने वाला शौचालय है।',
        ml: 'അതിലും ഉയർന്നതോ താഴ്ന്നതോ ആണ്, അല്ലെങ്കിൽ കുന്തിച്ചിരിക്കുന്ന ടോയ്‌ലറ്റാണ്.',
      },
    },
    dependsOn: INSIDE,
  }),
  kept('restrooms.grab_bars', {hazard: true, dependsOn: INSIDE}),
  kept('restrooms.grab_bar_height'),
  added({
    ...FITTING,
    key: 'restrooms.basin_height',
    text: {
      en: 'Is the washbasin low enough for a seated person?',
      hi: 'क्या वॉशबेसिन बैठे हुए व्यक्ति के लायक नीचा है?',
      ml: 'ഇരിക്കുന്നയാൾക്ക് എത്തുന്ന ഉയരത്തിൽ വാഷ്ബേസിൻ ഉണ്ടോ?',
    },
    criteria: {
      yes: {
        en: 'No more than 850 mm from the floor to the rim.',
        hi: 'फ़र्श से किनारे तक अधिकतम 850 मिमी।',
        ml: 'തറയിൽനിന്ന് വക്ക് വരെ പരമാവധി 850 മി.മീ.',
      },
      partial: atMost(850, 950),
      no: {
        en: 'It is higher, or there is no basin.',
        hi: 'इससे ऊँचा है, या बेसिन नहीं है।',
        ml: 'അതിലും ഉയരത്തിലാണ്, അല്ലെങ്കിൽ ബേസിനില്ല.',
      },
    },
    fix: {
      en: 'Hang a basin on the wall with its rim 750 to 850 mm high.',
      hi: 'दीवार पर ऐसा बेसिन लगाएँ जिसका किनारा 750 से 850 मिमी ऊँचा हो।',
      ml: 'വക്കിന് 750 മുതൽ 850 മി.മീ. വരെ ഉയരം വരുംവിധം ഭിത്തിയിൽ ബേസിൻ ഉറപ്പിക്കുക.',
    },
    measure: {unit: 'mm', yes: {max: 850}, partial: {max: 950}, plausible: {min: 400, max: 1500}},
    source: CHECKLIST,
  }),
  added({
    ...FITTING,
    key: 'restrooms.basin_knee_space',
    text: {
      en: 'Is there room for knees under the washbasin?',
      hi: 'क्या वॉशबेसिन के नीचे घुटनों के लिए जगह है?',
      ml: 'വാഷ്ബേസിനടിയിൽ കാൽമുട്ടിന് ഇടം ഉണ്ടോ?',
    },
    criteria: {
      yes: {
        en: 'At least 700 mm from the floor to the underside, at the front.',
        hi: 'सामने की ओर, फ़र्श से निचली सतह तक कम से कम 700 मिमी।',
        ml: 'മുൻവശത്ത്, തറയിൽനിന്ന് അടിഭാഗം വരെ 700 മി.മീ. എങ്കിലും.',
      },
      partial: atLeast(620, 700),
      no: {
        en: 'It is less, a pedestal or cupboard is in the way, or there is no basin.',
        hi: 'इससे कम है, खंभा या अलमारी आड़े आती है, या बेसिन नहीं है।',
        ml: 'അതിലും കുറവാണ്, കാലോ അലമാരയോ തടസ്സമാണ്, അല്ലെങ്കിൽ ബേസിനില്ല.',
      },
    },
    fix: {
      en: 'Leave 700 mm clear under the basin, with no pedestal or cupboard.',
      hi: 'बेसिन के नीचे 700 मिमी खाली रखें; खंभा या अलमारी न हो।',
      ml: 'കാലോ അലമാരയോ ഇല്ലാതെ ബേസിനടിയിൽ 700 മി.മീ. ഒഴിച്ചിടുക.',
    },
    measure: {unit: 'mm', yes: {min: 700}, partial: {min: 620}, plausible: {min: 200, max: 1400}},
    source: keralaRule(4),
  }),
  added({
    ...FITTING,
    key: 'restrooms.basin_tap',
    text: {
      en: 'Does the washbasin have a tap that needs no grip?',
      hi: 'क्या वॉशबेसिन का नल बिना कसकर पकड़े चलता है?',
      ml: 'മുറുകെ പിടിക്കാതെ തുറക്കാവുന്ന ടാപ്പ് വാഷ്ബേസിനിൽ ഉണ്ടോ?',
    },
    criteria: {
      yes: {
        en: 'It works with a closed fist, or by a sensor.',
        hi: 'बंद मुट्ठी से या सेंसर से चलता है।',
        ml: 'മുഷ്ടി ചുരുട്ടി തുറക്കാം, അല്ലെങ്കിൽ സെൻസറുണ്ട്.',
      },
      partial: {
        en: 'It works with a closed fist, but must be held down.',
        hi: 'बंद मुट्ठी से चलता है, पर दबाए रखना पड़ता है।',
        ml: 'മുഷ്ടി ചുരുട്ടി തുറക്കാം, എന്നാൽ അമർത്തിപ്പിടിച്ചുകൊണ്ടിരിക്കണം.',
      },
      no: {
        en: 'It must be gripped and twisted, or there is no basin.',
        hi: 'पकड़कर घुमाना पड़ता है, या बेसिन नहीं है।',
        ml: 'പിടിച്ചു തിരിക്കണം, അല്ലെങ്കിൽ ബേസിനില്ല.',
      },
    },
    fix: {
      en: 'Fit the basin with a tap that has a long lever.',
      hi: 'बेसिन पर लंबे लीवर वाला नल लगाएँ।',
      ml: 'ബേസിനിൽ നീളമുള്ള ലിവറുള്ള ടാപ്പ് വയ്ക്കുക.',
    },
    source: CHECKLIST,
  }),
  kept('restrooms.floor', {dependsOn: INSIDE}),
  kept('restrooms.alarm', {
    criteria: {
      yes: {
        en: 'A cord or button can be reached from the seat and from the floor, and staff hear it when it is tested.',
        hi: 'डोरी या बटन तक सीट से भी और फ़र्श से भी हाथ पहुँचता है, और जाँचने पर कर्मचारी उसे सुनते हैं।',
        ml: 'ചരടോ ബട്ടണോ സീറ്റിൽനിന്നും തറയിൽനിന്നും കൈയെത്തും; പരീക്ഷിക്കുമ്പോൾ ജീവനക്കാർക്ക് അതു കേൾക്കാം.',
      },
    },
    dependsOn: INSIDE,
  }),
];
