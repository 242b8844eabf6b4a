import {kept, revisedCategory} from './revise';

export const signage = revisedCategory('signage', {
  questions: [
    kept('signage.directions', {
      criteria: {
        partial: {
          en: 'Some turns have no sign.',
          hi: 'कुछ मोड़ों पर बोर्ड नहीं है।',
          ml: 'ചില തിരിവുകളിൽ ബോർഡില്ല.',
        },
        na: {
          en: 'Everything is in sight from the entrance.',
          hi: 'प्रवेश से ही सब कुछ दिखता है।',
          ml: 'കവാടത്തിൽനിന്നുതന്നെ എല്ലാം കാണാം.',
        },
      },
    }),
    kept('signage.contrast'),
    kept('signage.pictograms'),
    kept('signage.languages'),
    kept('signage.braille', {
      criteria: {
        partial: {
          en: 'Only some do, or the signs are out of reach.',
          hi: 'कुछ पर ही है, या बोर्ड पहुँच से बाहर हैं।',
          ml: 'ചിലതിലേ ഉള്ളൂ, അല്ലെങ്കിൽ കൈയെത്തില്ല.',
        },
        na: {
          en: 'There are no rooms or toilets to label.',
          hi: 'नाम लिखने के लिए कमरे या शौचालय नहीं हैं।',
          ml: 'പേരെഴുതാൻ മുറിയോ ശുചിമുറിയോ ഇല്ല.',
        },
      },
    }),
  ],
});
