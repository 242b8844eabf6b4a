import type {Question} from '../../schemas/questionSet';
import {ARTICLE_IDS} from '../articleIds';
import {ada} from '../questions/sources';
import {added, kept, revisedCategory} from './revise';

const DEPARTURES = {
  weight: 1,
  effort: 'repair',
  articleId: ARTICLE_IDS.transportHub,
} satisfies Partial<Question>;

export const transportHub = revisedCategory('transport_hub', {
  spots: {noun: {en: 'platform', hi: 'प्लेटफ़ॉर्म', ml: 'പ്ലാറ്റ്ഫോം'}, rule: 'all'},
  questions: [
    kept('transport_hub.platform_access', {
      text: {
        en: 'Is there a step-free way to this platform or bus bay?',
        hi: 'क्या इस प्लेटफ़ॉर्म या बस की जगह तक बिना सीढ़ी का रास्ता है?',
        ml: 'ഈ പ്ലാറ്റ്ഫോമിലേക്കോ ബസ് ബേയിലേക്കോ പടിയില്ലാത്ത വഴി ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'It is reached on the level, by ramp or by a working lift.',
          hi: 'समतल रास्ते, रैंप या चालू लिफ़्ट से पहुँच सकते हैं।',
          ml: 'നിരപ്പായ വഴിയിലൂടെയോ റാമ്പിലൂടെയോ പ്രവർത്തിക്കുന്ന ലിഫ്റ്റിലൂടെയോ എത്താം.',
        },
        partial: {
          en: 'Staff must take you across the tracks.',
          hi: 'कर्मचारियों को पटरी पार करानी पड़ती है।',
          ml: 'ജീവനക്കാർ പാളം കടത്തിവിടണം.',
        },
        no: {
          en: 'There are only steps or an escalator.',
          hi: 'केवल सीढ़ियाँ या एस्केलेटर है।',
          ml: 'പടികളോ എസ്കലേറ്ററോ മാത്രമേയുള്ളൂ.',
        },
      },
      always: true,
      barrier: {
        en: 'A platform is reached only by steps',
        hi: 'एक प्लेटफ़ॉर्म तक केवल सीढ़ियों से पहुँच',
        ml: 'ഒരു പ്ലാറ്റ്ഫോമിൽ പടി കയറിയേ എത്താനാകൂ',
      },
    }),
    kept('transport_hub.platform_edge', {
      criteria: {
        yes: {
          en: 'A band of dotted tiles about 600 mm wide runs the whole length. Count tiles from a safe distance.',
          hi: 'पूरी लंबाई में बिंदुओं वाली टाइलों की लगभग 600 मिमी चौड़ी पट्टी है। टाइलें सुरक्षित दूरी से गिनें।',
          ml: 'മുഴുനീളത്തിൽ ഏകദേശം 600 മി.മീ. വീതിയിൽ കുത്തുകളുള്ള ടൈലുകളുണ്ട്. സുരക്ഷിത അകലത്തിൽനിന്ന് ടൈലുകൾ എണ്ണുക.',
        },
        partial: {
          en: 'The band is unbroken, but narrow or worn.',
          hi: 'पट्टी लगातार है, पर सँकरी या घिसी हुई है।',
          ml: 'ടൈലുകളുടെ നിര മുറിഞ്ഞിട്ടില്ല, എന്നാൽ വീതി കുറഞ്ഞതോ തേഞ്ഞതോ ആണ്.',
        },
        no: {
          en: 'Some of the edge has no tiles. A painted line does not count.',
          hi: 'किनारे के किसी हिस्से पर टाइलें नहीं हैं। रँगी हुई लकीर न गिनें।',
          ml: 'വക്കിന്റെ ഏതെങ്കിലും ഭാഗത്ത് ടൈലില്ല. ചായം കൊണ്ടുള്ള വര കണക്കാക്കരുത്.',
        },
        na: {
          en: 'There is no raised edge, or screen doors guard it.',
          hi: 'ऊँचा किनारा नहीं है, या उस पर सुरक्षा दरवाज़े हैं।',
          ml: 'ഉയർന്ന വക്കില്ല, അല്ലെങ്കിൽ സുരക്ഷാവാതിലുകളുണ്ട്.',
        },
      },
      critical: true,
      barrier: {
        en: 'A platform edge with no warning for a blind person',
        hi: 'प्लेटफ़ॉर्म के किनारे पर दृष्टिबाधित व्यक्ति के लिए चेतावनी नहीं',
        ml: 'പ്ലാറ്റ്ഫോമിന്റെ വക്കിൽ കാഴ്ചയില്ലാത്തവർക്ക് മുന്നറിയിപ്പില്ല',
      },
    }),
    kept('transport_hub.boarding', {
      always: true,
      barrier: {
        en: 'A platform with no way to board in a wheelchair',
        hi: 'एक प्लेटफ़ॉर्म पर व्हीलचेयर से चढ़ने की सुविधा नहीं',
        ml: 'ഒരു പ്ലാറ്റ്ഫോമിൽ വീൽചെയറോടെ വണ്ടിയിൽ കയറാനാകില്ല',
      },
    }),
    added({
      ...DEPARTURES,
      key: 'transport_hub.departures_spoken',
      text: {
        en: 'Are departures announced aloud here?',
        hi: 'क्या यहाँ गाड़ियों के छूटने की सूचना बोलकर दी जाती है?',
        ml: 'വണ്ടി പുറപ്പെടുന്ന വിവരം ഇവിടെ വിളിച്ചുപറയാറുണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'Where passengers wait, you clearly hear the destination of the next departure.',
          hi: 'यात्रियों के इंतज़ार की जगह पर अगली गाड़ी का गंतव्य साफ़ सुनाई देता है।',
          ml: 'യാത്രക്കാർ കാത്തിരിക്കുന്നിടത്ത് അടുത്ത വണ്ടിയുടെ ലക്ഷ്യസ്ഥാനം വ്യക്തമായി കേൾക്കാം.',
        },
        partial: {
          en: 'It is announced, but hard to make out.',
          hi: 'घोषणा होती है, पर समझना कठिन है।',
          ml: 'വിളിച്ചുപറയുന്നുണ്ട്, എന്നാൽ മനസ്സിലാക്കാൻ പ്രയാസമാണ്.',
        },
      },
      fix: {
        en: 'Announce every departure, delay and platform change over clear loudspeakers.',
        hi: 'हर प्रस्थान, देरी और प्लेटफ़ॉर्म बदलने की घोषणा साफ़ आवाज़ वाले लाउडस्पीकर पर करें।',
        ml: 'പുറപ്പെടലും വൈകലും പ്ലാറ്റ്ഫോം മാറ്റവും വ്യക്തമായി കേൾക്കുന്ന ഉച്ചഭാഷിണിയിൽ അറിയിക്കുക.',
      },
      needs: ['vision', 'cognitive'],
    }),
    added({
      ...DEPARTURES,
      key: 'transport_hub.departures_shown',
      text: {
        en: 'Are departures shown on a display here?',
        hi: 'क्या यहाँ गाड़ियों के छूटने की सूचना स्क्रीन पर दिखाई जाती है?',
        ml: 'വണ്ടി പുറപ്പെടുന്ന വിവരം ഇവിടെ സ്ക്രീനിൽ കാണിക്കാറുണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'Where passengers wait, you can read the destination of the next departure, and any delay.',
          hi: 'यात्रियों के इंतज़ार की जगह से अगली गाड़ी का गंतव्य और देरी पढ़ सकते हैं।',
          ml: 'യാത്രക്കാർ കാത്തിരിക്കുന്നിടത്തുനിന്ന് അടുത്ത വണ്ടിയുടെ ലക്ഷ്യസ്ഥാനവും വൈകലും വായിക്കാം.',
        },
        partial: {
          en: 'There is only a fixed timetable, so a deaf passenger misses any change.',
          hi: 'केवल स्थायी समय-सारणी है, इसलिए बधिर यात्री को बदलाव का पता नहीं चलता।',
          ml: 'സ്ഥിരം സമയപ്പട്ടിക മാത്രമേയുള്ളൂ. ബധിരരായ യാത്രക്കാർ മാറ്റങ്ങൾ അറിയില്ല.',
        },
      },
      fix: {
        en: 'Show every departure, delay and platform change on a display, or on a board that staff keep current.',
        hi: 'हर प्रस्थान, देरी और प्लेटफ़ॉर्म का बदलाव स्क्रीन पर, या कर्मचारियों के ताज़ा रखे बोर्ड पर दिखाएँ।',
        ml: 'പുറപ്പെടലും വൈകലും പ്ലാറ്റ്ഫോം മാറ്റവും സ്ക്രീനിലോ ജീവനക്കാർ അപ്പപ്പോൾ പുതുക്കുന്ന ബോർഡിലോ കാണിക്കുക.',
      },
      needs: ['hearing'],
      source: ada('810.7'),
    }),
  ],
});
