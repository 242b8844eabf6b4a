import type {Question} from '../../schemas/questionSet';
import {ARTICLE_IDS} from '../articleIds';
import {CHECKLIST, keralaRule} from './sources';

/** The second half of the restrooms category: what is fitted inside the accessible toilet. */
export const restroomFittings: Question[] = [
  {
    key: 'restrooms.grab_bars',
    text: {
      en: 'Are there grab bars beside the toilet seat?',
      hi: 'क्या टॉयलेट सीट के पास पकड़ने की छड़ें (ग्रैब बार) हैं?',
      ml: 'ടോയ്‌ലറ്റ് സീറ്റിനരികിൽ പിടിക്കാൻ കമ്പികൾ (ഗ്രാബ് ബാർ) ഉണ്ടോ?',
    },
    criteria: {
      yes: {
        en: 'There is a bar on each side of the seat, and neither moves when you pull it firmly.',
        hi: 'सीट के दोनों ओर छड़ है और ज़ोर से खींचने पर कोई नहीं हिलती।',
        ml: 'സീറ്റിന്റെ ഇരുവശത്തും കമ്പിയുണ്ട്; ബലമായി വലിച്ചാൽ രണ്ടും ഇളകുന്നില്ല.',
      },
      partial: {
        en: 'Only one side has a firm bar. A loose bar does not count.',
        hi: 'केवल एक ओर मज़बूत छड़ है। ढीली छड़ न गिनें।',
        ml: 'ഒരു വശത്തു മാത്രമേ ഉറപ്പുള്ള കമ്പിയുള്ളൂ. ഇളകുന്ന കമ്പി കണക്കാക്കരുത്.',
      },
    },
    fix: {
      en: 'Bolt a bar into the side wall, and fit a fold-up bar on the open side of the seat.',
      hi: 'बगल की दीवार में छड़ कसें और सीट की खुली ओर ऊपर मुड़ने वाली छड़ लगाएँ।',
      ml: 'വശത്തെ ഭിത്തിയിൽ ഒരു കമ്പി ബോൾട്ടിട്ട് ഉറപ്പിക്കുക. സീറ്റിന്റെ തുറന്ന വശത്ത് മടക്കിവയ്ക്കാവുന്ന കമ്പി പിടിപ്പിക്കുക.',
    },
    weight: 3,
    needs: ['mobility'],
    featureTags: ['grab_bar'],
    articleId: ARTICLE_IDS.restrooms,
    source: CHECKLIST,
    dependsOn: {questionKey: 'restrooms.provided', whenNo: 'no'},
  },
  {
    key: 'restrooms.grab_bar_height',
    text: {
      en: 'Are the grab bars at the right height?',
      hi: 'क्या पकड़ने की छड़ें सही ऊँचाई पर हैं?',
      ml: 'പിടിക്കാനുള്ള കമ്പികൾക്ക് ശരിയായ ഉയരം ഉണ്ടോ?',
    },
    criteria: {
      yes: {
        en: '750 to 850 mm from the floor to the top of the level bar nearest the seat.',
        hi: 'फ़र्श से सीट के सबसे पास की आड़ी छड़ के ऊपर तक 750 से 850 मिमी।',
        ml: 'തറയിൽനിന്ന്, സീറ്റിന് ഏറ്റവും അടുത്ത് വിലങ്ങനെയുള്ള കമ്പിയുടെ മുകൾഭാഗം വരെ 750 മുതൽ 850 മി.മീ. വരെ.',
      },
      partial: {
        en: 'Outside that range, but within 700 to 915 mm.',
        hi: 'उस सीमा से बाहर, पर 700 से 915 मिमी के भीतर।',
        ml: 'ആ പരിധിക്കു പുറത്താണ്, എന്നാൽ 700 മുതൽ 915 മി.മീ. വരെ.',
      },
    },
    fix: {
      en: 'Fix the level bars with their tops 750 to 850 mm above the floor.',
      hi: 'आड़ी छड़ें ऐसे लगाएँ कि उनका ऊपरी भाग फ़र्श से 750 से 850 मिमी ऊपर हो।',
      ml: 'വിലങ്ങനെയുള്ള കമ്പികളുടെ മുകൾഭാഗം തറയിൽനിന്ന് 750 മുതൽ 850 മി.മീ. വരെ ഉയരത്തിലാക്കുക.',
    },
    weight: 1,
    needs: ['mobility'],
    featureTags: [],
    articleId: ARTICLE_IDS.restrooms,
    source: CHECKLIST,
    measure: {
      unit: 'mm',
      yes: {min: 750, max: 850},
      partial: {min: 700, max: 915},
      guide: 'grab_bars',
    },
    dependsOn: {questionKey: 'restrooms.grab_bars', whenNo: 'no'},
  },
  {
    key: 'restrooms.seat_height',
    text: {
      en: 'Is the toilet seat at the right height?',
      hi: 'क्या टॉयलेट सीट सही ऊँचाई पर है?',
      ml: 'ടോയ്‌ലറ്റ് സീറ്റിന് ശരിയായ ഉയരം ഉണ്ടോ?',
    },
    criteria: {
      yes: {
        en: '450 to 500 mm from the floor to the top of the seat, with the lid up.',
        hi: 'ढक्कन उठाकर, फ़र्श से सीट के ऊपर तक 450 से 500 मिमी।',
        ml: 'മൂടി ഉയർത്തിവച്ച്, തറയിൽനിന്ന് സീറ്റിന്റെ മുകൾഭാഗം വരെ 450 മുതൽ 500 മി.മീ. വരെ.',
      },
      partial: {
        en: 'Outside that range, but within 400 to 530 mm. Choose No for a squat toilet.',
        hi: 'उस सीमा से बाहर, पर 400 से 530 मिमी के भीतर। उकड़ूँ बैठने वाले शौचालय के लिए “नहीं” चुनें।',
        ml: 'ആ പരിധിക്കു പുറത്താണ്, എന്നാൽ 400 മുതൽ 530 മി.മീ. വരെ. കുന്തിച്ചിരിക്കുന്ന ടോയ്‌ലറ്റാണെങ്കിൽ “ഇല്ല” തിരഞ്ഞെടുക്കുക.',
      },
    },
    fix: {
      en: 'Fit a Western-style toilet, or a fixed seat raiser, so that the seat is 450 to 500 mm high.',
      hi: 'कमोड या उस पर कसने वाली ऊँची सीट लगाएँ, ताकि सीट 450 से 500 मिमी ऊँची हो।',
      ml: 'സീറ്റിന് 450 മുതൽ 500 മി.മീ. വരെ ഉയരം കിട്ടുംവിധം യൂറോപ്യൻ ക്ലോസറ്റോ ഉറപ്പിച്ച ഉയർന്ന സീറ്റോ വയ്ക്കുക.',
    },
    weight: 2,
    needs: ['mobility'],
    featureTags: [],
    articleId: ARTICLE_IDS.restrooms,
    source: `${CHECKLIST}; ${keralaRule(4)}`,
    measure: {unit: 'mm', yes: {min: 450, max: 500}, partial: {min: 400, max: 530}},
    dependsOn: {questionKey: 'restrooms.provided', whenNo: 'no'},
  },
  {
    key: 'restrooms.basin',
    text: {
      en: 'Is there a washbasin that a seated person can use?',
      hi: 'क्या ऐसा वॉशबेसिन है जिसे बैठा हुआ व्यक्ति इस्तेमाल कर सके?',
      ml: 'ഇരുന്നുകൊണ്ട് ഉപയോഗിക്കാവുന്ന വാഷ്ബേസിൻ ഉണ്ടോ?',
    },
    criteria: {
      yes: {
        en: 'The rim is 750 to 850 mm high, it is open underneath for knees, and the tap works with a closed fist.',
        hi: 'किनारा 750 से 850 मिमी ऊँचा है, नीचे घुटनों के लिए खाली जगह है, और नल बंद मुट्ठी से चलता है।',
        ml: 'വക്കിന് 750 മുതൽ 850 മി.മീ. വരെ ഉയരം, അടിയിൽ കാൽമുട്ടിന് ഇടം, മുഷ്ടി ചുരുട്ടി തുറക്കാവുന്ന ടാപ്പ് എന്നിവയുണ്ട്.',
      },
      partial: {
        en: 'Two of those three are true.',
        hi: 'इन तीन में से दो बातें सही हैं।',
        ml: 'ഈ മൂന്നിൽ രണ്ടെണ്ണം ശരിയാണ്.',
      },
    },
    fix: {
      en: 'Fit a wall-hung basin with a lever tap, its rim 750 to 850 mm high and 700 mm clear underneath.',
      hi: 'लीवर वाले नल के साथ दीवार पर बेसिन लगाएँ: किनारा 750 से 850 मिमी ऊँचा और नीचे 700 मिमी खाली।',
      ml: 'ലിവർ ടാപ്പുള്ള ബേസിൻ ഭിത്തിയിൽ ഉറപ്പിക്കുക: വക്കിന് 750 മുതൽ 850 മി.മീ. വരെ ഉയരം, അടിയിൽ 700 മി.മീ. ഒഴിവ്.',
    },
    weight: 1,
    needs: ['mobility'],
    featureTags: [],
    articleId: ARTICLE_IDS.restrooms,
    source: `${CHECKLIST}; ${keralaRule(4)}`,
    dependsOn: {questionKey: 'restrooms.provided', whenNo: 'no'},
  },
  {
    key: 'restrooms.floor',
    text: {
      en: 'Does the toilet have a non-slip floor?',
      hi: 'क्या शौचालय का फ़र्श बिना फिसलन वाला है?',
      ml: 'ശുചിമുറിക്ക് വഴുക്കാത്ത തറ ഉണ്ടോ?',
    },
    criteria: {
      yes: {
        en: 'The floor is matt or textured, and no water stands on it.',
        hi: 'फ़र्श बिना चमक का या खुरदरा है और उस पर पानी नहीं रुकता।',
        ml: 'തറ മിനുസമില്ലാത്തതോ പരുപരുത്തതോ ആണ്; വെള്ളം കെട്ടിനിൽക്കുന്നില്ല.',
      },
      partial: {
        en: 'It is textured but has puddles, or glossy but dry.',
        hi: 'फ़र्श खुरदरा है पर पानी रुका है, या चिकना है पर सूखा है।',
        ml: 'പരുപരുത്തതെങ്കിലും വെള്ളക്കെട്ടുണ്ട്, അല്ലെങ്കിൽ മിനുസമുള്ളതെങ്കിലും ഉണങ്ങിയതാണ്.',
      },
    },
    fix: {
      en: 'Mend leaks, clear the drain, and lay non-slip tiles or apply a non-slip coating.',
      hi: 'रिसाव ठीक करें, नाली साफ़ करें, और फिसलन-रोधी टाइलें या परत लगाएँ।',
      ml: 'ചോർച്ച മാറ്റുക, ഓവ് വൃത്തിയാക്കുക, വഴുക്കാത്ത ടൈലോ കോട്ടിങ്ങോ ഇടുക.',
    },
    weight: 1,
    needs: ['mobility', 'vision'],
    featureTags: [],
    articleId: ARTICLE_IDS.restrooms,
    source: CHECKLIST,
    dependsOn: {questionKey: 'restrooms.provided', whenNo: 'no'},
  },
  {
    key: 'restrooms.alarm',
    text: {
      en: 'Is there an alarm in the toilet to call for help?',
      hi: 'क्या शौचालय में मदद बुलाने का अलार्म है?',
      ml: 'ശുചിമുറിയിൽ സഹായം വിളിക്കാൻ അലാറം ഉണ്ടോ?',
    },
    criteria: {
      yes: {
        en: 'A cord or button can be reached from the seat and from the floor, and staff hear it. Test it together with them.',
        hi: 'डोरी या बटन तक सीट से भी और फ़र्श से भी हाथ पहुँचता है, और कर्मचारी उसे सुनते हैं। उनके साथ मिलकर जाँचें।',
        ml: 'ചരടോ ബട്ടണോ സീറ്റിൽനിന്നും തറയിൽനിന്നും കൈയെത്തും; ജീവനക്കാർക്ക് അതു കേൾക്കാം. അവരോടൊപ്പം പരീക്ഷിക്കുക.',
      },
      partial: {
        en: 'It works, but someone lying on the floor could not reach it.',
        hi: 'अलार्म चालू है, पर फ़र्श पर गिरा व्यक्ति उस तक नहीं पहुँच सकता।',
        ml: 'പ്രവർത്തിക്കുന്നുണ്ട്, എന്നാൽ തറയിൽ വീണുകിടക്കുന്നയാൾക്ക് കൈയെത്തില്ല.',
      },
    },
    fix: {
      en: 'Fit a pull cord that hangs almost to the floor and rings where staff sit. Never tie it up.',
      hi: 'लगभग फ़र्श तक लटकती डोरी लगाएँ जिसकी घंटी कर्मचारियों के पास बजे। उसे कभी ऊपर न बाँधें।',
      ml: 'തറയോളം തൂങ്ങുന്ന, ജീവനക്കാർ ഇരിക്കുന്നിടത്ത് മണിയടിക്കുന്ന ചരട് പിടിപ്പിക്കുക. അത് കെട്ടിവയ്ക്കരുത്.',
    },
    weight: 1,
    needs: ['mobility'],
    featureTags: [],
    articleId: ARTICLE_IDS.restrooms,
    source: CHECKLIST,
    dependsOn: {questionKey: 'restrooms.provided', whenNo: 'no'},
  },
];
