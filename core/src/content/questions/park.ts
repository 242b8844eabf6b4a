import type {Category} from '../../schemas/questionSet';
import {ARTICLE_IDS} from '../articleIds';
import {ada} from './sources';

export const park: Category = {
  key: 'park',
  title: {en: 'Park facilities', hi: 'पार्क की सुविधाएँ', ml: 'പാർക്കിലെ സൗകര്യങ്ങൾ'},
  appliesTo: ['park'],
  weight: 2,
  questions: [
    {
      key: 'park.attractions',
      text: {
        en: 'Is there a firm, step-free path to each of the park’s attractions?',
        hi: 'क्या पार्क के हर आकर्षण तक पक्का, बिना सीढ़ी का रास्ता है?',
        ml: 'പാർക്കിലെ ഓരോ ആകർഷണത്തിലേക്കും ഉറച്ചതും പടിയില്ലാത്തതുമായ വഴി ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'You reach every play area, viewpoint, shelter and kiosk without crossing steps, sand or grass.',
          hi: 'खेल की हर जगह, नज़ारे की जगह, छतरी और दुकान तक सीढ़ी, रेत या घास पार किए बिना पहुँच सकते हैं।',
          ml: 'എല്ലാ കളിസ്ഥലത്തും വ്യൂപോയിന്റിലും വിശ്രമപ്പുരയിലും കടയിലും പടിയോ മണലോ പുല്ലോ കടക്കാതെ എത്താം.',
        },
        partial: {
          en: 'You reach at least half of them that way.',
          hi: 'इनमें से कम से कम आधे तक ऐसे पहुँच सकते हैं।',
          ml: 'അവയിൽ പകുതിയിലെങ്കിലും അങ്ങനെ എത്താം.',
        },
      },
      fix: {
        en: 'Extend firm paths 1200 mm wide to each attraction, starting with the most visited.',
        hi: 'हर आकर्षण तक 1200 मिमी चौड़ा पक्का रास्ता बनाएँ, सबसे लोकप्रिय से शुरू करके।',
        ml: 'ഓരോ ആകർഷണത്തിലേക്കും 1200 മി.മീ. വീതിയിൽ ഉറച്ച വഴി നീട്ടുക; കൂടുതൽ പേർ വരുന്നിടത്തുനിന്ന് തുടങ്ങുക.',
      },
      weight: 3,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.park,
    },
    {
      key: 'park.edges',
      text: {
        en: 'Are ponds and drops beside the paths guarded?',
        hi: 'क्या रास्तों के पास के तालाबों और गहरी जगहों पर बचाव का घेरा है?',
        ml: 'വഴിയരികിലെ കുളങ്ങൾക്കും താഴ്ചകൾക്കും സുരക്ഷാവേലി ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'Each has an unbroken railing or wall that a cane would find and a wheel could not pass.',
          hi: 'हर एक पर लगातार रेलिंग या दीवार है जिसे छड़ी पहचान ले और पहिया पार न कर सके।',
          ml: 'ഓരോന്നിനും വടികൊണ്ട് തിരിച്ചറിയാവുന്നതും ചക്രം കടക്കാത്തതുമായ, മുറിയാത്ത വേലിയോ മതിലോ ഉണ്ട്.',
        },
        partial: {
          en: 'Each has at least a raised kerb or warning tiles. Choose Not applicable if there is no water or drop beside a path.',
          hi: 'हर एक पर कम से कम उठा हुआ किनारा या चेतावनी टाइलें हैं। रास्ते के पास पानी या गहरी जगह न हो तो “लागू नहीं” चुनें।',
          ml: 'ഓരോന്നിനും ഉയർന്ന തിട്ടയോ മുന്നറിയിപ്പ് ടൈലോ എങ്കിലും ഉണ്ട്. വഴിയരികിൽ വെള്ളമോ താഴ്ചയോ ഇല്ലെങ്കിൽ “ബാധകമല്ല” തിരഞ്ഞെടുക്കുക.',
        },
      },
      fix: {
        en: 'Fit railings with a low bar or kerb wherever a path runs beside water or a drop.',
        hi: 'जहाँ रास्ता पानी या गहरी जगह के पास से जाता है, वहाँ नीची छड़ या उठे किनारे वाली रेलिंग लगाएँ।',
        ml: 'വഴി വെള്ളത്തിനോ താഴ്ചയ്ക്കോ അരികിലൂടെ പോകുന്നിടത്തെല്ലാം അടിക്കമ്പിയോ തിട്ടയോ ഉള്ള വേലി വയ്ക്കുക.',
      },
      weight: 3,
      needs: ['vision', 'mobility', 'cognitive'],
      featureTags: [],
      articleId: ARTICLE_IDS.park,
    },
    {
      key: 'park.play_equipment',
      text: {
        en: 'Is there play equipment that a disabled child can use?',
        hi: 'क्या खेल के ऐसे साधन हैं जिन्हें दिव्यांग बच्चा इस्तेमाल कर सके?',
        ml: 'ഭിന്നശേഷിയുള്ള കുട്ടിക്ക് ഉപയോഗിക്കാവുന്ന കളിയുപകരണങ്ങൾ ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'At least one working item needs no climbing, such as a supported swing or a sound panel, and a firm surface leads to it.',
          hi: 'कम से कम एक चालू साधन पर चढ़ना नहीं पड़ता, जैसे सहारे वाला झूला या आवाज़ वाला पैनल, और उस तक पक्की सतह है।',
          ml: 'താങ്ങുള്ള ഊഞ്ഞാലോ ശബ്ദപാനലോ പോലെ, പിടിച്ചുകയറേണ്ടാത്ത കേടില്ലാത്ത ഒരു ഉപകരണമെങ്കിലുമുണ്ട്; അവിടേക്ക് ഉറച്ച പ്രതലവുമുണ്ട്.',
        },
        partial: {
          en: 'There is such an item, but across sand or grass. Choose Not applicable if there is no play area.',
          hi: 'ऐसा साधन है, पर रेत या घास के पार। खेल की जगह न हो तो “लागू नहीं” चुनें।',
          ml: 'അത്തരം ഉപകരണമുണ്ട്, എന്നാൽ മണലോ പുല്ലോ കടന്നുപോകണം. കളിസ്ഥലം ഇല്ലെങ്കിൽ “ബാധകമല്ല” തിരഞ്ഞെടുക്കുക.',
        },
      },
      fix: {
        en: 'Add ground-level play items among the others, on rubber surfacing joined to the path.',
        hi: 'बाकी साधनों के बीच ज़मीन के स्तर वाले साधन लगाएँ, रास्ते से जुड़ी रबर की सतह पर।',
        ml: 'മറ്റുള്ളവയ്ക്കൊപ്പം തറനിരപ്പിലുള്ള കളിയുപകരണങ്ങൾ, നടപ്പാതയോടു ചേർന്ന റബ്ബർ പ്രതലത്തിൽ സ്ഥാപിക്കുക.',
      },
      weight: 2,
      needs: ['mobility', 'cognitive'],
      featureTags: [],
      articleId: ARTICLE_IDS.park,
      source: ada('240.2.1'),
    },
    {
      key: 'park.picnic_table',
      text: {
        en: 'Is there a picnic table with a place for a wheelchair?',
        hi: 'क्या पिकनिक की ऐसी मेज़ है जिसमें व्हीलचेयर की जगह हो?',
        ml: 'വീൽചെയറിന് ഇടമുള്ള പിക്നിക് മേശ ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'A table 710 to 865 mm high stands on firm ground, with one side free of benches and open for knees.',
          hi: 'पक्की ज़मीन पर 710 से 865 मिमी ऊँची मेज़ है, जिसकी एक ओर बेंच नहीं है और घुटनों की जगह है।',
          ml: 'ഉറച്ച നിലത്ത് 710 മുതൽ 865 മി.മീ. വരെ ഉയരമുള്ള മേശയുണ്ട്; ഒരു വശത്ത് ബെഞ്ചില്ല, കാൽമുട്ടിന് ഇടമുണ്ട്.',
        },
        partial: {
          en: 'A table has an open side, but is at another height or on soft ground. Choose Not applicable if there are no tables.',
          hi: 'मेज़ एक ओर खुली है, पर किसी और ऊँचाई की या नरम ज़मीन पर है। मेज़ें न हों तो “लागू नहीं” चुनें।',
          ml: 'മേശയുടെ ഒരു വശം തുറന്നതാണ്, എന്നാൽ മറ്റൊരു ഉയരത്തിലോ ഉറപ്പില്ലാത്ത നിലത്തോ ആണ്. മേശകളില്ലെങ്കിൽ “ബാധകമല്ല” തിരഞ്ഞെടുക്കുക.',
        },
      },
      fix: {
        en: 'Remove one bench from a table near the path, and pave up to it.',
        hi: 'रास्ते के पास की किसी मेज़ से एक बेंच हटाएँ और वहाँ तक पक्का रास्ता बनाएँ।',
        ml: 'വഴിക്കടുത്തുള്ള ഒരു മേശയുടെ ഒരു ബെഞ്ച് നീക്കി അവിടം വരെ തറ പാകുക.',
      },
      weight: 1,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.park,
      source: ada('902.3'),
    },
  ],
};
