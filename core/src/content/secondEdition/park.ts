import {kept, revisedCategory} from './revise';

export const park = revisedCategory('park', {
  questions: [
    kept('park.attractions'),
    kept('park.edges', {
      criteria: {
        partial: {
          en: 'Each has at least a raised kerb or warning tiles.',
          hi: 'हर एक पर कम से कम उठा हुआ किनारा या चेतावनी टाइलें हैं।',
          ml: 'ഓരോന്നിനും ഉയർന്ന തിട്ടയോ മുന്നറിയിപ്പ് ടൈലോ എങ്കിലും ഉണ്ട്.',
        },
        na: {
          en: 'There is no water or drop beside a path.',
          hi: 'रास्ते के पास पानी या गहरी जगह नहीं है।',
          ml: 'വഴിയരികിൽ വെള്ളമോ താഴ്ചയോ ഇല്ല.',
        },
      },
      critical: true,
      barrier: {
        en: 'Unguarded water or a drop beside a path',
        hi: 'रास्ते के पास बिना घेरे का पानी या गहरी जगह',
        ml: 'വഴിയരികിൽ വേലിയില്ലാത്ത വെള്ളമോ താഴ്ചയോ',
      },
    }),
    kept('park.play_equipment', {
      criteria: {
        partial: {
          en: 'There is such an item, but across sand or grass.',
          hi: 'ऐसा साधन है, पर रेत या घास के पार।',
          ml: 'അത്തരം ഉപകരണമുണ്ട്, എന്നാൽ മണലോ പുല്ലോ കടന്നുപോകണം.',
        },
        na: {en: 'There is no play area.', hi: 'खेल की जगह नहीं है।', ml: 'കളിസ്ഥലം ഇല്ല.'},
      },
    }),
    kept('park.picnic_table', {
      criteria: {
        partial: {
          en: 'A table has an open side, but is at another height or on soft ground.',
          hi: 'मेज़ एक ओर खुली है, पर किसी और ऊँचाई की या नरम ज़मीन पर है।',
          ml: 'മേശയുടെ ഒരു വശം തുറന്നതാണ്, എന്നാൽ മറ്റൊരു ഉയരത്തിലോ ഉറപ്പില്ലാത്ത നിലത്തോ ആണ്.',
        },
        na: {en: 'There are no tables.', hi: 'मेज़ें नहीं हैं।', ml: 'മേശകളില്ല.'},
      },
    }),
  ],
});
