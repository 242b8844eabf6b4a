import type {Category} from '../../schemas/questionSet';
import {ARTICLE_IDS} from '../articleIds';
import {EVERYWHERE} from './placeTypes';
import {CHECKLIST, keralaRule} from './sources';

export const parking: Category = {
  key: 'parking',
  title: {en: 'Parking', hi: 'पार्किंग', ml: 'പാർക്കിങ്'},
  appliesTo: EVERYWHERE,
  weight: 1,
  questions: [
    {
      key: 'parking.reserved_bay',
      text: {
        en: 'Is there parking reserved for disabled people?',
        hi: 'क्या दिव्यांगजनों के लिए पार्किंग आरक्षित है?',
        ml: 'ഭിന്നശേഷിക്കാർക്കായി മാറ്റിവച്ച പാർക്കിങ് സ്ഥലം ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'At least 1 car bay in every 50, and never fewer than one, shows the wheelchair symbol and is kept for its users.',
          hi: 'हर 50 में कम से कम 1 कार की जगह पर (छोटी पार्किंग में भी एक पर) व्हीलचेयर का चिह्न है और वह उन्हीं के लिए रखी जाती है।',
          ml: 'ഓരോ 50 കാർ ഇടങ്ങളിലും 1 എങ്കിലും (ചെറിയ പാർക്കിങ്ങിലും ഒന്ന്) വീൽചെയർ ചിഹ്നമിട്ട് അവർക്കായി മാറ്റിവച്ചിട്ടുണ്ട്.',
        },
        partial: {
          en: 'Bays are too few, faded or blocked. Choose Not applicable if the site has no parking for anyone.',
          hi: 'जगहें कम हैं, चिह्न मिट गया है या रुकावट है। यहाँ किसी के लिए भी पार्किंग न हो तो “लागू नहीं” चुनें।',
          ml: 'ഇടങ്ങൾ കുറവാണ്, അടയാളം മങ്ങി, അല്ലെങ്കിൽ തടസ്സമുണ്ട്. ഇവിടെ ആർക്കും പാർക്കിങ് ഇല്ലെങ്കിൽ “ബാധകമല്ല” തിരഞ്ഞെടുക്കുക.',
        },
      },
      fix: {
        en: 'Reserve the bays nearest the entrance. Paint the wheelchair symbol, put up a sign and ask guards to keep them free.',
        hi: 'प्रवेश के सबसे पास की जगहें आरक्षित करें। व्हीलचेयर का चिह्न बनाएँ, बोर्ड लगाएँ और गार्ड से उन्हें खाली रखने को कहें।',
        ml: 'കവാടത്തിന് ഏറ്റവും അടുത്ത ഇടങ്ങൾ മാറ്റിവയ്ക്കുക. വീൽചെയർ ചിഹ്നം വരച്ച് ബോർഡ് വയ്ക്കുക. അവ ഒഴിച്ചിടാൻ കാവൽക്കാരോടു പറയുക.',
      },
      weight: 3,
      needs: ['mobility'],
      featureTags: ['accessible_parking'],
      articleId: ARTICLE_IDS.parking,
      source: keralaRule(5),
    },
    {
      key: 'parking.bay_width',
      text: {
        en: 'Is the reserved bay wide enough to get out into a wheelchair?',
        hi: 'क्या आरक्षित जगह गाड़ी से व्हीलचेयर पर उतरने लायक चौड़ी है?',
        ml: 'മാറ്റിവച്ച ഇടത്തിന് വണ്ടിയിൽനിന്ന് വീൽചെയറിലേക്ക് ഇറങ്ങാനുള്ള വീതി ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'At least 3600 mm, including any striped area beside it. With several bays, use the one nearest the entrance, from here on.',
          hi: 'बगल की धारीदार पट्टी मिलाकर कम से कम 3600 मिमी। कई जगहें हों तो अब से प्रवेश के सबसे पास वाली जाँचें।',
          ml: 'അരികിലെ വരയിട്ട ഭാഗം ഉൾപ്പെടെ 3600 മി.മീ. എങ്കിലും. പല ഇടങ്ങളുണ്ടെങ്കിൽ ഇനിയങ്ങോട്ട് കവാടത്തിന് ഏറ്റവും അടുത്തത് പരിശോധിക്കുക.',
        },
        partial: {
          en: 'At least 3200 mm, but under 3600 mm.',
          hi: 'कम से कम 3200 मिमी, पर 3600 मिमी से कम।',
          ml: '3200 മി.മീ. എങ്കിലും ഉണ്ട്, എന്നാൽ 3600 മി.മീ. തികയില്ല.',
        },
      },
      fix: {
        en: 'Repaint the bay at least 3600 mm wide, with a striped area along one side.',
        hi: 'जगह को कम से कम 3600 मिमी चौड़ा रँगें और एक ओर धारीदार पट्टी बनाएँ।',
        ml: 'ഒരു വശത്ത് വരയിട്ട ഭാഗത്തോടെ, 3600 മി.മീ. വീതിയിലെങ്കിലും ഇടം മാറ്റിവരയ്ക്കുക.',
      },
      weight: 2,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.parking,
      source: keralaRule(5),
      measure: {unit: 'mm', yes: {min: 3600}, partial: {min: 3200}},
      dependsOn: {questionKey: 'parking.reserved_bay', whenNo: 'no'},
    },
    {
      key: 'parking.distance',
      text: {
        en: 'Is the reserved bay near the entrance?',
        hi: 'क्या आरक्षित जगह प्रवेश द्वार के पास है?',
        ml: 'മാറ്റിവച്ച ഇടം കവാടത്തിന് അടുത്തുതന്നെ ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'No more than 30 m away, along the route a wheelchair would take.',
          hi: 'व्हीलचेयर के रास्ते से नापने पर अधिकतम 30 मीटर दूर।',
          ml: 'വീൽചെയർ പോകുന്ന വഴിയിലൂടെ അളന്നാൽ പരമാവധി 30 മീറ്റർ.',
        },
        partial: {
          en: 'More than 30 m, but no more than 50 m.',
          hi: '30 मीटर से अधिक, पर 50 मीटर से अधिक नहीं।',
          ml: '30 മീറ്ററിൽ കൂടുതൽ, എന്നാൽ 50 മീറ്റർ കവിയില്ല.',
        },
      },
      fix: {
        en: 'Put the reserved bay within 30 m of the step-free entrance.',
        hi: 'आरक्षित जगह बिना सीढ़ी वाले द्वार से 30 मीटर के भीतर रखें।',
        ml: 'മാറ്റിവയ്ക്കുന്ന ഇടം പടിയില്ലാത്ത കവാടത്തിന്റെ 30 മീറ്ററിനുള്ളിലാക്കുക.',
      },
      weight: 2,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.parking,
      source: keralaRule(5),
      measure: {unit: 'm', yes: {max: 30}, partial: {max: 50}},
      dependsOn: {questionKey: 'parking.reserved_bay', whenNo: 'no'},
    },
    {
      key: 'parking.route',
      text: {
        en: 'Is there a step-free way from the reserved bay to the path or entrance?',
        hi: 'क्या आरक्षित जगह से पैदल रास्ते या द्वार तक बिना सीढ़ी का रास्ता है?',
        ml: 'മാറ്റിവച്ച ഇടത്തുനിന്ന് നടപ്പാതയിലേക്കോ കവാടത്തിലേക്കോ പടിയില്ലാത്ത വഴി ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'The way is firm, every kerb has a ramp, and you need not pass behind other parked cars.',
          hi: 'रास्ता पक्का है, हर ऊँचे किनारे पर रैंप है, और दूसरी खड़ी गाड़ियों के पीछे से नहीं जाना पड़ता।',
          ml: 'വഴി ഉറച്ചതാണ്, എല്ലാ തിട്ടയിലും റാമ്പുണ്ട്, നിർത്തിയിട്ട മറ്റു വണ്ടികളുടെ പിന്നിലൂടെ പോകേണ്ട.',
        },
        partial: {
          en: 'There are no steps, but the way is rough or passes behind parked cars.',
          hi: 'सीढ़ी नहीं है, पर रास्ता ऊबड़-खाबड़ है या खड़ी गाड़ियों के पीछे से जाता है।',
          ml: 'പടിയില്ല, എന്നാൽ വഴി പരുക്കനാണ്, അല്ലെങ്കിൽ നിർത്തിയിട്ട വണ്ടികളുടെ പിന്നിലൂടെയാണ്.',
        },
      },
      fix: {
        en: 'Add a kerb ramp beside the bay, and pave and mark a walkway from it to the entrance.',
        hi: 'पार्किंग की जगह के पास किनारे पर रैंप बनाएँ और वहाँ से द्वार तक पक्का, चिह्नित रास्ता दें।',
        ml: 'പാർക്കിങ് ഇടത്തിനരികിലെ തിട്ടയിൽ റാമ്പ് പണിയുക. അവിടെനിന്ന് കവാടം വരെ നടപ്പാത പാകി അടയാളപ്പെടുത്തുക.',
      },
      weight: 2,
      needs: ['mobility'],
      featureTags: [],
      articleId: ARTICLE_IDS.parking,
      source: CHECKLIST,
      dependsOn: {questionKey: 'parking.reserved_bay', whenNo: 'no'},
    },
    {
      key: 'parking.drop_off',
      text: {
        en: 'Is there a place near the entrance to be dropped off by car or auto?',
        hi: 'क्या प्रवेश के पास कार या ऑटो से उतरने की जगह है?',
        ml: 'കവാടത്തിനടുത്ത് കാറിൽനിന്നോ ഓട്ടോയിൽനിന്നോ ഇറങ്ങാൻ സ്ഥലം ഉണ്ടോ?',
      },
      criteria: {
        yes: {
          en: 'A level spot within 30 m, out of moving traffic, with no kerb to climb.',
          hi: '30 मीटर के भीतर समतल जगह, चलते ट्रैफ़िक से अलग, जहाँ ऊँचा किनारा नहीं चढ़ना पड़ता।',
          ml: '30 മീറ്ററിനുള്ളിൽ, വാഹനത്തിരക്കിൽനിന്നു മാറി, തിട്ട കയറേണ്ടാത്ത നിരപ്പായ സ്ഥലം.',
        },
        partial: {
          en: 'A vehicle can stop within 30 m, but only in traffic, on a slope or at a kerb with no ramp.',
          hi: 'गाड़ी 30 मीटर के भीतर रुक सकती है, पर केवल ट्रैफ़िक में, ढलान पर या बिना रैंप के किनारे पर।',
          ml: '30 മീറ്ററിനുള്ളിൽ വണ്ടി നിർത്താം, എന്നാൽ വാഹനത്തിരക്കിലോ ചരിവിലോ റാമ്പില്ലാത്ത തിട്ടയ്ക്കരികിലോ മാത്രം.',
        },
      },
      fix: {
        en: 'Mark a level drop-off point by the entrance, and let vehicles with disabled passengers through the gate.',
        hi: 'द्वार के पास उतरने की समतल जगह चिह्नित करें और दिव्यांग यात्रियों की गाड़ियों को गेट के अंदर आने दें।',
        ml: 'കവാടത്തിനരികിൽ ഇറങ്ങാനുള്ള നിരപ്പായ സ്ഥലം അടയാളപ്പെടുത്തുക. ഭിന്നശേഷിക്കാരുമായി വരുന്ന വണ്ടികളെ ഗേറ്റിനകത്തേക്കു വിടുക.',
      },
      weight: 1,
      needs: ['mobility', 'vision'],
      featureTags: [],
      articleId: ARTICLE_IDS.parking,
      source: 'Advice from Svayam, an Indian access auditor',
    },
  ],
};
