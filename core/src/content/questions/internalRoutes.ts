import type {Category} from '../../schemas/questionSet';
import {ARTICLE_IDS} from '../articleIds';
import {BUILDINGS} from './placeTypes';
import {ada, CHECKLIST} from './sources';

export const internalRoutes: Category = {
  key: 'internal_routes',
  title: {en: 'Internal routes', hi: 'अंदर के रास्ते', ml: 'അകത്തെ വഴികൾ'},
  appliesTo: BUILDINGS,
  weight: 2,
  questions: [
    {
      key: 'internal_routes.step_free',
      text: {
        en: 'Is there a step-free way to every public room on the entrance floor?',
        hi: 'क्या प्रवेश वाली मंज़िल के हर सार्वजनिक कमरे तक बिना सीढ़ी का रास्ता है?',
        ml: 'കവാടമുള്ള നിലയിലെ എല്ലാ പൊതുമുറികളിലേക്കും പടിയില്ലാത്ത വഴി ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'Once you are inside, the floor is level or ramped, and no door sill is higher than 13 mm.',
          hi: 'अंदर आने के बाद फ़र्श समतल या रैंप वाला है, और कोई दहलीज़ 13 मिमी से ऊँची नहीं है।',
          ml: 'അകത്തു കടന്നാൽ തറ നിരപ്പാണ്, അല്ലെങ്കിൽ റാമ്പുണ്ട്. ഒരു വാതിൽപ്പടിയും 13 മി.മീ. കവിയുന്നില്ല.',
        },
        partial: {
          en: 'The room that most visitors need on this floor is step-free, but some others are not.',
          hi: 'इस मंज़िल पर जिस कमरे में ज़्यादातर लोग जाते हैं वहाँ तक सीढ़ी नहीं है, पर कुछ दूसरे कमरों तक है।',
          ml: 'ഈ നിലയിൽ മിക്കവർക്കും പോകേണ്ട മുറിയിലേക്ക് പടിയില്ല, എന്നാൽ മറ്റു ചിലതിലേക്ക് ഉണ്ട്.',
        },
      },
      fix: {
        en: 'Remove or bevel door sills and ramp any single steps, starting with the busiest rooms.',
        hi: 'दहलीज़ें हटाएँ या ढलवाँ करें और इक्का-दुक्का सीढ़ियों पर रैंप बनाएँ, सबसे व्यस्त कमरों से शुरू करके।',
        ml: 'വാതിൽപ്പടികൾ നീക്കുകയോ ചരിക്കുകയോ ചെയ്യുക; ഒറ്റപ്പടികളിൽ റാമ്പ് വയ്ക്കുക. തിരക്കേറിയ മുറികളിൽനിന്ന് തുടങ്ങുക.',
      },
      weight: 3,
      critical: true,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.internalRoutes,
      source: ada('404.2.5'),
    },
    {
      key: 'internal_routes.corridor_width',
      text: {
        en: 'Are the corridors and aisles wide enough?',
        hi: 'क्या गलियारे पर्याप्त चौड़े हैं?',
        ml: 'ഇടനാഴികൾക്ക് മതിയായ വീതി ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'At least 1200 mm at the narrowest point between the entrance and the room most visitors need, past any furniture.',
          hi: 'प्रवेश से उस कमरे तक जहाँ ज़्यादातर लोग जाते हैं, सबसे सँकरी जगह पर फ़र्नीचर छोड़कर कम से कम 1200 मिमी।',
          ml: 'കവാടം മുതൽ മിക്കവർക്കും പോകേണ്ട മുറി വരെ, ഏറ്റവും ഇടുങ്ങിയ ഭാഗത്ത് ഫർണിച്ചർ ഒഴിച്ച് 1200 മി.മീ. എങ്കിലും.',
        },
        partial: {
          en: 'At least 900 mm, but under 1200 mm.',
          hi: 'कम से कम 900 मिमी, पर 1200 मिमी से कम।',
          ml: '900 മി.മീ. എങ്കിലും ഉണ്ട്, എന്നാൽ 1200 മി.മീ. തികയില്ല.',
        },
      },
      fix: {
        en: 'Move cupboards, benches and boxes to leave a clear way 1200 mm wide.',
        hi: 'अलमारियाँ, बेंच और डिब्बे हटाकर 1200 मिमी चौड़ा खाली रास्ता छोड़ें।',
        ml: 'അലമാരകളും ബെഞ്ചുകളും പെട്ടികളും മാറ്റി 1200 മി.മീ. വീതിയിൽ വഴി ഒഴിച്ചിടുക.',
      },
      weight: 2,
      needs: ['mobility', 'vision'],
      featureTags: [],
      articleId: ARTICLE_IDS.internalRoutes,
      source: CHECKLIST,
      measure: {unit: 'mm', yes: {min: 1200}, partial: {min: 900}},
    },
    {
      key: 'internal_routes.door_width',
      text: {
        en: 'Are the inside doors wide enough for a wheelchair?',
        hi: 'क्या अंदर के दरवाज़े व्हीलचेयर के लिए पर्याप्त चौड़े हैं?',
        ml: 'അകത്തെ വാതിലുകൾക്ക് വീൽചെയർ കടക്കാനുള്ള വീതി ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'At least 900 mm clear at the narrowest door on the way into the room most visitors need.',
          hi: 'जिस कमरे में ज़्यादातर लोग जाते हैं, उसके अंदर तक के सबसे सँकरे दरवाज़े में कम से कम 900 मिमी खाली जगह।',
          ml: 'മിക്കവർക്കും പോകേണ്ട മുറിക്കകത്തേക്കുള്ള വഴിയിലെ ഏറ്റവും ഇടുങ്ങിയ വാതിലിന് 900 മി.മീ. വീതിയെങ്കിലും.',
        },
        partial: {
          en: 'At least 750 mm, but under 900 mm. Choose Not applicable if visitors pass no inside door.',
          hi: 'कम से कम 750 मिमी, पर 900 मिमी से कम। अंदर कोई दरवाज़ा पार न करना पड़े तो “लागू नहीं” चुनें।',
          ml: '750 മി.മീ. എങ്കിലും ഉണ്ട്, എന്നാൽ 900 മി.മീ. തികയില്ല. അകത്ത് വാതിലൊന്നും കടക്കേണ്ടെങ്കിൽ “ബാധകമല്ല” തിരഞ്ഞെടുക്കുക.',
        },
      },
      fix: {
        en: 'Give doors to public rooms a clear opening of 900 mm, and move whatever stops them opening fully.',
        hi: 'सार्वजनिक कमरों के दरवाज़ों में 900 मिमी खाली जगह दें और उन्हें पूरा खुलने से रोकने वाला सामान हटाएँ।',
        ml: 'പൊതുമുറികളുടെ വാതിലുകൾക്ക് 900 മി.മീ. വീതി നൽകുക. മുഴുവനായി തുറക്കാൻ തടസ്സമായവ മാറ്റുക.',
      },
      weight: 2,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.internalRoutes,
      measure: {unit: 'mm', yes: {min: 900}, partial: {min: 750}, guide: 'door_width'},
    },
    {
      key: 'internal_routes.head_clearance',
      text: {
        en: 'Is there room to walk without hitting your head or shoulders?',
        hi: 'क्या सिर या कंधा टकराए बिना चलने की जगह है?',
        ml: 'തലയോ തോളോ മുട്ടാതെ നടക്കാൻ ഇടം ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'Nothing hangs lower than 2200 mm or juts more than 100 mm from a wall, unless a cane would find it at floor level. Leave out door frames.',
          hi: 'कोई चीज़ 2200 मिमी से नीचे नहीं लटकती और दीवार से 100 मिमी से ज़्यादा बाहर नहीं है, सिवाय उसके जिसे छड़ी फ़र्श पर पहचान ले। चौखटें न गिनें।',
          ml: '2200 മി.മീ. ഉയരത്തിനു താഴെ തൂങ്ങുന്നതോ ഭിത്തിയിൽനിന്ന് 100 മി.മീ. കവിഞ്ഞ് തള്ളിനിൽക്കുന്നതോ ഒന്നുമില്ല; വടികൊണ്ട് തറയിൽ തിരിച്ചറിയാവുന്നവ ആകാം. കട്ടിളകൾ കണക്കാക്കേണ്ട.',
        },
        partial: {
          en: 'There are one or two such hazards in the public corridors.',
          hi: 'सार्वजनिक गलियारों में ऐसे एक या दो खतरे हैं।',
          ml: 'പൊതു ഇടനാഴികളിൽ ഇത്തരം ഒന്നോ രണ്ടോ അപകടങ്ങളുണ്ട്.',
        },
      },
      fix: {
        en: 'Raise low signs, move wall boxes, and put a rail or planter under open stairs and anything else that juts out.',
        hi: 'नीचे लटके बोर्ड ऊँचे करें, दीवार के बक्से हटाएँ, और खुली सीढ़ियों व बाहर निकली चीज़ों के नीचे रेलिंग या गमला रखें।',
        ml: 'താഴ്ന്ന ബോർഡുകൾ ഉയർത്തുക, ഭിത്തിയിലെ പെട്ടികൾ മാറ്റുക. തുറന്ന കോണിയുടെയും തള്ളിനിൽക്കുന്നവയുടെയും അടിയിൽ വേലിയോ ചെടിച്ചട്ടിയോ വയ്ക്കുക.',
      },
      weight: 2,
      needs: ['vision'],
      featureTags: [],
      articleId: ARTICLE_IDS.internalRoutes,
      source: `${CHECKLIST}; ${ada('307.2')}`,
    },
    {
      key: 'internal_routes.stair_handrails',
      text: {
        en: 'Do the stairs have handrails?',
        hi: 'क्या सीढ़ियों पर रेलिंग है?',
        ml: 'കോണിപ്പടികൾക്ക് കൈവരികൾ ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'Firm rails run the whole way on both sides, 760 to 900 mm above the step edges. With several staircases, use the busiest.',
          hi: 'दोनों ओर पूरी लंबाई में मज़बूत रेलिंग है, पायदान के किनारे से 760 से 900 मिमी ऊपर। कई ज़ीने हों तो सबसे व्यस्त जाँचें।',
          ml: 'ഇരുവശത്തും മുഴുനീളത്തിൽ ഉറപ്പുള്ള കൈവരിയുണ്ട്, പടിയുടെ വക്കിൽനിന്ന് 760 മുതൽ 900 മി.മീ. വരെ ഉയരത്തിൽ. പല കോണികളുണ്ടെങ്കിൽ തിരക്കേറിയത് പരിശോധിക്കുക.',
        },
        partial: {
          en: 'Rails are on one side only, stop short, or are at another height. Choose Not applicable if visitors use no stairs.',
          hi: 'रेलिंग एक ही ओर है, अधूरी है, या किसी और ऊँचाई पर है। आने वालों के लिए सीढ़ियाँ न हों तो “लागू नहीं” चुनें।',
          ml: 'കൈവരി ഒരു വശത്തു മാത്രമാണ്, മുഴുനീളത്തിലില്ല, അല്ലെങ്കിൽ മറ്റൊരു ഉയരത്തിലാണ്. സന്ദർശകർക്ക് പടികളില്ലെങ്കിൽ “ബാധകമല്ല” തിരഞ്ഞെടുക്കുക.',
        },
      },
      fix: {
        en: 'Fit round rails on both sides at 760 mm and 900 mm, running 300 mm past the first and last step.',
        hi: 'दोनों ओर 760 मिमी और 900 मिमी पर गोल रेलिंग लगाएँ, जो पहले और आखिरी पायदान से 300 मिमी आगे तक जाए।',
        ml: 'ഇരുവശത്തും 760 മി.മീ., 900 മി.മീ. ഉയരങ്ങളിൽ ഉരുണ്ട കൈവരി പിടിപ്പിക്കുക. ആദ്യത്തെയും അവസാനത്തെയും പടി കഴിഞ്ഞ് 300 മി.മീ. നീട്ടുക.',
      },
      weight: 2,
      needs: ['mobility', 'vision'],
      featureTags: ['handrail'],
      articleId: ARTICLE_IDS.internalRoutes,
      source: CHECKLIST,
    },
    {
      key: 'internal_routes.step_edges',
      text: {
        en: 'Do the step edges have a strip that is easy to see?',
        hi: 'क्या पायदानों के किनारों पर साफ़ दिखने वाली पट्टी है?',
        ml: 'പടികളുടെ വക്കിൽ തെളിഞ്ഞുകാണുന്ന വര ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'Every step of the busiest staircase has an edge strip that is much lighter or darker than the step.',
          hi: 'सबसे व्यस्त ज़ीने के हर पायदान के किनारे पर उससे काफ़ी हल्के या गहरे रंग की पट्टी है।',
          ml: 'തിരക്കേറിയ കോണിയിലെ എല്ലാ പടിയുടെയും വക്കിൽ, പടിയേക്കാൾ നന്നേ ഇളം നിറത്തിലോ കടും നിറത്തിലോ വരയുണ്ട്.',
        },
        partial: {
          en: 'Strips are faint, worn or on some steps only. Choose Not applicable if visitors use no stairs.',
          hi: 'पट्टियाँ फीकी, घिसी या कुछ ही पायदानों पर हैं। आने वालों के लिए सीढ़ियाँ न हों तो “लागू नहीं” चुनें।',
          ml: 'വരകൾ മങ്ങിയതോ തേഞ്ഞതോ ചില പടികളിൽ മാത്രമോ ആണ്. സന്ദർശകർക്ക് പടികളില്ലെങ്കിൽ “ബാധകമല്ല” തിരഞ്ഞെടുക്കുക.',
        },
      },
      fix: {
        en: 'Put a contrasting non-slip strip on each step edge, and dotted warning tiles at both ends of each flight.',
        hi: 'हर पायदान के किनारे अलग रंग की फिसलन-रोधी पट्टी और ज़ीने के दोनों सिरों पर बिंदुओं वाली टाइलें लगाएँ।',
        ml: 'ഓരോ പടിയുടെയും വക്കിൽ എടുത്തുകാണുന്ന നിറത്തിൽ വഴുക്കാത്ത സ്ട്രിപ്പ് ഒട്ടിക്കുക. കോണിയുടെ രണ്ടറ്റത്തും കുത്തുകളുള്ള ടൈലുകൾ പാകുക.',
      },
      weight: 1,
      needs: ['vision'],
      featureTags: [],
      articleId: ARTICLE_IDS.internalRoutes,
      source: CHECKLIST,
    },
  ],
};
