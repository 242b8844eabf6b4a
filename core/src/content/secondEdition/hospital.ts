import {ARTICLE_IDS} from '../articleIds';
import {added, kept, revisedCategory} from './revise';

export const hospital = revisedCategory('hospital', {
  questions: [
    kept('hospital.wheelchairs'),
    added({
      key: 'hospital.calls_spoken',
      text: {
        en: 'Are waiting patients called by voice?',
        hi: 'क्या इंतज़ार कर रहे मरीज़ों को बोलकर बुलाया जाता है?',
        ml: 'കാത്തിരിക്കുന്ന രോഗികളെ ശബ്ദത്തിലൂടെ വിളിക്കാറുണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'From the back of the busiest outpatient waiting area, you clearly hear 3 calls in a row.',
          hi: 'ओपीडी के सबसे व्यस्त प्रतीक्षालय में पीछे से लगातार 3 बुलावे साफ़ सुनाई देते हैं।',
          ml: 'ഏറ്റവും തിരക്കുള്ള ഒ.പി. കാത്തിരിപ്പുസ്ഥലത്തിന്റെ പിന്നിൽനിന്ന് തുടർച്ചയായ 3 വിളികളും വ്യക്തമായി കേൾക്കാം.',
        },
        partial: {
          en: 'You hear only some of them.',
          hi: 'उनमें से कुछ ही सुनाई देते हैं।',
          ml: 'അവയിൽ ചിലതേ കേൾക്കാനാകൂ.',
        },
      },
      fix: {
        en: 'Call every token aloud, over a loudspeaker where the room is noisy.',
        hi: 'हर टोकन बोलकर बुलाएँ; शोर हो तो लाउडस्पीकर पर।',
        ml: 'എല്ലാ ടോക്കണും ഉറക്കെ വിളിക്കുക; ബഹളമുള്ളിടത്ത് ഉച്ചഭാഷിണിയിലൂടെ.',
      },
      weight: 1,
      effort: 'free',
      needs: ['vision'],
      articleId: ARTICLE_IDS.hospital,
    }),
    added({
      key: 'hospital.calls_shown',
      text: {
        en: 'Are the calls for waiting patients shown on a display?',
        hi: 'क्या इंतज़ार कर रहे मरीज़ों का बुलावा स्क्रीन पर दिखाया जाता है?',
        ml: 'കാത്തിരിക്കുന്ന രോഗികളുടെ ഊഴം സ്ക്രീനിൽ കാണിക്കാറുണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'From the back of the busiest outpatient waiting area, you can read 3 calls in a row, on a screen or a card.',
          hi: 'ओपीडी के सबसे व्यस्त प्रतीक्षालय में पीछे से लगातार 3 बुलावे स्क्रीन या कार्ड पर पढ़ सकते हैं।',
          ml: 'ഏറ്റവും തിരക്കുള്ള ഒ.പി. കാത്തിരിപ്പുസ്ഥലത്തിന്റെ പിന്നിൽനിന്ന് തുടർച്ചയായ 3 വിളികളും സ്ക്രീനിലോ കാർഡിലോ വായിക്കാം.',
        },
        partial: {
          en: 'You can read only some of them.',
          hi: 'उनमें से कुछ ही पढ़ सकते हैं।',
          ml: 'അവയിൽ ചിലതേ വായിക്കാനാകൂ.',
        },
      },
      fix: {
        en: 'Put up a token display. Until then, hold up the number and fetch patients who may miss it.',
        hi: 'टोकन स्क्रीन लगाएँ। तब तक नंबर लिखकर दिखाएँ और जिनसे बुलावा छूट सकता है उन्हें जाकर बुलाएँ।',
        ml: 'ടോക്കൺ സ്ക്രീൻ വയ്ക്കുക. അതുവരെ നമ്പർ എഴുതിക്കാണിക്കുക; വിളി അറിയാതെ പോകാവുന്നവരെ ചെന്നു വിളിക്കുക.',
      },
      weight: 1,
      effort: 'repair',
      needs: ['hearing'],
      articleId: ARTICLE_IDS.hospital,
    }),
    kept('hospital.examination_couch'),
    kept('hospital.ward_toilets', {
      criteria: {
        partial: {
          en: 'Only some wards have one.',
          hi: 'कुछ ही वार्डों में है।',
          ml: 'ചില വാർഡുകളിലേ ഉള്ളൂ.',
        },
        na: {
          en: 'No patients stay overnight.',
          hi: 'मरीज़ भर्ती नहीं किए जाते।',
          ml: 'കിടത്തിച്ചികിത്സ ഇല്ല.',
        },
      },
    }),
  ],
});
