import {ARTICLE_IDS} from '../articleIds';
import {CHECKLIST} from '../questions/sources';
import {atLeast, RAIL_HEIGHT, RAILS, SLOPE} from './phrases';
import {added, kept, revisedCategory, under} from './revise';

// A missing ramp costs two questions. Its details weigh so little that a poor ramp still beats none.
const ON_THE_RAMP = under('entrances.ramp', 'na');

export const entrances = revisedCategory('entrances', {
  spots: {noun: {en: 'entrance', hi: 'प्रवेश द्वार', ml: 'കവാടം'}, rule: 'any'},
  questions: [
    kept('entrances.step_free', {
      text: {
        en: 'Is there a way in at this entrance without steps?',
        hi: 'क्या इस प्रवेश द्वार से बिना सीढ़ी के अंदर जाने का रास्ता है?',
        ml: 'ഈ കവാടത്തിലൂടെ പടികളില്ലാതെ അകത്തു കടക്കാൻ വഴിയുണ്ടോ?',
      },
      criteria: {
        partial: {
          en: 'There is one lip of up to 50 mm, or staff lay a portable ramp, so a wheelchair user needs help.',
          hi: '50 मिमी तक की एक दहलीज़ है, या कर्मचारी उठाकर रैंप रखते हैं, इसलिए व्हीलचेयर वाले को मदद चाहिए।',
          ml: '50 മി.മീ. വരെയുള്ള ഒരു തിട്ടയുണ്ട്, അല്ലെങ്കിൽ ജീവനക്കാർ റാമ്പ് എടുത്തുവയ്ക്കണം. വീൽചെയറിലുള്ളയാൾക്ക് സഹായം വേണം.',
        },
        no: {
          en: 'A step must be climbed, or the step-free way is locked or blocked.',
          hi: 'सीढ़ी चढ़नी पड़ती है, या बिना सीढ़ी वाले रास्ते पर ताला या रुकावट है।',
          ml: 'പടി കയറണം, അല്ലെങ്കിൽ പടിയില്ലാത്ത വഴി പൂട്ടിയതോ തടസ്സപ്പെട്ടതോ ആണ്.',
        },
      },
      fix: {
        en: 'Make this entrance step-free: level or bevel any lip, build a ramp past any steps, and keep it open.',
        hi: 'इस द्वार को सीढ़ी-रहित बनाएँ: दहलीज़ को समतल या ढलवाँ करें, सीढ़ियों के साथ रैंप बनाएँ और उसे खुला रखें।',
        ml: 'ഈ കവാടം പടിയില്ലാത്തതാക്കുക: തിട്ടകൾ നിരപ്പാക്കുകയോ ചരിക്കുകയോ ചെയ്യുക, പടികൾക്കരികിൽ റാമ്പ് പണിയുക, അത് തുറന്നിടുക.',
      },
    }),
    kept('entrances.ramp', {
      criteria: {
        yes: {
          en: 'A fixed ramp goes past all the steps.',
          hi: 'पक्का रैंप सारी सीढ़ियाँ पार कराता है।',
          ml: 'എല്ലാ പടികളും കടക്കാൻ സ്ഥിരം റാമ്പുണ്ട്.',
        },
        partial: {
          en: 'The only ramp is a portable one.',
          hi: 'केवल उठाकर रखने वाला रैंप है।',
          ml: 'എടുത്തുവയ്ക്കുന്ന റാമ്പ് മാത്രമേയുള്ളൂ.',
        },
        na: {
          en: 'The entrance is level, or has a working lift.',
          hi: 'द्वार समतल है, या उस पर चालू लिफ़्ट है।',
          ml: 'കവാടം നിരപ്പിലാണ്, അല്ലെങ്കിൽ പ്രവർത്തിക്കുന്ന ലിഫ്റ്റുണ്ട്.',
        },
      },
      weight: 3,
      dependsOn: under('entrances.step_free', 'no'),
    }),
    kept('entrances.ramp_slope', {
      ...SLOPE,
      weight: 2,
      critical: true,
      hazard: true,
      barrier: {
        en: 'Entrance ramp too steep for a wheelchair',
        hi: 'प्रवेश का रैंप व्हीलचेयर के लिए बहुत ढलवाँ',
        ml: 'കവാടത്തിലെ റാമ്പ് വീൽചെയറിന് കയറാനാകാത്തത്ര കുത്തനെ',
      },
      dependsOn: ON_THE_RAMP,
    }),
    kept('entrances.ramp_width', {
      critical: true,
      barrier: {
        en: 'Entrance ramp too narrow for a wheelchair',
        hi: 'प्रवेश का रैंप व्हीलचेयर के लिए बहुत संकरा',
        ml: 'കവാടത്തിലെ റാമ്പിന് വീൽചെയർ കടക്കാൻ വീതിയില്ല',
      },
      dependsOn: ON_THE_RAMP,
    }),
    kept('entrances.ramp_landings', {dependsOn: ON_THE_RAMP}),
    kept('entrances.ramp_handrails', {criteria: RAILS, weight: 1, dependsOn: ON_THE_RAMP}),
    added({
      ...RAIL_HEIGHT,
      key: 'entrances.ramp_handrail_height',
      text: {
        en: 'Are the ramp’s handrails at the right height?',
        hi: 'क्या रैंप की रेलिंग सही ऊँचाई पर है?',
        ml: 'റാമ്പിന്റെ കൈവരികൾക്ക് ശരിയായ ഉയരം ഉണ്ടോ?',
      },
      articleId: ARTICLE_IDS.ramps,
      dependsOn: under('entrances.ramp_handrails', 'no'),
    }),
    kept('entrances.door_width', {
      criteria: {
        yes: {
          en: 'At least 900 mm clear, from the face of the open door to the frame. Measure the narrowest door, gate or opening on this way in, leaving out any bolted half.',
          hi: 'खुले पल्ले की सतह से चौखट तक कम से कम 900 मिमी खाली जगह। इस रास्ते का सबसे सँकरा दरवाज़ा, गेट या खुला हिस्सा नापें; कुंडी से बंद पल्ला न गिनें।',
          ml: 'തുറന്ന പാളിയിൽനിന്ന് കട്ടിള വരെ 900 മി.മീ. എങ്കിലും. ഈ വഴിയിലെ ഏറ്റവും ഇടുങ്ങിയ വാതിലോ ഗേറ്റോ തുറന്ന ഭാഗമോ അളക്കുക; കുറ്റിയിട്ട പാളി കൂട്ടരുത്.',
        },
        partial: atLeast(750, 900),
        no: {
          en: 'It is narrower, or there is only a turnstile.',
          hi: 'इससे सँकरा है, या केवल घूमने वाली चकरी है।',
          ml: 'അതിലും ഇടുങ്ങിയതാണ്, അല്ലെങ്കിൽ കറങ്ങുന്ന ഗേറ്റ് മാത്രമേയുള്ളൂ.',
        },
      },
    }),
    kept('entrances.door_handle', {
      criteria: {
        partial: {
          en: 'It opens with a closed fist, but is too high or too low.',
          hi: 'बंद मुट्ठी से खुल जाता है, पर हैंडल ज़्यादा ऊँचा या नीचा है।',
          ml: 'മുഷ്ടി ചുരുട്ടി തുറക്കാം, എന്നാൽ പിടി ഏറെ ഉയരത്തിലോ താഴെയോ ആണ്.',
        },
        no: {
          en: 'It must be gripped or twisted.',
          hi: 'उसे कसकर पकड़ना या घुमाना पड़ता है।',
          ml: 'മുറുകെ പിടിക്കുകയോ തിരിക്കുകയോ വേണം.',
        },
        na: {
          en: 'There is no door, or it stays open.',
          hi: 'दरवाज़ा नहीं है, या खुला ही रहता है।',
          ml: 'വാതിലില്ല, അല്ലെങ്കിൽ എപ്പോഴും തുറന്നിട്ടതാണ്.',
        },
      },
    }),
    added({
      key: 'entrances.glass_doors',
      text: {
        en: 'Are glass doors and walls marked so that they can be seen?',
        hi: 'क्या काँच के दरवाज़ों और दीवारों पर ऐसा निशान है कि वे दिखाई दें?',
        ml: 'ചില്ലുവാതിലുകളും ചില്ലുഭിത്തികളും തിരിച്ചറിയാൻ അടയാളം ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'Every clear door or panel here has a band at eye level that stands out from both sides.',
          hi: 'यहाँ हर पारदर्शी दरवाज़े या पल्ले पर आँख की ऊँचाई पर पट्टी है, जो दोनों ओर से साफ़ दिखती है।',
          ml: 'ഇവിടത്തെ സുതാര്യമായ എല്ലാ വാതിലിലും പാളിയിലും കണ്ണിന്റെ ഉയരത്തിൽ, ഇരുവശത്തുനിന്നും എടുത്തുകാണുന്ന വരയുണ്ട്.',
        },
        partial: {
          en: 'All are marked, but so faintly that a person with low vision could miss it.',
          hi: 'सब पर निशान है, पर इतना फीका कि कम दृष्टि वाले को न दिखे।',
          ml: 'എല്ലാറ്റിലും അടയാളമുണ്ട്, എന്നാൽ കാഴ്ച കുറഞ്ഞയാൾക്ക് കാണാനാകാത്തത്ര മങ്ങിയതാണ്.',
        },
        na: {
          en: 'There is no clear glass to walk into.',
          hi: 'यहाँ ऐसा पारदर्शी काँच नहीं है जिससे कोई टकरा सके।',
          ml: 'ചെന്നിടിക്കാവുന്ന സുതാര്യമായ ചില്ല് ഇവിടെയില്ല.',
        },
      },
      fix: {
        en: 'Stick a bold, contrasting band across every glass door and panel at eye level.',
        hi: 'काँच के हर दरवाज़े और पल्ले पर आँख की ऊँचाई पर अलग रंग की चौड़ी पट्टी चिपकाएँ।',
        ml: 'എല്ലാ ചില്ലുവാതിലിലും പാളിയിലും കണ്ണിന്റെ ഉയരത്തിൽ എടുത്തുകാണുന്ന നിറത്തിൽ വീതിയുള്ള സ്ട്രിപ്പ് ഒട്ടിക്കുക.',
      },
      weight: 1,
      hazard: true,
      effort: 'repair',
      needs: ['vision'],
      articleId: ARTICLE_IDS.entrances,
      source: CHECKLIST,
    }),
  ],
});
