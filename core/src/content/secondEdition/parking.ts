import {kept, revisedCategory} from './revise';

export const parking = revisedCategory('parking', {
  spots: {noun: {en: 'car park', hi: 'पार्किंग', ml: 'പാർക്കിങ് സ്ഥലം'}, rule: 'any'},
  questions: [
    kept('parking.reserved_bay', {
      criteria: {
        partial: {
          en: 'A bay is marked, but a disabled driver cannot count on finding one free.',
          hi: 'जगह चिह्नित है, पर दिव्यांग चालक को वह खाली मिलेगी, इसका भरोसा नहीं।',
          ml: 'ഇടം അടയാളപ്പെടുത്തിയിട്ടുണ്ട്, എന്നാൽ ഭിന്നശേഷിയുള്ള ഡ്രൈവർക്ക് അത് ഒഴിഞ്ഞുകിട്ടുമെന്ന് ഉറപ്പില്ല.',
        },
        na: {
          en: 'The site has no parking for anyone.',
          hi: 'यहाँ किसी के लिए भी पार्किंग नहीं है।',
          ml: 'ഇവിടെ ആർക്കും പാർക്കിങ് ഇല്ല.',
        },
      },
    }),
    kept('parking.bay_width', {
      criteria: {
        yes: {
          en: 'At least 3600 mm, including any striped area beside it. Check the bay of this car park that is nearest the entrance.',
          hi: 'बगल की धारीदार पट्टी मिलाकर कम से कम 3600 मिमी। इस पार्किंग में प्रवेश के सबसे पास वाली जगह जाँचें।',
          ml: 'അരികിലെ വരയിട്ട ഭാഗം ഉൾപ്പെടെ 3600 മി.മീ. എങ്കിലും. ഈ പാർക്കിങ്ങിൽ കവാടത്തിന് ഏറ്റവും അടുത്ത ഇടം പരിശോധിക്കുക.',
        },
      },
    }),
    kept('parking.distance'),
    kept('parking.route'),
    kept('parking.drop_off'),
  ],
});
