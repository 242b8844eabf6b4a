import type {Category} from '../../schemas/questionSet';
import {ARTICLE_IDS} from '../articleIds';
import {ada} from './sources';

export const hospital: Category = {
  key: 'hospital',
  title: {en: 'Patient care', hi: 'मरीज़ों की देखभाल', ml: 'രോഗീപരിചരണം'},
  appliesTo: ['hospital'],
  weight: 2,
  questions: [
    {
      key: 'hospital.wheelchairs',
      text: {
        en: 'Are there wheelchairs to borrow at the entrance?',
        hi: 'क्या प्रवेश द्वार पर इस्तेमाल के लिए व्हीलचेयर मिलती हैं?',
        ml: 'രോഗികൾക്ക് ഉപയോഗിക്കാൻ കവാടത്തിൽ വീൽചെയറുകൾ ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'One is ready at the outpatient entrance, free of charge, with working brakes and footrests.',
          hi: 'ओपीडी के द्वार पर मुफ़्त व्हीलचेयर तैयार है, जिसके ब्रेक और पायदान ठीक हैं।',
          ml: 'ഒ.പി. കവാടത്തിൽ ബ്രേക്കും ചവിട്ടുപടിയും ശരിയായ ഒരു വീൽചെയർ സൗജന്യമായി തയ്യാറുണ്ട്.',
        },
        partial: {
          en: 'One has to be fetched from elsewhere, costs money or needs repair.',
          hi: 'व्हीलचेयर कहीं और से लानी पड़ती है, पैसे लगते हैं या उसे मरम्मत चाहिए।',
          ml: 'മറ്റൊരിടത്തുനിന്ന് കൊണ്ടുവരണം, പണം കൊടുക്കണം, അല്ലെങ്കിൽ കേടുണ്ട്.',
        },
      },
      fix: {
        en: 'Keep free wheelchairs at the outpatient and emergency entrances, and check their brakes every week.',
        hi: 'ओपीडी और इमरजेंसी के द्वार पर मुफ़्त व्हीलचेयर रखें और हर हफ़्ते उनके ब्रेक जाँचें।',
        ml: 'ഒ.പി., അത്യാഹിത വിഭാഗം കവാടങ്ങളിൽ സൗജന്യ വീൽചെയറുകൾ വയ്ക്കുക. ആഴ്ചതോറും ബ്രേക്ക് പരിശോധിക്കുക.',
      },
      weight: 2,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.hospital,
    },
    {
      key: 'hospital.patient_calls',
      text: {
        en: 'Are waiting patients called both by voice and on a display?',
        hi: 'क्या इंतज़ार कर रहे मरीज़ों को बोलकर भी और स्क्रीन पर भी बुलाया जाता है?',
        ml: 'കാത്തിരിക്കുന്ന രോഗികളെ ശബ്ദത്തിലൂടെയും സ്ക്രീനിലൂടെയും വിളിക്കാറുണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'In the busiest outpatient waiting area, 3 calls in a row are each spoken and shown.',
          hi: 'ओपीडी के सबसे व्यस्त प्रतीक्षालय में लगातार 3 बुलावे बोले भी जाते हैं और दिखाए भी।',
          ml: 'ഏറ്റവും തിരക്കുള്ള ഒ.പി. കാത്തിരിപ്പുസ്ഥലത്ത് തുടർച്ചയായ 3 വിളികളും പറയുകയും കാണിക്കുകയും ചെയ്യുന്നു.',
        },
        partial: {
          en: 'Calls are only spoken or only shown.',
          hi: 'बुलावे केवल बोले जाते हैं या केवल दिखाए जाते हैं।',
          ml: 'പറയുക മാത്രമോ കാണിക്കുക മാത്രമോ ചെയ്യുന്നു.',
        },
      },
      fix: {
        en: 'Use a token display that also speaks. Until then, hold up the number and fetch patients who may miss it.',
        hi: 'बोलने वाली टोकन स्क्रीन लगाएँ। तब तक नंबर लिखकर दिखाएँ और जिनसे बुलावा छूट सकता है उन्हें जाकर बुलाएँ।',
        ml: 'ശബ്ദവുമുള്ള ടോക്കൺ സ്ക്രീൻ വയ്ക്കുക. അതുവരെ നമ്പർ എഴുതിക്കാണിക്കുക; വിളി അറിയാതെ പോകാവുന്നവരെ ചെന്നു വിളിക്കുക.',
      },
      weight: 2,
      needs: ['hearing', 'vision'],
      featureTags: [],
      articleId: ARTICLE_IDS.hospital,
    },
    {
      key: 'hospital.examination_couch',
      text: {
        en: 'Is there an examination couch that lowers to wheelchair height?',
        hi: 'क्या जाँच का ऐसा बिस्तर है जो व्हीलचेयर की ऊँचाई तक नीचे आता है?',
        ml: 'വീൽചെയറിന്റെ ഉയരത്തിലേക്ക് താഴ്ത്താവുന്ന പരിശോധനാക്കട്ടിൽ ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'In an empty outpatient room, staff show you a couch that lowers to 500 mm or less, with room for a wheelchair beside it.',
          hi: 'ओपीडी के खाली कमरे में कर्मचारी ऐसा बिस्तर दिखाते हैं जो 500 मिमी या उससे नीचे आता है और जिसके पास व्हीलचेयर की जगह है।',
          ml: 'ഒഴിഞ്ഞ ഒ.പി. മുറിയിൽ, 500 മി.മീ. വരെയെങ്കിലും താഴുന്നതും അരികിൽ വീൽചെയറിന് ഇടമുള്ളതുമായ കട്ടിൽ ജീവനക്കാർ കാണിച്ചുതരുന്നു.',
        },
        partial: {
          en: 'A couch lowers, but not that far, or there is no room beside it.',
          hi: 'बिस्तर नीचे आता है पर इतना नहीं, या उसके पास जगह नहीं है।',
          ml: 'കട്ടിൽ താഴ്ത്താം, എന്നാൽ അത്രയും താഴില്ല, അല്ലെങ്കിൽ അരികിൽ ഇടമില്ല.',
        },
      },
      fix: {
        en: 'Put a height-adjustable couch in at least one outpatient room, and keep one side of it clear.',
        hi: 'ओपीडी के कम से कम एक कमरे में ऊँचा-नीचा होने वाला बिस्तर रखें और उसकी एक ओर जगह खाली रखें।',
        ml: 'ഒരു ഒ.പി. മുറിയിലെങ്കിലും ഉയരം ക്രമീകരിക്കാവുന്ന കട്ടിൽ ഇടുക. അതിന്റെ ഒരു വശം ഒഴിച്ചിടുക.',
      },
      weight: 2,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.hospital,
    },
    {
      key: 'hospital.ward_toilets',
      text: {
        en: 'Do the wards have accessible toilets?',
        hi: 'क्या वार्डों में सुगम्य शौचालय हैं?',
        ml: 'വാർഡുകളിൽ ഭിന്നശേഷി സൗഹൃദ ശുചിമുറികൾ ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'Staff confirm that every ward has a step-free toilet with a seat, grab bars and room for a wheelchair, and show you one.',
          hi: 'कर्मचारी बताते हैं कि हर वार्ड में बिना सीढ़ी का शौचालय है जिसमें कमोड, पकड़ने की छड़ें और व्हीलचेयर की जगह है, और एक दिखाते हैं।',
          ml: 'എല്ലാ വാർഡിലും സീറ്റും പിടിക്കാൻ കമ്പികളും വീൽചെയറിന് ഇടവുമുള്ള, പടിയില്ലാത്ത ശുചിമുറിയുണ്ടെന്ന് ജീവനക്കാർ പറയുന്നു; ഒന്ന് കാണിച്ചുതരുന്നു.',
        },
        partial: {
          en: 'Only some wards have one. Choose Not applicable if no patients stay overnight.',
          hi: 'कुछ ही वार्डों में है। मरीज़ भर्ती न किए जाते हों तो “लागू नहीं” चुनें।',
          ml: 'ചില വാർഡുകളിലേ ഉള്ളൂ. കിടത്തിച്ചികിത്സ ഇല്ലെങ്കിൽ “ബാധകമല്ല” തിരഞ്ഞെടുക്കുക.',
        },
      },
      fix: {
        en: 'Adapt one toilet in each ward with level entry, a wide door, a seat, grab bars and a call bell.',
        hi: 'हर वार्ड के एक शौचालय में समतल प्रवेश, चौड़ा दरवाज़ा, कमोड, पकड़ने की छड़ें और घंटी दें।',
        ml: 'ഓരോ വാർഡിലെയും ഒരു ശുചിമുറിയിൽ നിരപ്പായ പ്രവേശനം, വീതിയുള്ള വാതിൽ, സീറ്റ്, പിടിക്കാൻ കമ്പികൾ, ബെൽ എന്നിവ ഒരുക്കുക.',
      },
      weight: 3,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.hospital,
      source: ada('805.4'),
    },
  ],
};
