import {ARTICLE_IDS} from '../articleIds';
import {keralaRule} from '../questions/sources';
import {SLOPE} from './phrases';
import {added, kept, revisedCategory} from './revise';

const NO_PATH = {
  en: 'There is no path: the door opens straight onto the street.',
  hi: 'कोई रास्ता नहीं है: दरवाज़ा सीधे सड़क पर खुलता है।',
  ml: 'നടപ്പാതയില്ല: വാതിൽ നേരെ റോഡിലേക്കാണ് തുറക്കുന്നത്.',
};

export const pathways = revisedCategory('pathways', {
  spots: {noun: {en: 'path', hi: 'रास्ता', ml: 'നടപ്പാത'}, rule: 'all'},
  questions: [
    kept('pathways.step_free', {
      criteria: {
        yes: {
          en: 'The path is level, or every step and kerb has a ramp at least 900 mm wide.',
          hi: 'रास्ता समतल है, या हर सीढ़ी और किनारे पर कम से कम 900 मिमी चौड़ा रैंप है।',
          ml: 'വഴി നിരപ്പാണ്, അല്ലെങ്കിൽ എല്ലാ പടിയിലും തിട്ടയിലും 900 മി.മീ. വീതിയെങ്കിലുമുള്ള റാമ്പുണ്ട്.',
        },
        partial: {
          en: 'A wheelchair passes with help, over one lip of up to 50 mm or a narrower ramp.',
          hi: 'व्हीलचेयर मदद से निकल जाती है: 50 मिमी तक का एक उभार या सँकरा रैंप है।',
          ml: 'സഹായമുണ്ടെങ്കിൽ വീൽചെയർ കടക്കും: 50 മി.മീ. വരെയുള്ള ഒരു തിട്ടയോ വീതി കുറഞ്ഞ റാമ്പോ ഉണ്ട്.',
        },
        na: NO_PATH,
      },
      barrier: {
        en: 'Steps block a path',
        hi: 'एक रास्ते में सीढ़ियों की रुकावट',
        ml: 'ഒരു നടപ്പാതയിൽ പടികൾ തടസ്സമാണ്',
      },
    }),
    added({
      key: 'pathways.slope',
      text: {
        en: 'Are the slopes on the path gentle?',
        hi: 'क्या रास्ते की ढलानें हल्की हैं?',
        ml: 'നടപ്പാതയിലെ കയറ്റങ്ങൾക്ക് അനായാസം കയറാവുന്ന ചരിവ് ഉണ്ടോ?',
      },
      criteria: {
        ...SLOPE.criteria,
        na: {
          en: 'There is no slope or ramp to climb.',
          hi: 'चढ़ने के लिए कोई ढलान या रैंप नहीं है।',
          ml: 'കയറാൻ ചരിവോ റാമ്പോ ഇല്ല.',
        },
      },
      fix: {
        en: 'Regrade steep stretches and kerb ramps to 1:12 or gentler, or lay a longer way round.',
        hi: 'तेज़ ढलानों और किनारे के रैंप को 1:12 या उससे हल्का करें, या घूमकर जाने वाला लंबा रास्ता बनाएँ।',
        ml: 'കുത്തനെയുള്ള ഭാഗങ്ങളുടെയും തിട്ടയിലെ റാമ്പുകളുടെയും ചരിവ് 1:12 കവിയാതെയാക്കുക, അല്ലെങ്കിൽ ചുറ്റിപ്പോകുന്ന നീണ്ട വഴി പണിയുക.',
      },
      measure: SLOPE.measure,
      weight: 2,
      critical: true,
      hazard: true,
      effort: 'works',
      barrier: {
        en: 'A path is too steep for a wheelchair',
        hi: 'एक रास्ता व्हीलचेयर के लिए बहुत ढलवाँ',
        ml: 'ഒരു നടപ്പാത വീൽചെയറിന് കയറാനാകാത്തത്ര കുത്തനെ',
      },
      needs: ['mobility'],
      articleId: ARTICLE_IDS.pathways,
      source: keralaRule(3),
    }),
    kept('pathways.width', {
      criteria: {na: NO_PATH},
      critical: true,
      barrier: {
        en: 'A path is too narrow for a wheelchair',
        hi: 'एक रास्ता व्हीलचेयर के लिए बहुत संकरा',
        ml: 'ഒരു നടപ്പാതയ്ക്ക് വീൽചെയർ കടക്കാൻ വീതിയില്ല',
      },
      needs: ['mobility'],
    }),
    kept('pathways.surface', {
      criteria: {
        yes: {
          en: 'No holes, loose gravel, mud or moss.',
          hi: 'गड्ढे, बजरी, कीचड़ या काई नहीं है।',
          ml: 'കുഴിയോ ഇളകിയ ചരലോ ചെളിയോ പായലോ ഇല്ല.',
        },
        partial: {
          en: 'A wheelchair can go around the bad patches.',
          hi: 'व्हीलचेयर खराब हिस्सों से बचकर निकल सकती है।',
          ml: 'കേടായ ഭാഗങ്ങൾ ഒഴിവാക്കി വീൽചെയറിന് പോകാം.',
        },
        na: NO_PATH,
      },
      hazard: true,
    }),
    kept('pathways.drains', {
      criteria: {
        partial: {
          en: 'All are covered, but a cane or wheel could catch in the slots.',
          hi: 'सब ढकी हैं, पर दरारों में छड़ी या पहिया फँस सकता है।',
          ml: 'എല്ലാം മൂടിയതാണ്, എന്നാൽ വിടവുകളിൽ വടിയോ ചക്രമോ കുടുങ്ങാം.',
        },
        no: {
          en: 'A person could step or roll into an open drain.',
          hi: 'खुली नाली में किसी का पैर या पहिया जा सकता है।',
          ml: 'തുറന്ന ഓടയിലേക്ക് കാലോ ചക്രമോ വീഴാം.',
        },
        na: {
          en: 'There are no drains or gratings.',
          hi: 'कोई नाली या जाली नहीं है।',
          ml: 'ഓടയോ ഗ്രില്ലോ ഇല്ല.',
        },
      },
      critical: true,
      barrier: {
        en: 'An open drain by a path',
        hi: 'रास्ते के पास खुली नाली',
        ml: 'നടപ്പാതയ്ക്കരികിൽ തുറന്ന ഓട',
      },
    }),
    kept('pathways.tactile_route', {criteria: {na: NO_PATH}}),
    kept('pathways.rest_seats', {
      criteria: {
        partial: {
          en: 'Seats are further apart or at another height.',
          hi: 'सीटें ज़्यादा दूरी पर या किसी और ऊँचाई की हैं।',
          ml: 'ഇരിപ്പിടങ്ങൾ കൂടുതൽ അകലത്തിലോ മറ്റൊരു ഉയരത്തിലോ ആണ്.',
        },
        na: {
          en: 'The path is 30 m or shorter.',
          hi: 'रास्ता 30 मीटर या उससे छोटा है।',
          ml: 'വഴി 30 മീറ്റർ കവിയുന്നില്ല.',
        },
      },
    }),
    kept('pathways.lighting', {
      criteria: {
        partial: {
          en: 'Some stretches have no working lamp.',
          hi: 'कुछ हिस्सों में चालू बत्ती नहीं है।',
          ml: 'ചില ഭാഗങ്ങളിൽ കത്തുന്ന വിളക്കില്ല.',
        },
        na: {
          en: 'There is no path, or it is never used after dark.',
          hi: 'रास्ता नहीं है, या अँधेरे के बाद कभी इस्तेमाल नहीं होता।',
          ml: 'നടപ്പാതയില്ല, അല്ലെങ്കിൽ ഇരുട്ടിയശേഷം ഉപയോഗിക്കാറേയില്ല.',
        },
      },
    }),
  ],
});
