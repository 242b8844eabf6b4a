import type {Question} from '../../schemas/questionSet';
import {ARTICLE_IDS} from '../articleIds';
import {CHECKLIST} from '../questions/sources';
import {RAIL_HEIGHT, RAILS} from './phrases';
import {added, kept, under} from './revise';

export const NO_RAMP = {
  en: 'There is no indoor ramp on or to this floor.',
  hi: 'इस मंज़िल पर या इस तक अंदर कोई रैंप नहीं है।',
  ml: 'ഈ നിലയിലോ ഇവിടേക്കോ അകത്ത് റാമ്പില്ല.',
};

const NO_STAIRS = {
  en: 'Visitors use no stairs on or from this floor.',
  hi: 'इस मंज़िल पर या यहाँ से आने वालों के लिए कोई सीढ़ी नहीं है।',
  ml: 'ഈ നിലയിലോ ഇവിടെനിന്നോ സന്ദർശകർ പടികളൊന്നും ഉപയോഗിക്കുന്നില്ല.',
};

/** The second half of the internal routes category. */
export const stairsAndRails: Question[] = [
  added({
    key: 'internal_routes.ramp_handrails',
    text: {
      en: 'Do the indoor ramps have handrails?',
      hi: 'क्या अंदर के रैंप पर रेलिंग है?',
      ml: 'അകത്തെ റാമ്പുകൾക്ക് കൈവരികൾ ഉണ്ടോ?',
    },
    criteria: {...RAILS, na: NO_RAMP},
    fix: {
      en: 'Fit round rails along both sides of each indoor ramp, at 760 mm and 900 mm.',
      hi: 'अंदर के हर रैंप के दोनों ओर 760 मिमी और 900 मिमी पर गोल रेलिंग लगाएँ।',
      ml: 'അകത്തെ ഓരോ റാമ്പിന്റെയും ഇരുവശത്ത് 760 മി.മീ., 900 മി.മീ. ഉയരങ്ങളിൽ ഉരുണ്ട കൈവരി പിടിപ്പിക്കുക.',
    },
    weight: 1,
    effort: 'repair',
    needs: ['mobility', 'vision'],
    featureTags: ['handrail'],
    articleId: ARTICLE_IDS.internalRoutes,
    source: CHECKLIST,
  }),
  kept('internal_routes.stair_handrails', {criteria: {...RAILS, na: NO_STAIRS}, hazard: true}),
  added({
    ...RAIL_HEIGHT,
    key: 'internal_routes.stair_handrail_height',
    text: {
      en: 'Are the stair handrails at the right height?',
      hi: 'क्या सीढ़ियों की रेलिंग सही ऊँचाई पर है?',
      ml: 'കോണിയുടെ കൈവരികൾക്ക് ശരിയായ ഉയരം ഉണ്ടോ?',
    },
    articleId: ARTICLE_IDS.internalRoutes,
    dependsOn: under('internal_routes.stair_handrails', 'no'),
  }),
  kept('internal_routes.step_edges', {
    criteria: {
      yes: {
        en: 'Every step has an edge strip that is much lighter or darker than the step.',
        hi: 'हर पायदान के किनारे पर उससे काफ़ी हल्के या गहरे रंग की पट्टी है।',
        ml: 'എല്ലാ പടിയുടെയും വക്കിൽ, പടിയേക്കാൾ നന്നേ ഇളം നിറത്തിലോ കടും നിറത്തിലോ വരയുണ്ട്.',
      },
      partial: {
        en: 'Strips are faint, worn or on some steps only.',
        hi: 'पट्टियाँ फीकी, घिसी या कुछ ही पायदानों पर हैं।',
        ml: 'വരകൾ മങ്ങിയതോ തേഞ്ഞതോ ചില പടികളിൽ മാത്രമോ ആണ്.',
      },
      na: NO_STAIRS,
    },
    fix: {
      en: 'Put a contrasting non-slip strip on each step edge.',
      hi: 'हर पायदान के किनारे अलग रंग की फिसलन-रोधी पट्टी लगाएँ।',
      ml: 'ഓരോ പടിയുടെയും വക്കിൽ എടുത്തുകാണുന്ന നിറത്തിൽ വഴുക്കാത്ത സ്ട്രിപ്പ് ഒട്ടിക്കുക.',
    },
  }),
  added({
    key: 'internal_routes.stair_warnings',
    text: {
      en: 'Are there tactile warning tiles at the stairs?',
      hi: 'क्या सीढ़ियों के पास चेतावनी वाली उभरी टाइलें हैं?',
      ml: 'കോണിക്കരികിൽ മുന്നറിയിപ്പിനുള്ള ടാക്റ്റൈൽ ടൈലുകൾ ഉണ്ടോ?',
    },
    criteria: {
      yes: {
        en: 'Dotted tiles run across the full width at the top and bottom of each flight.',
        hi: 'हर ज़ीने के ऊपर और नीचे पूरी चौड़ाई में बिंदुओं वाली टाइलें हैं।',
        ml: 'ഓരോ കോണിയുടെയും മുകളിലും താഴെയും മുഴുവൻ വീതിയിൽ കുത്തുകളുള്ള ടൈലുകളുണ്ട്.',
      },
      partial: {
        en: 'Tiles are missing, but every way down has tiles, a door or a gate before its first step.',
        hi: 'कुछ जगह टाइलें नहीं हैं, पर नीचे उतरने वाले हर ज़ीने के पहले पायदान से पहले टाइलें, दरवाज़ा या गेट है।',
        ml: 'ചിലയിടത്ത് ടൈലില്ല, എന്നാൽ താഴേക്കുള്ള എല്ലാ കോണിയുടെയും ആദ്യപടിക്കു മുമ്പ് ടൈലോ വാതിലോ ഗേറ്റോ ഉണ്ട്.',
      },
      no: {
        en: 'A blind person could walk off a top step with no warning.',
        hi: 'दृष्टिबाधित व्यक्ति बिना चेतावनी सबसे ऊपर के पायदान से गिर सकता है।',
        ml: 'കാഴ്ചയില്ലാത്തയാൾ മുന്നറിയിപ്പില്ലാതെ മുകളിലെ പടിയിൽനിന്ന് വീഴാം.',
      },
      na: NO_STAIRS,
    },
    fix: {
      en: 'Lay or stick dotted tiles across both ends of each flight, starting with the top.',
      hi: 'हर ज़ीने के दोनों सिरों पर बिंदुओं वाली टाइलें बिछाएँ या चिपकाएँ, पहले ऊपर के सिरे पर।',
      ml: 'ഓരോ കോണിയുടെയും രണ്ടറ്റത്തും കുത്തുകളുള്ള ടൈലുകൾ പാകുകയോ ഒട്ടിക്കുകയോ ചെയ്യുക; ആദ്യം മുകളിൽ.',
    },
    weight: 2,
    critical: true,
    hazard: true,
    effort: 'repair',
    barrier: {
      en: 'Stairs with no warning for a blind person',
      hi: 'सीढ़ियों पर दृष्टिबाधित व्यक्ति के लिए चेतावनी नहीं',
      ml: 'കോണിയിൽ കാഴ്ചയില്ലാത്തവർക്ക് മുന്നറിയിപ്പില്ല',
    },
    needs: ['vision'],
    featureTags: ['tactile_paving'],
    articleId: ARTICLE_IDS.internalRoutes,
    source: CHECKLIST,
  }),
];
