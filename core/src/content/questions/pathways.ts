import type {Category} from '../../schemas/questionSet';
import {ARTICLE_IDS} from '../articleIds';
import {EVERYWHERE} from './placeTypes';
import {CHECKLIST, earlierGuidelines, keralaRule} from './sources';

export const pathways: Category = {
  key: 'pathways',
  title: {en: 'Pathways', hi: 'पैदल रास्ते', ml: 'നടപ്പാതകൾ'},
  appliesTo: EVERYWHERE,
  weight: 2,
  questions: [
    {
      key: 'pathways.surface',
      text: {
        en: 'Does the path have a firm, even surface?',
        hi: 'क्या रास्ते की सतह पक्की और एकसार है?',
        ml: 'നടപ്പാതയ്ക്ക് ഉറച്ചതും നിരപ്പായതുമായ പ്രതലം ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'No holes, loose gravel, mud or moss. Use the path from the main gate to the entrance (in a park, the main path), from here on.',
          hi: 'गड्ढे, बजरी, कीचड़ या काई नहीं है। अब से मुख्य गेट से प्रवेश द्वार तक का रास्ता (पार्क में मुख्य रास्ता) जाँचें।',
          ml: 'കുഴിയോ ഇളകിയ ചരലോ ചെളിയോ പായലോ ഇല്ല. ഇനിയങ്ങോട്ട് പ്രധാന ഗേറ്റ് മുതൽ കവാടം വരെയുള്ള വഴി (പാർക്കിൽ പ്രധാന നടപ്പാത) പരിശോധിക്കുക.',
        },
        partial: {
          en: 'A wheelchair can go around the bad patches. If the door opens straight onto the street, choose Not applicable throughout this category.',
          hi: 'व्हीलचेयर खराब हिस्सों से बचकर निकल सकती है। दरवाज़ा सीधे सड़क पर खुलता हो तो इस पूरी श्रेणी में “लागू नहीं” चुनें।',
          ml: 'കേടായ ഭാഗങ്ങൾ ഒഴിവാക്കി വീൽചെയറിന് പോകാം. വാതിൽ നേരെ റോഡിലേക്കാണ് തുറക്കുന്നതെങ്കിൽ ഈ വിഭാഗം മുഴുവൻ “ബാധകമല്ല” തിരഞ്ഞെടുക്കുക.',
        },
      },
      fix: {
        en: 'Fill holes, re-lay loose slabs, scrub off moss, and pave any stretch of gravel or mud.',
        hi: 'गड्ढे भरें, हिलते पत्थर दोबारा बिठाएँ, काई साफ़ करें और बजरी या मिट्टी वाले हिस्से पक्के करें।',
        ml: 'കുഴികൾ അടയ്ക്കുക, ഇളകിയ സ്ലാബുകൾ ഉറപ്പിക്കുക, പായൽ കളയുക, ചരലോ ചെളിയോ ഉള്ള ഭാഗം പാകുക.',
      },
      weight: 3,
      needs: ['mobility', 'vision'],
      featureTags: [],
      articleId: ARTICLE_IDS.pathways,
      source: keralaRule(6),
    },
    {
      key: 'pathways.step_free',
      text: {
        en: 'Is there a way along the path without steps or kerbs?',
        hi: 'क्या पूरा रास्ता सीढ़ी या ऊँचा किनारा चढ़े बिना तय हो सकता है?',
        ml: 'പടിയോ തിട്ടയോ കയറാതെ നടപ്പാത മുഴുവൻ പോകാൻ വഴിയുണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'The path is level, or every step and kerb has a ramp at least 900 mm wide. No slope is steeper than 1:12.',
          hi: 'रास्ता समतल है, या हर सीढ़ी और किनारे पर कम से कम 900 मिमी चौड़ा रैंप है। कोई ढलान 1:12 से तेज़ नहीं है।',
          ml: 'വഴി നിരപ്പാണ്, അല്ലെങ്കിൽ എല്ലാ പടിയിലും തിട്ടയിലും 900 മി.മീ. വീതിയെങ്കിലുമുള്ള റാമ്പുണ്ട്. ഒരിടത്തും ചരിവ് 1:12 കവിയുന്നില്ല.',
        },
        partial: {
          en: 'There is a way without steps, but it is steeper (up to 1:8) or narrower, or has one lip of up to 50 mm.',
          hi: 'बिना सीढ़ी का रास्ता है, पर वह ज़्यादा ढलवाँ (1:8 तक) या सँकरा है, या उसमें 50 मिमी तक का एक उभार है।',
          ml: 'പടിയില്ലാത്ത വഴിയുണ്ട്, എന്നാൽ ചരിവ് കൂടുതലോ (1:8 വരെ) വീതി കുറവോ ആണ്, അല്ലെങ്കിൽ 50 മി.മീ. വരെയുള്ള ഒരു തിട്ടയുണ്ട്.',
        },
      },
      fix: {
        en: 'Build a ramp at each step and kerb, at least 900 mm wide and no steeper than 1:12.',
        hi: 'हर सीढ़ी और किनारे पर कम से कम 900 मिमी चौड़ा रैंप बनाएँ जिसकी ढलान 1:12 से तेज़ न हो।',
        ml: 'ഓരോ പടിയിലും തിട്ടയിലും 900 മി.മീ. വീതിയിലെങ്കിലും, ചരിവ് 1:12 കവിയാതെ റാമ്പ് പണിയുക.',
      },
      weight: 3,
      critical: true,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.pathways,
      source: CHECKLIST,
    },
    {
      key: 'pathways.width',
      text: {
        en: 'Is the path wide enough?',
        hi: 'क्या रास्ता पर्याप्त चौड़ा है?',
        ml: 'നടപ്പാതയ്ക്ക് മതിയായ വീതി ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'At least 1200 mm at the narrowest point, past any poles, pots and parked vehicles.',
          hi: 'सबसे सँकरी जगह पर, खंभे, गमले और खड़ी गाड़ियाँ छोड़कर, कम से कम 1200 मिमी।',
          ml: 'ഏറ്റവും ഇടുങ്ങിയ ഭാഗത്ത്, തൂണും ചെടിച്ചട്ടിയും നിർത്തിയിട്ട വണ്ടിയും ഒഴിച്ച്, 1200 മി.മീ. എങ്കിലും.',
        },
        partial: {
          en: 'At least 900 mm, but under 1200 mm.',
          hi: 'कम से कम 900 मिमी, पर 1200 मिमी से कम।',
          ml: '900 മി.മീ. എങ്കിലും ഉണ്ട്, എന്നാൽ 1200 മി.മീ. തികയില്ല.',
        },
      },
      fix: {
        en: 'Clear or widen the path to 1200 mm, or to 1800 mm where people pass both ways.',
        hi: 'सामान हटाकर या चौड़ा करके रास्ता 1200 मिमी करें; दोनों ओर से आना-जाना हो तो 1800 मिमी।',
        ml: 'തടസ്സം നീക്കിയോ വീതി കൂട്ടിയോ വഴി 1200 മി.മീ. ആക്കുക; ഇരുവശത്തേക്കും ആളുകൾ പോകുന്നിടത്ത് 1800 മി.മീ.',
      },
      weight: 2,
      needs: ['mobility', 'vision'],
      featureTags: [],
      articleId: ARTICLE_IDS.pathways,
      source: CHECKLIST,
      measure: {unit: 'mm', yes: {min: 1200}, partial: {min: 900}},
    },
    {
      key: 'pathways.drains',
      text: {
        en: 'Do the drains on and beside the path have safe covers?',
        hi: 'क्या रास्ते पर और उसके किनारे की नालियों पर सुरक्षित ढक्कन हैं?',
        ml: 'നടപ്പാതയിലെയും അരികിലെയും ഓടകൾക്ക് സുരക്ഷിതമായ മൂടി ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'Every drain is covered. Slots are no wider than 12 mm and run across the way you walk.',
          hi: 'हर नाली ढकी है। जाली की दरारें 12 मिमी से चौड़ी नहीं हैं और चलने की दिशा के आड़े हैं।',
          ml: 'എല്ലാ ഓടയും മൂടിയിട്ടുണ്ട്. വിടവുകൾ 12 മി.മീ. കവിയുന്നില്ല, നടക്കുന്ന ദിശയ്ക്കു കുറുകെയുമാണ്.',
        },
        partial: {
          en: 'All are covered, but slots are wider or run along the path. Choose Not applicable if there are no drains or gratings.',
          hi: 'सब ढकी हैं, पर दरारें ज़्यादा चौड़ी या चलने की दिशा में हैं। नाली या जाली न हो तो “लागू नहीं” चुनें।',
          ml: 'എല്ലാം മൂടിയതാണ്, എന്നാൽ വിടവുകൾ വലുതോ നടക്കുന്ന ദിശയിലോ ആണ്. ഓടയോ ഗ്രില്ലോ ഇല്ലെങ്കിൽ “ബാധകമല്ല” തിരഞ്ഞെടുക്കുക.',
        },
      },
      fix: {
        en: 'Cover open drains level with the path. Use gratings with slots of 12 mm or less, laid across the path.',
        hi: 'खुली नालियाँ रास्ते के बराबर ढकें। 12 मिमी या कम दरार वाली जाली रास्ते के आड़े लगाएँ।',
        ml: 'തുറന്ന ഓടകൾ വഴിയുടെ നിരപ്പിൽ മൂടുക. വിടവ് 12 മി.മീ. കവിയാത്ത ഗ്രില്ലുകൾ വഴിക്കു കുറുകെ ഇടുക.',
      },
      weight: 2,
      needs: ['mobility', 'vision'],
      featureTags: [],
      articleId: ARTICLE_IDS.pathways,
      source: keralaRule(6),
    },
    {
      key: 'pathways.tactile_route',
      text: {
        en: 'Is there tactile paving to guide a blind person along the path?',
        hi: 'क्या दृष्टिबाधित व्यक्ति को राह बताने के लिए रास्ते पर उभरी (टैक्टाइल) टाइलें हैं?',
        ml: 'കാഴ്ചപരിമിതർക്ക് വഴികാട്ടാൻ നടപ്പാതയിൽ ടാക്റ്റൈൽ ടൈലുകൾ ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'Tiles with raised lines run unbroken all the way, with dotted tiles at turns, steps and crossings.',
          hi: 'उभरी लकीरों वाली टाइलें पूरे रास्ते लगातार हैं; मोड़, सीढ़ी और क्रॉसिंग पर बिंदुओं वाली टाइलें हैं।',
          ml: 'പൊന്തിയ വരകളുള്ള ടൈലുകൾ മുറിയാതെ മുഴുനീളത്തിലുണ്ട്; തിരിവിലും പടിയിലും ക്രോസിങ്ങിലും കുത്തുകളുള്ള ടൈലുകളുണ്ട്.',
        },
        partial: {
          en: 'The line has gaps, is blocked or worn, or uses the wrong kind of tile.',
          hi: 'कतार टूटी, रुकी या घिसी हुई है, या गलत तरह की टाइलें लगी हैं।',
          ml: 'നിര മുറിഞ്ഞതോ തടസ്സപ്പെട്ടതോ തേഞ്ഞതോ ആണ്, അല്ലെങ്കിൽ തെറ്റായ തരം ടൈലാണ്.',
        },
      },
      fix: {
        en: 'Lay one unbroken line of guiding tiles from the gate, with dotted tiles at turns and hazards, and keep it clear.',
        hi: 'गेट से लकीरों वाली टाइलों की लगातार कतार बिछाएँ, मोड़ और खतरों पर बिंदुओं वाली टाइलें लगाएँ, और उसे खाली रखें।',
        ml: 'ഗേറ്റ് മുതൽ വരകളുള്ള ടൈലുകൾ മുറിയാതെ പാകുക; തിരിവിലും അപകടസ്ഥാനത്തും കുത്തുകളുള്ളവയും. അതിൽ ഒന്നും വയ്ക്കരുത്.',
      },
      weight: 2,
      needs: ['vision'],
      featureTags: ['tactile_paving'],
      articleId: ARTICLE_IDS.pathways,
      source: `${CHECKLIST}; ${earlierGuidelines('clause 5.1.3')}`,
    },
    {
      key: 'pathways.rest_seats',
      text: {
        en: 'Are there seats to rest on along the path?',
        hi: 'क्या रास्ते में सुस्ताने के लिए बैठने की जगहें हैं?',
        ml: 'നടപ്പാതയിൽ ഇരുന്നു വിശ്രമിക്കാൻ ഇരിപ്പിടങ്ങൾ ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'A seat 450 to 500 mm high, at least every 30 m.',
          hi: 'कम से कम हर 30 मीटर पर 450 से 500 मिमी ऊँची सीट है।',
          ml: 'ഓരോ 30 മീറ്ററിലും 450 മുതൽ 500 മി.മീ. വരെ ഉയരമുള്ള ഇരിപ്പിടമുണ്ട്.',
        },
        partial: {
          en: 'Seats are further apart or at another height. Choose Not applicable if the path is 30 m or shorter.',
          hi: 'सीटें ज़्यादा दूरी पर या किसी और ऊँचाई की हैं। रास्ता 30 मीटर या उससे छोटा हो तो “लागू नहीं” चुनें।',
          ml: 'ഇരിപ്പിടങ്ങൾ കൂടുതൽ അകലത്തിലോ മറ്റൊരു ഉയരത്തിലോ ആണ്. വഴി 30 മീറ്റർ കവിയുന്നില്ലെങ്കിൽ “ബാധകമല്ല” തിരഞ്ഞെടുക്കുക.',
        },
      },
      fix: {
        en: 'Put a bench with a back and armrests beside the path every 30 m, in shade where possible.',
        hi: 'रास्ते के किनारे हर 30 मीटर पर पीठ और हत्थों वाली बेंच रखें, हो सके तो छाया में।',
        ml: 'വഴിയരികിൽ ഓരോ 30 മീറ്ററിലും ചാരും കൈത്താങ്ങുമുള്ള ബെഞ്ച് ഇടുക; കഴിയുമെങ്കിൽ തണലിൽ.',
      },
      weight: 1,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.pathways,
      source: CHECKLIST,
    },
    {
      key: 'pathways.lighting',
      text: {
        en: 'Does the path have working lights?',
        hi: 'क्या रास्ते पर चालू बत्तियाँ हैं?',
        ml: 'നടപ്പാതയിൽ പ്രവർത്തിക്കുന്ന വിളക്കുകൾ ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'Lamps cover the whole path, including each step and ramp. By day, ask for them to be switched on.',
          hi: 'हर सीढ़ी और रैंप समेत पूरे रास्ते पर बत्तियाँ हैं। दिन में उन्हें जलवाकर देखें।',
          ml: 'പടികളും റാമ്പുകളും ഉൾപ്പെടെ വഴി മുഴുവൻ വിളക്കുണ്ട്. പകലാണെങ്കിൽ തെളിയിച്ചു കാണിക്കാൻ പറയുക.',
        },
        partial: {
          en: 'Some stretches have no working lamp. Choose Not applicable if the site is never used after dark.',
          hi: 'कुछ हिस्सों में चालू बत्ती नहीं है। स्थान अँधेरे के बाद कभी इस्तेमाल न होता हो तो “लागू नहीं” चुनें।',
          ml: 'ചില ഭാഗങ്ങളിൽ കത്തുന്ന വിളക്കില്ല. ഇരുട്ടിയശേഷം സ്ഥലം ഉപയോഗിക്കാറേയില്ലെങ്കിൽ “ബാധകമല്ല” തിരഞ്ഞെടുക്കുക.',
        },
      },
      fix: {
        en: 'Replace dead lamps, and add lights at steps, ramps and dark stretches.',
        hi: 'खराब बत्तियाँ बदलें और सीढ़ियों, रैंप व अँधेरे हिस्सों पर बत्तियाँ लगाएँ।',
        ml: 'കേടായ വിളക്കുകൾ മാറ്റുക. പടികളിലും റാമ്പുകളിലും ഇരുണ്ട ഭാഗങ്ങളിലും വിളക്ക് വയ്ക്കുക.',
      },
      weight: 1,
      needs: ['vision', 'mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.pathways,
      source: CHECKLIST,
    },
  ],
};
