import type {Category} from '../../schemas/questionSet';
import {ARTICLE_IDS} from '../articleIds';
import {ada} from './sources';

export const transportHub: Category = {
  key: 'transport_hub',
  title: {
    en: 'Platforms and boarding',
    hi: 'प्लेटफ़ॉर्म और गाड़ी में चढ़ना',
    ml: 'പ്ലാറ്റ്ഫോമും വണ്ടിയിൽ കയറലും',
  },
  appliesTo: ['transport_hub'],
  weight: 3,
  questions: [
    {
      key: 'transport_hub.platform_access',
      text: {
        en: 'Is there a step-free way to every platform or bus bay?',
        hi: 'क्या हर प्लेटफ़ॉर्म या बस की जगह तक बिना सीढ़ी का रास्ता है?',
        ml: 'എല്ലാ പ്ലാറ്റ്ഫോമിലേക്കും ബസ് ബേയിലേക്കും പടിയില്ലാത്ത വഴി ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'Each is reached on the level, by ramp or by a working lift. An escalator does not count.',
          hi: 'हर एक तक समतल रास्ते, रैंप या चालू लिफ़्ट से पहुँच सकते हैं। एस्केलेटर न गिनें।',
          ml: 'ഓരോന്നിലും നിരപ്പായ വഴിയിലൂടെയോ റാമ്പിലൂടെയോ പ്രവർത്തിക്കുന്ന ലിഫ്റ്റിലൂടെയോ എത്താം. എസ്കലേറ്റർ കണക്കാക്കരുത്.',
        },
        partial: {
          en: 'Only some are, or staff must take you across the tracks.',
          hi: 'कुछ तक ही पहुँच सकते हैं, या कर्मचारियों को पटरी पार करानी पड़ती है।',
          ml: 'ചിലതിലേ എത്താനാകൂ, അല്ലെങ്കിൽ ജീവനക്കാർ പാളം കടത്തിവിടണം.',
        },
      },
      fix: {
        en: 'Add a ramp or lift to each platform. Until then, bring services to a step-free platform on request.',
        hi: 'हर प्लेटफ़ॉर्म तक रैंप या लिफ़्ट बनाएँ। तब तक माँगने पर गाड़ी बिना सीढ़ी वाले प्लेटफ़ॉर्म पर लगाएँ।',
        ml: 'എല്ലാ പ്ലാറ്റ്ഫോമിലേക്കും റാമ്പോ ലിഫ്റ്റോ ഒരുക്കുക. അതുവരെ, ആവശ്യപ്പെട്ടാൽ വണ്ടി പടിയില്ലാത്ത പ്ലാറ്റ്ഫോമിൽ നിർത്തുക.',
      },
      weight: 3,
      critical: true,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.transportHub,
    },
    {
      key: 'transport_hub.platform_edge',
      text: {
        en: 'Are there tactile warning tiles along the platform edge?',
        hi: 'क्या प्लेटफ़ॉर्म के किनारे चेतावनी वाली उभरी टाइलें हैं?',
        ml: 'പ്ലാറ്റ്ഫോമിന്റെ വക്കിൽ മുന്നറിയിപ്പിനുള്ള ടാക്റ്റൈൽ ടൈലുകൾ ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'On the busiest platform, a band of dotted tiles about 600 mm wide runs the whole length. Count tiles from a safe distance.',
          hi: 'सबसे व्यस्त प्लेटफ़ॉर्म पर पूरी लंबाई में बिंदुओं वाली टाइलों की लगभग 600 मिमी चौड़ी पट्टी है। टाइलें सुरक्षित दूरी से गिनें।',
          ml: 'തിരക്കേറിയ പ്ലാറ്റ്ഫോമിൽ മുഴുനീളത്തിൽ ഏകദേശം 600 മി.മീ. വീതിയിൽ കുത്തുകളുള്ള ടൈലുകളുണ്ട്. സുരക്ഷിത അകലത്തിൽനിന്ന് ടൈലുകൾ എണ്ണുക.',
        },
        partial: {
          en: 'The band is narrower, worn or has gaps. Choose Not applicable if there is no raised edge, or screen doors guard it.',
          hi: 'पट्टी सँकरी, घिसी या टूटी हुई है। ऊँचा किनारा न हो या उस पर सुरक्षा दरवाज़े हों तो “लागू नहीं” चुनें।',
          ml: 'വീതി കുറവാണ്, തേഞ്ഞതാണ്, അല്ലെങ്കിൽ ഇടയ്ക്കു മുറിഞ്ഞതാണ്. ഉയർന്ന വക്കില്ലെങ്കിലോ സുരക്ഷാവാതിലുകൾ ഉണ്ടെങ്കിലോ “ബാധകമല്ല” തിരഞ്ഞെടുക്കുക.',
        },
      },
      fix: {
        en: 'Lay an unbroken band of dotted tiles in a contrasting colour along every platform edge.',
        hi: 'हर प्लेटफ़ॉर्म के किनारे अलग दिखने वाले रंग में बिंदुओं वाली टाइलों की लगातार पट्टी बिछाएँ।',
        ml: 'എല്ലാ പ്ലാറ്റ്ഫോമിന്റെയും വക്കിൽ എടുത്തുകാണുന്ന നിറത്തിൽ കുത്തുകളുള്ള ടൈലുകൾ മുറിയാതെ പാകുക.',
      },
      weight: 3,
      needs: ['vision'],
      featureTags: ['tactile_paving'],
      articleId: ARTICLE_IDS.transportHub,
      source: ada('705.2'),
    },
    {
      key: 'transport_hub.boarding',
      text: {
        en: 'Is there a way to board in a wheelchair without being carried?',
        hi: 'क्या बिना उठाए, व्हीलचेयर समेत गाड़ी में चढ़ने का तरीका है?',
        ml: 'ആരും എടുത്തുകയറ്റാതെ വീൽചെയറോടെ വണ്ടിയിൽ കയറാൻ മാർഗം ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'Boarding is level, or staff show you a ramp or lift that is ready for any service.',
          hi: 'गाड़ी का फ़र्श प्लेटफ़ॉर्म के बराबर है, या कर्मचारी ऐसा रैंप या लिफ़्ट दिखाते हैं जो हर गाड़ी के लिए तैयार है।',
          ml: 'വണ്ടിയുടെ തറ പ്ലാറ്റ്ഫോമിന്റെ നിരപ്പിലാണ്, അല്ലെങ്കിൽ ഏതു വണ്ടിക്കും തയ്യാറായ റാമ്പോ ലിഫ്റ്റോ ജീവനക്കാർ കാണിച്ചുതരുന്നു.',
        },
        partial: {
          en: 'Only on some services, or only if booked ahead.',
          hi: 'केवल कुछ गाड़ियों में, या केवल पहले से बताने पर।',
          ml: 'ചില വണ്ടികളിൽ മാത്രം, അല്ലെങ്കിൽ മുൻകൂട്ടി അറിയിച്ചാൽ മാത്രം.',
        },
      },
      fix: {
        en: 'Keep a boarding ramp or lift on each platform, with a trained person on every shift.',
        hi: 'हर प्लेटफ़ॉर्म पर चढ़ने का रैंप या लिफ़्ट रखें और हर पाली में एक प्रशिक्षित व्यक्ति हो।',
        ml: 'ഓരോ പ്ലാറ്റ്ഫോമിലും കയറാനുള്ള റാമ്പോ ലിഫ്റ്റോ വയ്ക്കുക. എല്ലാ ഷിഫ്റ്റിലും പരിശീലനം കിട്ടിയ ഒരാൾ വേണം.',
      },
      weight: 3,
      critical: true,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.transportHub,
    },
    {
      key: 'transport_hub.announcements',
      text: {
        en: 'Are departures both announced and displayed?',
        hi: 'क्या गाड़ियों के छूटने की सूचना बोलकर भी और लिखकर भी दी जाती है?',
        ml: 'വണ്ടി പുറപ്പെടുന്ന വിവരം വിളിച്ചുപറയുകയും എഴുതിക്കാണിക്കുകയും ചെയ്യാറുണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'From the waiting area, you can both hear and read the destination and platform of the next departure.',
          hi: 'प्रतीक्षा की जगह से अगली गाड़ी का गंतव्य और प्लेटफ़ॉर्म सुन भी सकते हैं और पढ़ भी।',
          ml: 'കാത്തിരിപ്പുസ്ഥലത്തുനിന്ന് അടുത്ത വണ്ടിയുടെ ലക്ഷ്യസ്ഥാനവും പ്ലാറ്റ്ഫോമും കേൾക്കാനും വായിക്കാനും കഴിയും.',
        },
        partial: {
          en: 'You can only hear them or only read them.',
          hi: 'केवल सुन सकते हैं या केवल पढ़ सकते हैं।',
          ml: 'കേൾക്കാൻ മാത്രമോ വായിക്കാൻ മാത്രമോ കഴിയും.',
        },
      },
      fix: {
        en: 'Give every departure, delay and platform change over loudspeakers and on a display.',
        hi: 'हर प्रस्थान, देरी और प्लेटफ़ॉर्म बदलने की सूचना लाउडस्पीकर और स्क्रीन दोनों पर दें।',
        ml: 'പുറപ്പെടലും വൈകലും പ്ലാറ്റ്ഫോം മാറ്റവും ഉച്ചഭാഷിണിയിലും സ്ക്രീനിലും അറിയിക്കുക.',
      },
      weight: 2,
      needs: ['hearing', 'vision', 'cognitive'],
      featureTags: [],
      articleId: ARTICLE_IDS.transportHub,
      source: ada('810.7'),
    },
  ],
};
