import {ARTICLE_IDS} from '../articleIds';
import {ada} from '../questions/sources';
import {INSIDE, restroomFittings} from './restroomFittings';
import {added, kept, revisedCategory, under} from './revise';

const PROVIDED = under('restrooms.provided', 'no');

export const restrooms = revisedCategory('restrooms', {
  spots: {noun: {en: 'toilet', hi: 'शौचालय', ml: 'ശുചിമുറി'}, rule: 'any'},
  questions: [
    kept('restrooms.provided', {
      text: {
        en: 'Is there a toilet here that is meant for wheelchair users?',
        hi: 'क्या यहाँ व्हीलचेयर वालों के लिए बना शौचालय है?',
        ml: 'വീൽചെയർ ഉപയോഗിക്കുന്നവർക്കായുള്ള ശുചിമുറി ഇവിടെ ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'It is built or marked for wheelchair users, and is for any gender.',
          hi: 'वह व्हीलचेयर वालों के लिए बना या चिह्नित है और हर लिंग के लिए है।',
          ml: 'വീൽചെയർ ഉപയോഗിക്കുന്നവർക്കായി പണിതതോ അടയാളപ്പെടുത്തിയതോ ആണ്; ലിംഗഭേദമില്ലാതെ ഉപയോഗിക്കാം.',
        },
        partial: {
          en: 'It is inside the men’s or women’s toilets, so a visitor or helper of another gender cannot go in.',
          hi: 'वह पुरुष या महिला शौचालय के अंदर है, इसलिए दूसरे लिंग का व्यक्ति या सहायक अंदर नहीं जा सकता।',
          ml: 'അത് പുരുഷന്മാരുടെയോ സ്ത്രീകളുടെയോ ശുചിമുറിക്കുള്ളിലാണ്. മറ്റൊരു ലിംഗത്തിലുള്ള സന്ദർശകർക്കോ സഹായിക്കോ കയറാനാകില്ല.',
        },
        no: {
          en: 'There are only ordinary toilets, or no toilet for visitors at all.',
          hi: 'केवल साधारण शौचालय हैं, या आने वालों के लिए कोई शौचालय ही नहीं है।',
          ml: 'സാധാരണ ശുചിമുറികൾ മാത്രമേയുള്ളൂ, അല്ലെങ്കിൽ സന്ദർശകർക്ക് ശുചിമുറിയേയില്ല.',
        },
      },
      always: true,
    }),
    added({
      key: 'restrooms.step_free',
      text: {
        en: 'Is there a way into this toilet without steps?',
        hi: 'क्या इस शौचालय में बिना सीढ़ी के जाने का रास्ता है?',
        ml: 'ഈ ശുചിമുറിയിലേക്ക് പടിയില്ലാതെ കടക്കാൻ വഴിയുണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'The way is level, ramped or by a working lift. No lip is higher than 13 mm.',
          hi: 'रास्ता समतल है, या रैंप या चालू लिफ़्ट से है। कोई दहलीज़ 13 मिमी से ऊँची नहीं है।',
          ml: 'വഴി നിരപ്പാണ്, അല്ലെങ്കിൽ റാമ്പോ പ്രവർത്തിക്കുന്ന ലിഫ്റ്റോ ഉണ്ട്. 13 മി.മീ. കവിയുന്ന തിട്ടയില്ല.',
        },
        partial: {
          en: 'There is one lip of up to 50 mm.',
          hi: '50 मिमी तक की एक दहलीज़ है।',
          ml: '50 മി.മീ. വരെയുള്ള ഒരു തിട്ടയുണ്ട്.',
        },
      },
      fix: {
        en: 'Remove or ramp the step at the toilet, and slope its floor to the drain to keep the water in.',
        hi: 'शौचालय की सीढ़ी हटाएँ या उस पर रैंप बनाएँ, और पानी रोकने के लिए फ़र्श की ढलान नाली की ओर रखें।',
        ml: 'ശുചിമുറിയിലെ പടി നീക്കുകയോ റാമ്പ് വയ്ക്കുകയോ ചെയ്യുക. വെള്ളം പുറത്തുവരാതിരിക്കാൻ തറ ഓവിലേക്ക് ചരിക്കുക.',
      },
      weight: 2,
      critical: true,
      always: true,
      effort: 'works',
      barrier: {
        en: 'Steps to the accessible toilet',
        hi: 'सुगम्य शौचालय तक सीढ़ियाँ',
        ml: 'ഭിന്നശേഷി സൗഹൃദ ശുചിമുറിയിലേക്ക് പടികൾ',
      },
      needs: ['mobility'],
      articleId: ARTICLE_IDS.restrooms,
      source: ada('404.2.5'),
      dependsOn: PROVIDED,
    }),
    added({
      key: 'restrooms.unlocked',
      text: {
        en: 'Is this toilet kept unlocked?',
        hi: 'क्या यह शौचालय बिना ताले के रखा जाता है?',
        ml: 'ഈ ശുചിമുറി പൂട്ടാതെ ഇടാറുണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'You can go in without asking anyone.',
          hi: 'किसी से पूछे बिना अंदर जा सकते हैं।',
          ml: 'ആരോടും ചോദിക്കാതെ അകത്തു കയറാം.',
        },
        partial: {
          en: 'You must ask for the key.',
          hi: 'चाबी माँगनी पड़ती है।',
          ml: 'താക്കോൽ ചോദിക്കണം.',
        },
        no: {
          en: 'Nobody can open it for you today.',
          hi: 'आज कोई भी उसे खोलकर नहीं दे सकता।',
          ml: 'ഇന്ന് ആർക്കും അത് തുറന്നുതരാനാകില്ല.',
        },
      },
      fix: {
        en: 'Leave the accessible toilet unlocked whenever the site is open.',
        hi: 'जब तक स्थान खुला है, सुगम्य शौचालय पर ताला न लगाएँ।',
        ml: 'സ്ഥാപനം തുറന്നിരിക്കുമ്പോഴെല്ലാം ഭിന്നശേഷി സൗഹൃദ ശുചിമുറി പൂട്ടാതെ ഇടുക.',
      },
      weight: 2,
      critical: true,
      always: true,
      effort: 'free',
      barrier: {
        en: 'Accessible toilet kept locked',
        hi: 'सुगम्य शौचालय पर ताला',
        ml: 'ഭിന്നശേഷി സൗഹൃദ ശുചിമുറി പൂട്ടിയിട്ടിരിക്കുന്നു',
      },
      needs: ['mobility'],
      articleId: ARTICLE_IDS.restrooms,
      dependsOn: PROVIDED,
    }),
    added({
      key: 'restrooms.working',
      text: {
        en: 'Is this toilet fit to use today?',
        hi: 'क्या यह शौचालय आज इस्तेमाल के लायक है?',
        ml: 'ഈ ശുചിമുറി ഇന്ന് ഉപയോഗിക്കാവുന്ന നിലയിൽ ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'It flushes, has water, and nothing is stored in it.',
          hi: 'फ़्लश चलता है, पानी है, और अंदर कोई सामान नहीं रखा है।',
          ml: 'ഫ്ലഷ് പ്രവർത്തിക്കുന്നു, വെള്ളമുണ്ട്, ഉള്ളിൽ സാധനങ്ങളൊന്നും വച്ചിട്ടില്ല.',
        },
        partial: {
          en: 'It works, but stored things must be moved first.',
          hi: 'चालू है, पर पहले रखा हुआ सामान हटाना पड़ता है।',
          ml: 'പ്രവർത്തിക്കുന്നുണ്ട്, എന്നാൽ വച്ചിരിക്കുന്ന സാധനങ്ങൾ ആദ്യം മാറ്റണം.',
        },
        no: {
          en: 'It is out of order, or has become a store.',
          hi: 'वह खराब है, या गोदाम बन गया है।',
          ml: 'കേടാണ്, അല്ലെങ്കിൽ സ്റ്റോറാക്കി മാറ്റിയിരിക്കുന്നു.',
        },
      },
      fix: {
        en: 'Take out whatever is stored, mend the flush and water supply, and add this toilet to the daily cleaning round.',
        hi: 'रखा सामान निकालें, फ़्लश और पानी ठीक कराएँ, और इस शौचालय को रोज़ की सफ़ाई में शामिल करें।',
        ml: 'വച്ചിരിക്കുന്ന സാധനങ്ങൾ മാറ്റുക, ഫ്ലഷും വെള്ളവും ശരിയാക്കുക, ദിവസേനയുള്ള വൃത്തിയാക്കലിൽ ഈ ശുചിമുറിയും ചേർക്കുക.',
      },
      weight: 2,
      critical: true,
      always: true,
      effort: 'repair',
      barrier: {
        en: 'Accessible toilet out of use',
        hi: 'सुगम्य शौचालय इस्तेमाल लायक नहीं',
        ml: 'ഭിന്നശേഷി സൗഹൃദ ശുചിമുറി ഉപയോഗയോഗ്യമല്ല',
      },
      needs: ['mobility'],
      articleId: ARTICLE_IDS.restrooms,
      dependsOn: INSIDE,
    }),
    kept('restrooms.door_width', {
      critical: true,
      always: true,
      barrier: {
        en: 'Toilet door too narrow for a wheelchair',
        hi: 'शौचालय का दरवाज़ा व्हीलचेयर के लिए बहुत संकरा',
        ml: 'ശുചിമുറിയുടെ വാതിലിന് വീൽചെയർ കടക്കാൻ വീതിയില്ല',
      },
      dependsOn: INSIDE,
    }),
    kept('restrooms.turning_space', {dependsOn: INSIDE}),
    ...restroomFittings,
  ],
});
