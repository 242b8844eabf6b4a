import type {Category} from '../../schemas/questionSet';
import {ARTICLE_IDS} from '../articleIds';
import {EVERYWHERE} from './placeTypes';
import {ada, CHECKLIST, keralaRule} from './sources';

export const entrances: Category = {
  key: 'entrances',
  title: {en: 'Entrances', hi: 'प्रवेश द्वार', ml: 'പ്രവേശന കവാടങ്ങൾ'},
  appliesTo: EVERYWHERE,
  weight: 3,
  questions: [
    {
      key: 'entrances.step_free',
      text: {
        en: 'Is there a way in through the main entrance without steps?',
        hi: 'क्या मुख्य प्रवेश द्वार से बिना सीढ़ी के अंदर जाने का रास्ता है?',
        ml: 'പ്രധാന കവാടത്തിലൂടെ പടികളില്ലാതെ അകത്തു കടക്കാൻ വഴിയുണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'The way in is level, or has a fixed ramp or working lift. No lip is higher than 13 mm.',
          hi: 'रास्ता समतल है, या उसमें पक्का रैंप या चालू लिफ़्ट है। कोई दहलीज़ 13 मिमी से ऊँची नहीं है।',
          ml: 'വഴി നിരപ്പാണ്, അല്ലെങ്കിൽ സ്ഥിരം റാമ്പോ പ്രവർത്തിക്കുന്ന ലിഫ്റ്റോ ഉണ്ട്. 13 മി.മീ. കവിയുന്ന തിട്ടയില്ല.',
        },
        partial: {
          en: 'Only another open entrance is step-free, or there is a portable ramp or one lip of up to 50 mm. Choose No if the only ramp is steeper than 1:8.',
          hi: 'केवल कोई दूसरा खुला द्वार बिना सीढ़ी का है, या उठाकर रखने वाला रैंप है, या 50 मिमी तक की एक दहलीज़ है। अकेला रैंप 1:8 से तेज़ ढलान का हो तो “नहीं” चुनें।',
          ml: 'തുറന്നിട്ട മറ്റൊരു കവാടത്തിൽ മാത്രമേ പടിയില്ലാതുള്ളൂ, അല്ലെങ്കിൽ എടുത്തുവയ്ക്കുന്ന റാമ്പോ 50 മി.മീ. വരെയുള്ള ഒരു തിട്ടയോ ഉണ്ട്. ആകെയുള്ള റാമ്പിന്റെ ചരിവ് 1:8 കവിയുന്നെങ്കിൽ “ഇല്ല” തിരഞ്ഞെടുക്കുക.',
        },
      },
      fix: {
        en: 'Make the main entrance step-free: level or bevel any lip, and build a ramp past any steps.',
        hi: 'मुख्य द्वार को सीढ़ी-रहित बनाएँ: दहलीज़ को समतल या ढलवाँ करें और सीढ़ियों के साथ रैंप बनाएँ।',
        ml: 'പ്രധാന കവാടം പടിയില്ലാത്തതാക്കുക: തിട്ടകൾ നിരപ്പാക്കുകയോ ചരിക്കുകയോ ചെയ്യുക, പടികൾക്കരികിൽ റാമ്പ് പണിയുക.',
      },
      weight: 3,
      critical: true,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.entrances,
      source: `${keralaRule(1)}; ${ada('404.2.5')}`,
    },
    {
      key: 'entrances.ramp',
      text: {
        en: 'Is there a ramp where the entrance is above or below ground level?',
        hi: 'जहाँ प्रवेश द्वार ज़मीन से ऊँचा या नीचा है, क्या वहाँ रैंप है?',
        ml: 'കവാടം തറനിരപ്പിൽനിന്ന് ഉയർന്നോ താഴ്ന്നോ ആണെങ്കിൽ അവിടെ റാമ്പ് ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'A fixed ramp goes past all the steps. With several entrances, use the one a wheelchair user would take, from here on.',
          hi: 'पक्का रैंप सारी सीढ़ियाँ पार कराता है। कई द्वार हों तो अब से वही जाँचें जिससे व्हीलचेयर वाला व्यक्ति जाएगा।',
          ml: 'എല്ലാ പടികളും കടക്കാൻ സ്ഥിരം റാമ്പുണ്ട്. പല കവാടങ്ങളുണ്ടെങ്കിൽ ഇനിയങ്ങോട്ട് വീൽചെയറിൽ വരുന്നയാൾ ഉപയോഗിക്കുന്നത് പരിശോധിക്കുക.',
        },
        partial: {
          en: 'The ramp is portable, blocked, or leaves a step. Choose Not applicable if the entrance is level or has a working lift.',
          hi: 'रैंप उठाकर रखने वाला है, उस पर रुकावट है, या एक सीढ़ी बच जाती है। द्वार समतल हो या चालू लिफ़्ट हो तो “लागू नहीं” चुनें।',
          ml: 'റാമ്പ് എടുത്തുവയ്ക്കുന്നതാണ്, തടസ്സപ്പെട്ടതാണ്, അല്ലെങ്കിൽ ഒരു പടി ബാക്കിയുണ്ട്. കവാടം നിരപ്പിലാണെങ്കിലോ പ്രവർത്തിക്കുന്ന ലിഫ്റ്റുണ്ടെങ്കിലോ “ബാധകമല്ല” തിരഞ്ഞെടുക്കുക.',
        },
      },
      fix: {
        en: 'Build a non-slip ramp 1200 mm wide and no steeper than 1:12, with handrails, and keep it clear.',
        hi: 'रेलिंग वाला, बिना फिसलन का, 1200 मिमी चौड़ा रैंप बनाएँ जिसकी ढलान 1:12 से तेज़ न हो, और उसे खाली रखें।',
        ml: '1200 മി.മീ. വീതിയിൽ, ചരിവ് 1:12 കവിയാതെ, കൈവരിയുള്ളതും വഴുക്കാത്തതുമായ റാമ്പ് പണിയുക. അത് ഒഴിച്ചിടുക.',
      },
      weight: 2,
      needs: ['mobility'],
      featureTags: ['ramp'],
      articleId: ARTICLE_IDS.ramps,
      source: keralaRule(3),
    },
    {
      key: 'entrances.ramp_handrails',
      text: {
        en: 'Does the ramp have handrails?',
        hi: 'क्या रैंप पर रेलिंग है?',
        ml: 'റാമ്പിന് കൈവരികൾ ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'Firm rails run the whole length on both sides, 760 to 900 mm above the ramp.',
          hi: 'दोनों ओर पूरी लंबाई में मज़बूत रेलिंग है, रैंप से 760 से 900 मिमी ऊपर।',
          ml: 'ഇരുവശത്തും മുഴുനീളത്തിൽ ഉറപ്പുള്ള കൈവരിയുണ്ട്, റാമ്പിൽനിന്ന് 760 മുതൽ 900 മി.മീ. വരെ ഉയരത്തിൽ.',
        },
        partial: {
          en: 'Rails are on one side only, stop short, or are at another height.',
          hi: 'रेलिंग एक ही ओर है, अधूरी है, या किसी और ऊँचाई पर है।',
          ml: 'കൈവരി ഒരു വശത്തു മാത്രമാണ്, മുഴുനീളത്തിലില്ല, അല്ലെങ്കിൽ മറ്റൊരു ഉയരത്തിലാണ്.',
        },
      },
      fix: {
        en: 'Fit round rails along both sides of the ramp, at 760 mm and 900 mm.',
        hi: 'रैंप के दोनों ओर 760 मिमी और 900 मिमी पर गोल रेलिंग लगाएँ।',
        ml: 'റാമ്പിന്റെ ഇരുവശത്തും 760 മി.മീ., 900 മി.മീ. ഉയരങ്ങളിൽ ഉരുണ്ട കൈവരി പിടിപ്പിക്കുക.',
      },
      weight: 2,
      needs: ['mobility', 'vision'],
      featureTags: ['handrail'],
      articleId: ARTICLE_IDS.ramps,
      source: CHECKLIST,
      dependsOn: {questionKey: 'entrances.ramp', whenNo: 'no'},
    },
    {
      key: 'entrances.ramp_slope',
      text: {
        en: 'Does the ramp have a gentle slope?',
        hi: 'क्या रैंप की ढलान हल्की है?',
        ml: 'റാമ്പിന് അനായാസം കയറാവുന്ന ചരിവ് ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: '1:12 or gentler on the steepest stretch: the level length is at least 12 times the rise.',
          hi: 'सबसे तेज़ हिस्से पर 1:12 या उससे हल्की: समतल लंबाई ऊँचाई की कम से कम 12 गुना है।',
          ml: 'ഏറ്റവും കുത്തനെയുള്ള ഭാഗത്തും ചരിവ് 1:12 കവിയുന്നില്ല: തിരശ്ചീന നീളം ഉയരത്തിന്റെ 12 മടങ്ങെങ്കിലും ഉണ്ട്.',
        },
        partial: {
          en: 'Steeper than 1:12, but no steeper than 1:10.',
          hi: '1:12 से तेज़, पर 1:10 से तेज़ नहीं।',
          ml: 'ചരിവ് 1:12 കവിയുന്നു, എന്നാൽ 1:10 കവിയുന്നില്ല.',
        },
      },
      fix: {
        en: 'Build the ramp with at least 1200 mm of length for every 100 mm of rise.',
        hi: 'रैंप ऐसा बनाएँ कि हर 100 मिमी ऊँचाई के लिए कम से कम 1200 मिमी लंबाई हो।',
        ml: 'ഓരോ 100 മി.മീ. ഉയരത്തിനും 1200 മി.മീ. നീളമെങ്കിലും കിട്ടുംവിധം റാമ്പ് പണിയുക.',
      },
      weight: 3,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.ramps,
      source: keralaRule(3),
      measure: {unit: 'slope', yes: {min: 12}, partial: {min: 10}, guide: 'ramp_slope'},
      dependsOn: {questionKey: 'entrances.ramp', whenNo: 'no'},
    },
    {
      key: 'entrances.ramp_width',
      text: {
        en: 'Is the ramp wide enough?',
        hi: 'क्या रैंप पर्याप्त चौड़ा है?',
        ml: 'റാമ്പിന് മതിയായ വീതി ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'At least 1200 mm between the rails or edges, at the narrowest point.',
          hi: 'सबसे सँकरी जगह पर रेलिंग या किनारों के बीच कम से कम 1200 मिमी।',
          ml: 'ഏറ്റവും ഇടുങ്ങിയ ഭാഗത്ത് കൈവരികൾക്കോ അരികുകൾക്കോ ഇടയിൽ 1200 മി.മീ. എങ്കിലും.',
        },
        partial: {
          en: 'At least 900 mm, but under 1200 mm.',
          hi: 'कम से कम 900 मिमी, पर 1200 मिमी से कम।',
          ml: '900 മി.മീ. എങ്കിലും ഉണ്ട്, എന്നാൽ 1200 മി.മീ. തികയില്ല.',
        },
      },
      fix: {
        en: 'Give the ramp a clear width of at least 1200 mm between the rails.',
        hi: 'रैंप पर रेलिंग के बीच कम से कम 1200 मिमी खाली चौड़ाई दें।',
        ml: 'റാമ്പിൽ കൈവരികൾക്കിടയിൽ 1200 മി.മീ. വീതിയെങ്കിലും ഉറപ്പാക്കുക.',
      },
      weight: 1,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.ramps,
      source: keralaRule(3),
      measure: {unit: 'mm', yes: {min: 1200}, partial: {min: 900}},
      dependsOn: {questionKey: 'entrances.ramp', whenNo: 'no'},
    },
    {
      key: 'entrances.ramp_landings',
      text: {
        en: 'Does the ramp have level landings?',
        hi: 'क्या रैंप पर रुकने के लिए समतल जगहें हैं?',
        ml: 'റാമ്പിൽ നിർത്താൻ നിരപ്പായ ഇടങ്ങൾ ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'A level space 1500 mm long at the top, at the bottom, at each turn and after every 9 m of slope.',
          hi: 'ऊपर, नीचे, हर मोड़ पर और हर 9 मीटर ढलान के बाद 1500 मिमी लंबी समतल जगह है।',
          ml: 'മുകളിലും താഴെയും ഓരോ തിരിവിലും ഓരോ 9 മീറ്റർ ചരിവിനു ശേഷവും 1500 മി.മീ. നീളമുള്ള നിരപ്പായ ഇടമുണ്ട്.',
        },
        partial: {
          en: 'There is a level space at the top, but a landing is short or another is missing.',
          hi: 'ऊपर समतल जगह है, पर कोई जगह छोटी है या कहीं और नहीं है।',
          ml: 'മുകളിൽ നിരപ്പായ ഇടമുണ്ട്, എന്നാൽ ഏതെങ്കിലും ഒന്ന് ചെറുതാണ്, അല്ലെങ്കിൽ മറ്റൊരിടത്ത് ഇല്ല.',
        },
      },
      fix: {
        en: 'Add level landings of 1500 by 1500 mm, starting with the top of the ramp.',
        hi: '1500 × 1500 मिमी की समतल जगहें बनाएँ, सबसे पहले रैंप के ऊपरी सिरे पर।',
        ml: '1500 × 1500 മി.മീ. വലുപ്പമുള്ള നിരപ്പായ ഇടങ്ങൾ പണിയുക; ആദ്യം റാമ്പിന്റെ മുകളിൽ.',
      },
      weight: 1,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.ramps,
      source: CHECKLIST,
      dependsOn: {questionKey: 'entrances.ramp', whenNo: 'no'},
    },
    {
      key: 'entrances.door_width',
      text: {
        en: 'Is the entrance door or gate wide enough for a wheelchair?',
        hi: 'क्या प्रवेश का दरवाज़ा या गेट व्हीलचेयर के लिए पर्याप्त चौड़ा है?',
        ml: 'പ്രവേശന വാതിലിനോ ഗേറ്റിനോ വീൽചെയർ കടക്കാനുള്ള വീതി ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'At least 900 mm clear, from the face of the open door to the frame. Measure the narrowest door or gate on the way in, leaving out any bolted half.',
          hi: 'खुले पल्ले की सतह से चौखट तक कम से कम 900 मिमी खाली जगह। अंदर जाने के रास्ते का सबसे सँकरा दरवाज़ा या गेट नापें; कुंडी से बंद पल्ला न गिनें।',
          ml: 'തുറന്ന പാളിയിൽനിന്ന് കട്ടിള വരെ 900 മി.മീ. എങ്കിലും. അകത്തേക്കുള്ള വഴിയിലെ ഏറ്റവും ഇടുങ്ങിയ വാതിലോ ഗേറ്റോ അളക്കുക; കുറ്റിയിട്ട പാളി കൂട്ടരുത്.',
        },
        partial: {
          en: 'At least 750 mm, but under 900 mm. Choose No if there is only a turnstile. With no door or gate, measure the opening.',
          hi: 'कम से कम 750 मिमी, पर 900 मिमी से कम। केवल घूमने वाली चकरी हो तो “नहीं” चुनें। दरवाज़ा या गेट न हो तो खुली जगह नापें।',
          ml: '750 മി.മീ. എങ്കിലും ഉണ്ട്, എന്നാൽ 900 മി.മീ. തികയില്ല. കറങ്ങുന്ന ഗേറ്റ് മാത്രമാണെങ്കിൽ “ഇല്ല” തിരഞ്ഞെടുക്കുക. വാതിലോ ഗേറ്റോ ഇല്ലെങ്കിൽ തുറന്ന ഭാഗം അളക്കുക.',
        },
      },
      fix: {
        en: 'Give the entrance a clear opening of 900 mm: unbolt the second half, fit offset hinges or widen it.',
        hi: 'प्रवेश पर 900 मिमी खाली जगह दें: दूसरा पल्ला खोलें, पूरा खुलने वाले कब्ज़े लगाएँ या द्वार चौड़ा करें।',
        ml: 'കവാടത്തിന് 900 മി.മീ. വീതി ഉറപ്പാക്കുക: രണ്ടാം പാളി തുറന്നിടുക, മുഴുവനായി തുറക്കുന്ന വിജാഗിരി വയ്ക്കുക, അല്ലെങ്കിൽ വീതി കൂട്ടുക.',
      },
      weight: 3,
      critical: true,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.entrances,
      source: CHECKLIST,
      measure: {unit: 'mm', yes: {min: 900}, partial: {min: 750}, guide: 'door_width'},
    },
    {
      key: 'entrances.door_handle',
      text: {
        en: 'Does the entrance door have a handle that is easy to use?',
        hi: 'क्या प्रवेश के दरवाज़े का हैंडल इस्तेमाल में आसान है?',
        ml: 'പ്രവേശന വാതിലിന് എളുപ്പം ഉപയോഗിക്കാവുന്ന പിടി ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'It is 800 to 1100 mm high, and you can open the door with a closed fist. An automatic door counts too.',
          hi: 'हैंडल 800 से 1100 मिमी ऊँचा है और दरवाज़ा बंद मुट्ठी से खुल जाता है। अपने आप खुलने वाला दरवाज़ा भी मान्य है।',
          ml: 'പിടി 800 മുതൽ 1100 മി.മീ. വരെ ഉയരത്തിലാണ്, മുഷ്ടി ചുരുട്ടി വാതിൽ തുറക്കാം. തനിയെ തുറക്കുന്ന വാതിലും മതി.',
        },
        partial: {
          en: 'Only the height or only the fist test passes. Choose Not applicable if there is no door or it stays open.',
          hi: 'ऊँचाई और मुट्ठी की जाँच में से एक ही सही है। दरवाज़ा न हो या खुला ही रहता हो तो “लागू नहीं” चुनें।',
          ml: 'ഉയരം, മുഷ്ടി പരിശോധന എന്നിവയിൽ ഒന്നേ ശരിയുള്ളൂ. വാതിലില്ലെങ്കിലോ എപ്പോഴും തുറന്നിട്ടതാണെങ്കിലോ “ബാധകമല്ല” തിരഞ്ഞെടുക്കുക.',
        },
      },
      fix: {
        en: 'Fit a lever or D-shaped handle 800 to 1100 mm high, and ease the door closer.',
        hi: '800 से 1100 मिमी की ऊँचाई पर लीवर या D आकार का हैंडल लगाएँ और डोर क्लोज़र ढीला करें।',
        ml: '800 മുതൽ 1100 മി.മീ. വരെ ഉയരത്തിൽ ലിവർ പിടിയോ D ആകൃതിയിലുള്ള പിടിയോ വയ്ക്കുക. ഡോർ ക്ലോസറിന്റെ മുറുക്കം കുറയ്ക്കുക.',
      },
      weight: 1,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.entrances,
      source: CHECKLIST,
    },
  ],
};
